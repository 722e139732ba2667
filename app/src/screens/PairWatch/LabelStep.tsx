import { readImei, readPairingCode, type Label, type PairingRequest } from '@family-sos/contract';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { LabelScanner } from '../../components/camera/LabelScanner';
import { Field } from '../../components/forms/Field';
import { SendButton } from '../../components/forms/SendButton';
import { Intro } from '../../components/ui/Intro';
import { announce } from '../../services/announce';
import type { RequestError } from '../../services/server';

interface Props {
  form: UseFormReturn<PairingRequest>;
  /** Rejects if the server will not pair this label. */
  onRead(label: Label): Promise<void>;
}

export function LabelStep({ form, onRead }: Props) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function next() {
    if (busy) return;
    setProblem(undefined);
    form.clearErrors('root');
    if (!(await form.trigger(['imei', 'pairingCode'], { shouldFocus: true }))) return;
    const { imei, pairingCode } = form.getValues();
    setBusy(true);
    await onRead({ imei, pairingCode }).catch(({ field, message }: RequestError) => {
      if (field === 'imei' || field === 'pairingCode') form.setError(field, { message });
      else setProblem(message);
    });
    setBusy(false);
  }

  function takeScan({ imei, pairingCode }: Label) {
    // Someone who came back to this step must not be sent on again by the same label.
    if (imei === form.getValues('imei') && pairingCode === form.getValues('pairingCode')) return;
    form.setValue('imei', imei, { shouldDirty: true });
    form.setValue('pairingCode', pairingCode, { shouldDirty: true });
    announce('Label scanned');
    void next();
  }

  return (
    <>
      <Intro
        title="Scan the watch's label"
        body="Point the camera at its QR code, or type the IMEI and the pairing code."
      />
      <LabelScanner onLabel={takeScan} />
      <Field
        control={form.control}
        name="imei"
        rule={readImei}
        label="IMEI"
        hint="15 digits."
        keyboard="digits"
        onEnter={() => form.setFocus('pairingCode')}
      />
      <Field
        control={form.control}
        name="pairingCode"
        rule={readPairingCode}
        label="Pairing code"
        hint="8 letters and digits."
        keyboard="code"
        onEnter={next}
        last
      />
      <SendButton label="Continue" busy={busy} problem={problem} onPress={next} />
    </>
  );
}
