import { readName, type User } from '@family-sos/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { BACKUP_TEXT } from '../../components/notifications/wording';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { usePushGateway } from '../../contexts/live';
import { useSession } from '../../contexts/session';
import { useSubmit } from '../../hooks/useSubmit';
import { useChangeProfile, useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { toast } from '../../services/toast';
import { PHONE_HINT } from '../../utils/form-rules';

export function AccountScreen() {
  const query = useMe();
  return (
    <Screen title="Account">
      <Freshness of={[query]} />
      <Loaded query={query} what="your account">
        {me => (
          <>
            <Profile me={me} />
            <Group heading="Signed in">
              <Row icon="mail" solid="slate" title="Email" detail={me.authSubject} />
            </Group>
          </>
        )}
      </Loaded>
      <SignOut />
    </Screen>
  );
}

const fieldsOf = ({ displayName, phone }: User) => ({ displayName, phone: phone ?? '' });

function Profile({ me }: { me: User }) {
  const canText = useChannels().data?.sms;
  const changeProfile = useChangeProfile();
  // A change made on another phone shows here, but never over what is being typed.
  const form = useForm({ values: fieldsOf(me), resetOptions: { keepDirtyValues: true } });
  const { submit, busy, problem } = useSubmit(form, async change => {
    form.reset(fieldsOf(await changeProfile.mutateAsync(change)), { keepDirtyValues: false });
    toast('Saved.');
  });

  return (
    <>
      <KeepTyping when={form.formState.isDirty} />
      <Field
        control={form.control}
        name="displayName"
        rule={readName}
        label="Your name"
        keyboard="name"
        onEnter={() => form.setFocus('phone')}
      />
      <Field
        control={form.control}
        name="phone"
        rule={value => ({ value })}
        label="Your mobile number (optional)"
        hint={PHONE_HINT}
        keyboard="phone"
        onEnter={submit}
        last
      />
      {canText !== undefined && (
        <Words variant="small" ink="secondary">
          {canText ? `With a number saved, ${BACKUP_TEXT}` : 'This server cannot send texts.'}
        </Words>
      )}
      <SendButton label="Save" busy={busy} problem={problem} onPress={submit} />
    </>
  );
}

function SignOut() {
  const { end } = useSession();
  const gateway = usePushGateway();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: () => gateway.unregister().then(end, end) });
  return (
    <>
      <Button kind="outline" icon="log-out" label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <Question
          title="Sign out?"
          body="This phone will stop getting SOS and fall alerts in the app."
          confirm="Sign out and stop alerts"
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
