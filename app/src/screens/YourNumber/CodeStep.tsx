import {
  readSignInCode,
  SIGN_IN_CODE_LENGTH,
  type ChannelStatus,
  type CodeDelivery,
} from '@family-sos/contract';
import { useForm } from 'react-hook-form';
import { CodeBoxes } from '../../components/forms/CodeBoxes';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { useOffline } from '../../hooks/useOffline';
import { useSubmit } from '../../hooks/useSubmit';
import { useSendPhoneCode, useVerifyPhone } from '../../services/queries/reach';
import { toast } from '../../services/toast';

const CODE = `${SIGN_IN_CODE_LENGTH}-digit code`;

const INTROS: Record<CodeDelivery, (phone: string) => { title: string; body: string }> = {
  text: phone => ({
    title: 'Check your texts',
    body: `Enter the ${CODE} that we sent to ${phone}.`,
  }),
  call: phone => ({
    title: 'Answer the call',
    body: `We are calling ${phone} to read out a ${CODE}. If it has not rung within a minute, ask again.`,
  }),
};

interface Props {
  phone: string;
  channels: ChannelStatus;
  sentBy: CodeDelivery;
  onSent(by: CodeDelivery): void;
  onChangeNumber(): void;
}

export function CodeStep({ phone, channels, sentBy, onSent, onChangeNumber }: Props) {
  const offline = useOffline();
  const verify = useVerifyPhone();
  const sendCode = useSendPhoneCode();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { submit, busy, problem } = useSubmit(form, proof => {
    sendCode.reset();
    return verify.mutateAsync(proof);
  });

  const resendButton = (by: CodeDelivery, label: string) => (
    <Button
      kind="quiet"
      label={label}
      busy={sendCode.isPending && sendCode.variables === by}
      disabled={offline}
      onPress={() =>
        sendCode.mutate(by, {
          onSuccess() {
            form.reset();
            onSent(by);
            toast('A new code is on its way.');
          },
        })
      }
    />
  );

  return (
    <>
      <Intro {...INTROS[sentBy](phone)} />
      <CodeBoxes
        label="Code"
        control={form.control}
        name="code"
        rule={readSignInCode}
        onFilled={submit}
      />
      <SendButton
        label="Verify number"
        busy={busy}
        problem={sendCode.error?.message ?? problem}
        onPress={submit}
      />
      {channels.sms && resendButton('text', 'Text me a new code')}
      {resendButton('call', 'Call me with a new code')}
      <Button kind="quiet" label="Use another number" onPress={onChangeNumber} />
    </>
  );
}
