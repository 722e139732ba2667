import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { BACKUP_TEXT, ONLY_WHILE_OPEN } from '../../components/notifications/wording';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import { useLeave } from '../../hooks/useLeave';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useChangeProfile } from '../../services/queries/account';
import { toast } from '../../services/toast';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';

export function YourNumberScreen({ navigation, route }: ScreenProps<'YourNumber'>) {
  const changeProfile = useChangeProfile();
  const form = useForm({ defaultValues: { phone: '' } });
  const { submit, busy, problem } = useSubmit(form, async change => {
    await changeProfile.mutateAsync(change);
    toast('Your number is saved.');
  });
  const saved = changeProfile.isSuccess;
  useLeave(saved ? navigation.goBack : null);

  return (
    <Screen title="Your number">
      <KeepTyping when={form.formState.isDirty && !saved} />
      <WithWatch watchId={route.params.watchId}>
        {({ wearerName }) => (
          <>
            <Intro
              title={ONLY_WHILE_OPEN}
              body={`You are in ${wearerName}'s family now, but a closed app would miss a call for help. Add your number, and ${BACKUP_TEXT}`}
            />
            <Field
              control={form.control}
              name="phone"
              rule={readPhone}
              label="Your mobile number"
              hint={PHONE_HINT}
              keyboard="phone"
              onEnter={submit}
              last
            />
            <SendButton label="Save number" busy={busy} problem={problem} onPress={submit} />
            <Button kind="quiet" label="Not now" onPress={navigation.goBack} />
          </>
        )}
      </WithWatch>
    </Screen>
  );
}
