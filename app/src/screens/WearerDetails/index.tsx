import type { Watch } from '@family-sos/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import { WearerFields } from '../../components/wearer/WearerFields';
import { useLeave } from '../../hooks/useLeave';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { ScreenProps } from '../../navigation/routes';
import { useChangeWatch, useSavePhoto, useWearerPhoto } from '../../services/queries/wearer';
import { describeFailure } from '../../services/send-command';
import { toast } from '../../services/toast';
import type { Photo } from '../../utils/photo';

export function WearerDetailsScreen({ navigation, route }: ScreenProps<'WearerDetails'>) {
  return (
    <Screen title="Wearer details">
      <WithWatch watchId={route.params.watchId}>
        {watch => <WearerForm watch={watch} onSaved={navigation.goBack} />}
      </WithWatch>
    </Screen>
  );
}

function WearerForm({ watch, onSaved }: { watch: Watch; onSaved(): void }) {
  const { id: watchId, wearerName, phoneNumber, timeZone, homeAddress } = watch;
  const change = useChangeWatch(watchId);
  const savePhoto = useSavePhoto();
  const savedPhoto = useWearerPhoto(watch);
  /** Undefined until it is changed, and null when it is removed. */
  const [photo, setPhoto] = useState<Photo | null>();
  const [saved, setSaved] = useState(false);
  const form = useForm({
    defaultValues: { wearerName, phoneNumber, timeZone, homeAddress: homeAddress ?? '' },
  });
  const { isDirty } = form.formState;
  const { submit, busy, problem } = useSubmitChanges(form, async changes => {
    await change.mutateAsync(changes);
    if (photo !== undefined) await savePhoto.mutateAsync({ watchId, photo });
    toast('Saved.');
    setSaved(true);
  });
  useLeave(saved ? onSaved : null);

  return (
    <>
      <KeepTyping when={(isDirty || photo !== undefined) && !saved} />
      <WearerFields
        form={form}
        withTimeZone
        withHomeAddress
        photo={photo === undefined ? savedPhoto : photo}
        onPhoto={setPhoto}
        onEnter={submit}
      />
      <SendButton
        label="Save"
        busy={busy}
        problem={
          problem && savePhoto.error && !change.error
            ? describeFailure(savePhoto.error, 'The photo was not saved.')
            : problem
        }
        onPress={submit}
      />
    </>
  );
}
