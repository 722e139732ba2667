import type { Watch } from '@family-sos/contract';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { useQuestion } from '../../hooks/useQuestion';
import { useUnpair } from '../../services/queries/wearer';
import { toast } from '../../services/toast';

export function UnpairRow({ watch, onUnpaired }: { watch: Watch; onUnpaired(): void }) {
  const unpair = useUnpair(watch.id, () => {
    toast(`${watch.wearerName}'s watch is unpaired.`);
    onUnpaired();
  });
  const question = useQuestion(unpair);

  return (
    <>
      <Row
        icon="trash-2"
        solid="slate"
        title="Unpair watch"
        detail="Stops all alerts, for everyone"
        onPress={question.open}
      />
      {question.isOpen && (
        <Question
          {...question.props}
          title={`Unpair ${watch.wearerName}'s watch?`}
          body="Its SOS and fall alerts will reach nobody. The wearer's details, positions, alerts, emergency contacts and phone book are erased for good, and the family is told. To pair it again you need its label."
          confirm="Unpair and erase"
          cancel="Keep it paired"
          onConfirm={() => unpair.mutate()}
        />
      )}
    </>
  );
}
