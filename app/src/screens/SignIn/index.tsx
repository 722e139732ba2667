import { readEmail } from '@family-sos/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { AppMark } from '../../components/ui/AppMark';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Notice } from '../../components/ui/Notice';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { useSession } from '../../contexts/session';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { emailAwaitingCode } from '../../services/awaited-code';
import { useSendSignInCode } from '../../services/queries/account';
import { outcomeIsUnknown } from '../../services/server';
import { builtInServer } from '../../services/storage';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const {
    wasSignedOut,
    signOuts: { unfinished },
  } = useSession();
  const untold = useSyncExternalStore(unfinished.subscribe, unfinished.get).length > 0;
  const sendCode = useSendSignInCode();
  const form = useForm({ defaultValues: { email: '' } });
  const enterCode = (email: string) => navigation.navigate('SignInCode', { email: email.trim() });
  const { submit, busy, problem } = useSubmit(form, async ({ email }) => {
    await sendCode.mutateAsync(email);
    enterCode(email);
  });

  useEffect(() => {
    void emailAwaitingCode().then(email => {
      if (!email) return;
      form.setValue('email', email);
      navigation.navigate('SignInCode', { email });
    });
  }, [form, navigation]);

  return (
    <Screen wash centred>
      {untold && (
        <Notice
          tone="waiting"
          icon="wifi-off"
          title="Signed out on this phone only"
          body="The server has not heard yet, so your family still sees this phone as getting alerts. Keep the app open, or open it again when the network is back."
        />
      )}
      {wasSignedOut && (
        <Notice
          tone="alarm"
          icon="bell-off"
          title="You were signed out"
          body="Alerts cannot reach this phone until you sign in again."
        />
      )}
      <Intro
        picture={<AppMark />}
        title="Family SOS"
        body="When someone you love needs help, the whole family knows."
      />
      <Field
        control={form.control}
        name="email"
        rule={readEmail}
        label="Email"
        hint="We email you a code. There is no password."
        keyboard="email"
        onEnter={submit}
        last
      />
      <Problem message={problem} />
      <Button label="Send code" busy={busy} onPress={submit} />
      {sendCode.isError && outcomeIsUnknown(sendCode.error) && (
        <Button
          kind="outline"
          label="I have the code"
          onPress={() => enterCode(sendCode.variables)}
        />
      )}
      {builtInServer.changeable && (
        <Button
          kind="quiet"
          label="Change server"
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </Screen>
  );
}
