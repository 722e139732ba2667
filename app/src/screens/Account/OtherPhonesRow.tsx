import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { useQuestion } from '../../hooks/useQuestion';
import { useSignOutOthers } from '../../services/queries/account';
import { toast } from '../../services/toast';

export function OtherPhonesRow() {
  const signOutOthers = useSignOutOthers();
  const question = useQuestion(signOutOthers);

  function onSuccess() {
    toast('Your other phones are signed out.');
    question.close();
  }

  return (
    <>
      <Row
        icon="smartphone"
        solid="slate"
        title="Sign out my other phones"
        detail="If one is lost or passed on"
        onPress={question.open}
      />
      {question.isOpen && (
        <Question
          {...question.props}
          title="Sign out your other phones?"
          body="They stop getting alerts and new locations at once, and this phone stays signed in. If a lost phone can read your email, secure that too."
          confirm="Sign them out"
          onConfirm={() => signOutOthers.mutate(undefined, { onSuccess })}
        />
      )}
    </>
  );
}
