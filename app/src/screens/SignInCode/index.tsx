import { readSignInCode, SIGN_IN_CODE_LENGTH } from '@family-sos/contract';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { CodeBoxes } from '../../components/forms/CodeBoxes';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { forgetAwaitedCode } from '../../services/awaited-code';
import { useSendSignInCode, useSignIn } from '../../services/queries/account';
import { toast } from '../../services/toast';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { submit, busy, problem } = useSubmit(form, ({ code }) =>
    signIn.mutateAsync({ email, code }),
  );

  useEffect(() => navigation.addListener('beforeRemove', forgetAwaitedCode), [navigation]);

  function sendAnother() {
    sendCode.mutate(email, {
      onSuccess() {
        form.reset();
        toast('A new code is on its way.');
      },
    });
  }

  return (
    <Screen wash title="Sign in">
      <Intro
        title="Check your email"
        body={`Enter the ${SIGN_IN_CODE_LENGTH}-digit code that we sent to ${email}.`}
      />
      <CodeBoxes
        label="Sign-in code"
        control={form.control}
        name="code"
        rule={readSignInCode}
        onFilled={submit}
      />
      <Problem message={problem ?? sendCode.error?.message} />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <Button
        kind="quiet"
        label="Send a new code"
        busy={sendCode.isPending}
        onPress={sendAnother}
      />
    </Screen>
  );
}
