import type { ChannelStatus, CodeDelivery, User } from '@family-sos/contract';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { useLeave } from '../../hooks/useLeave';
import { useOffline } from '../../hooks/useOffline';
import { useSubmit } from '../../hooks/useSubmit';
import { useChangeProfile } from '../../services/queries/account';
import { useSendPhoneCode } from '../../services/queries/reach';
import { outcomeIsUnknown } from '../../services/server';
import { toast } from '../../services/toast';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';

const WITH_CALLS = {
  title: 'Get a call in an emergency',
  body: 'A closed app can miss an SOS or a fall, and a call wakes you. We send a code first, to be sure that the number is yours.',
};

const WITHOUT_CALLS = {
  title: 'Get a text in an emergency',
  body: 'A closed app can miss an SOS or a fall. This server cannot call you, but it can text you.',
};

const SEND_LABELS: Record<CodeDelivery, string> = {
  text: 'Text me a code',
  call: 'Call me with a code',
};

interface Props {
  me: User;
  channels: ChannelStatus;
  onSent(by: CodeDelivery): void;
  onLeave(): void;
}

export function NumberStep({ me, channels: { sms, voice }, onSent, onLeave }: Props) {
  const offline = useOffline();
  const changeProfile = useChangeProfile();
  const sendCode = useSendPhoneCode();
  const [isDone, setDone] = useState(false);
  const usualWay = sms ? 'text' : 'call';
  const chosenWay = useRef<CodeDelivery>(usualWay);
  const form = useForm({ defaultValues: { phone: me.phone ?? '' } });

  const { submit, busy, problem } = useSubmit(form, async ({ phone }) => {
    const saved = await changeProfile.mutateAsync({ phone });
    form.resetField('phone', { defaultValue: saved.phone ?? '' });
    if (!voice || saved.phoneVerified) {
      toast(saved.phoneVerified ? 'This number is already verified.' : 'Your number is saved.');
      return setDone(true);
    }
    // A code whose answer was lost may well arrive, so there must be somewhere to type it.
    await sendCode.mutateAsync(chosenWay.current).catch((error: unknown) => {
      if (!outcomeIsUnknown(error)) throw error;
      toast('The code may not have been sent. If none comes, ask again.');
    });
    onSent(chosenWay.current);
  });
  useLeave(isDone ? onLeave : null);

  function sendBy(way: CodeDelivery) {
    chosenWay.current = way;
    submit();
  }

  return (
    <>
      <KeepTyping when={form.formState.isDirty && !isDone} />
      <Intro {...(voice ? WITH_CALLS : WITHOUT_CALLS)} />
      <Field
        control={form.control}
        name="phone"
        rule={readPhone}
        label="Your mobile number"
        hint={PHONE_HINT}
        keyboard="phone"
        onEnter={() => sendBy(usualWay)}
        last
      />
      <SendButton
        label={voice ? SEND_LABELS[usualWay] : 'Save number'}
        busy={busy}
        problem={problem}
        onPress={() => sendBy(usualWay)}
      />
      {sms && voice && (
        <Button
          kind="outline"
          label={SEND_LABELS.call}
          disabled={busy || offline}
          onPress={() => sendBy('call')}
        />
      )}
      <Button kind="quiet" label="Not now" onPress={onLeave} />
    </>
  );
}
