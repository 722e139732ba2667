import { Button } from '../../components/ui/Button';
import { Question } from '../../components/ui/Question';
import { useQuestion } from '../../hooks/useQuestion';
import { useDeleteAccount } from '../../services/queries/account';

/** Last on its screen, so that a double tap meets the sheet's Cancel. */
export function DeleteAccount() {
  const deletion = useDeleteAccount();
  const question = useQuestion(deletion);

  return (
    <>
      <Button kind="quiet" label="Delete my account" onPress={question.open} />
      {question.isOpen && (
        <Question
          {...question.props}
          title="Delete your account?"
          body="You leave every family, and all alerts, texts and calls to you stop. An alert that you are on opens again. Your email and number are erased for good, and your name stays only in what the family was already told."
          confirm="Delete for good"
          onConfirm={deletion.mutate}
        />
      )}
    </>
  );
}
