import type { Watch } from '@family-sos/contract';
import { useState } from 'react';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { useSendState } from '../../hooks/useSendState';
import { useUnpair } from '../../services/queries/wearer';
import { toast } from '../../services/toast';

export function UnpairRow({ watch, onUnpaired }: { watch: Watch; onUnpaired(): void }) {
  const [asking, setAsking] = useState(false);
  const unpair = useUnpair(watch.id, () => {
    setAsking(false);
    toast(`${watch.wearerName}'s watch is unpaired.`);
    onUnpaired();
  });
  const sendState = useSendState(unpair);

  return (
    <>
      <Row
        icon="trash-2"
        solid="slate"
        title="Unpair watch"
        detail="Stops all alerts, for everyone"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Question
          {...sendState}
          title={`Unpair ${watch.wearerName}'s watch?`}
          body="Its SOS and fall alerts will reach nobody. The wearer's details, positions, alerts, emergency contacts and phone book are erased for good, and the family is told. To pair it again you need its label."
          confirm="Unpair and erase"
          cancel="Keep it paired"
          onConfirm={() => unpair.mutate()}
          onCancel={() => {
            unpair.reset();
            setAsking(false);
          }}
        />
      )}
    </>
  );
}
