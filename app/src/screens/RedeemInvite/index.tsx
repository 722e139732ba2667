import { readInviteCode } from '@family-sos/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { useLeave } from '../../hooks/useLeave';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useNumberStep } from '../../services/queries/reach';
import { useKnownWatchList, useRedeemInvite } from '../../services/queries/watches';
import { toast } from '../../services/toast';

export function RedeemInviteScreen({ navigation }: ScreenProps<'RedeemInvite'>) {
  const redeem = useRedeemInvite();
  const numberStep = useNumberStep();
  const [listedBefore] = useState(useKnownWatchList().data);
  const wasIn = (watchId: string) => listedBefore?.some(({ id }) => id === watchId);
  const form = useForm({ defaultValues: { code: '' } });
  const { submit, busy, problem } = useSubmit(form, async invite => {
    const watch = await redeem.mutateAsync(invite);
    if (wasIn(watch.id)) toast(`You are already in ${watch.wearerName}'s family.`);
    else toast(`You joined ${watch.wearerName}'s family.`);
  });
  const watchId = redeem.data?.id;
  const goOn = (watchId: string) =>
    numberStep && !wasIn(watchId) ? navigation.replace('YourNumber') : navigation.goBack();
  useLeave(watchId ? () => goOn(watchId) : null);

  return (
    <Screen title="Join a family">
      <KeepTyping when={form.formState.isDirty && !watchId} />
      <Intro
        title="Enter your invite code"
        body="The relative who paired the watch can make one for you. You will get the same alerts as they do."
      />
      <Field
        control={form.control}
        name="code"
        rule={readInviteCode}
        label="Invite code"
        hint="8 letters and digits."
        keyboard="code"
        onEnter={submit}
        last
      />
      <SendButton label="Join family" busy={busy} problem={problem} onPress={submit} />
    </Screen>
  );
}
