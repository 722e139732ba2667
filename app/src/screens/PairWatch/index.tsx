import type { Label, PairingRequest } from '@family-sos/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { WearerFields } from '../../components/wearer/WearerFields';
import { useLeave } from '../../hooks/useLeave';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useCheckLabel, usePairWatch } from '../../services/queries/pairing';
import { useSavePhoto } from '../../services/queries/wearer';
import { outcomeIsUnknown } from '../../services/server';
import { toast } from '../../services/toast';
import type { Photo } from '../../utils/photo';
import { LabelStep } from './LabelStep';

export function PairWatchScreen({ navigation }: ScreenProps<'PairWatch'>) {
  const checkLabel = useCheckLabel();
  const pair = usePairWatch();
  const savePhoto = useSavePhoto();
  const [labelRead, setLabelRead] = useState(false);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useForm<PairingRequest>({
    defaultValues: { imei: '', pairingCode: '', wearerName: '', phoneNumber: '', timeZone },
  });
  const { errors, isDirty } = form.formState;
  const { submit, busy, problem } = useSubmit(form, async request => {
    const { id: watchId } = await pair.mutateAsync(request);
    if (!photo) return;
    // Not awaited: the watch is paired, whatever becomes of the photo.
    savePhoto.mutateAsync({ watchId, photo }).catch((error: unknown) => {
      const fate = outcomeIsUnknown(error) ? 'may not have been' : 'was not';
      toast(`The watch is paired, but the photo ${fate} saved. Add it in Settings.`);
    });
  });

  const watchId = pair.data?.id;
  useLeave(watchId ? () => navigation.replace('AddContacts', { watchId }) : null);

  async function takeLabel(label: Label) {
    // A try that got no answer may have paired it, and the check would then call it taken.
    const sent = pair.variables;
    const wasSent = sent?.imei === label.imei && sent.pairingCode === label.pairingCode;
    if (!wasSent || !outcomeIsUnknown(pair.error)) await checkLabel(label);
    setLabelRead(true);
  }

  // The code can change between the check and the pairing, and that refusal belongs beside it.
  if (labelRead && (errors.imei || errors.pairingCode)) setLabelRead(false);

  // The phone's time zone is asked about only if the server does not know it.
  const [askZone, setAskZone] = useState(false);
  if (errors.timeZone && !askZone) setAskZone(true);

  return (
    // The key makes each step start scrolled to its top.
    <Screen key={String(labelRead)} title="Pair a watch">
      <KeepTyping when={isDirty && !watchId} />
      {labelRead ? (
        <>
          <Intro
            title="Who wears it?"
            body="Their name appears in every alert, text and call. A photo is optional."
          />
          <WearerFields
            form={form}
            withTimeZone={askZone}
            photo={photo}
            onPhoto={setPhoto}
            onEnter={submit}
          />
          <SendButton label="Pair watch" busy={busy} problem={problem} onPress={submit} />
          <Button kind="quiet" label="Change IMEI or code" onPress={() => setLabelRead(false)} />
        </>
      ) : (
        <LabelStep form={form} onRead={takeLabel} />
      )}
    </Screen>
  );
}
