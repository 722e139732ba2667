import type { PairingRequest } from '@family-sos/contract';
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
import { usePairWatch } from '../../services/queries/watches';
import { useSavePhoto } from '../../services/queries/wearer';
import { toast } from '../../services/toast';
import type { Photo } from '../../utils/photo';
import { LabelStep } from './LabelStep';

export function PairWatchScreen({ navigation }: ScreenProps<'PairWatch'>) {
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
    savePhoto
      .mutateAsync({ watchId, photo })
      .catch(() => toast('The watch is paired, but the photo was not saved. Add it in Settings.'));
  });

  const watchId = pair.data?.id;
  useLeave(watchId ? () => navigation.replace('AddContacts', { watchId }) : null);

  // The server judges the label only at the end, and its refusal belongs beside the label's fields.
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
        <LabelStep form={form} onRead={() => setLabelRead(true)} />
      )}
    </Screen>
  );
}
