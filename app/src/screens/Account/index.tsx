import { readName, type User } from '@family-sos/contract';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { YourPhoneRow } from '../../components/reach/YourPhoneRow';
import { describeNumberUse } from '../../components/reach/wording';
import { Group } from '../../components/ui/Card';
import { Freshness } from '../../components/ui/Freshness';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import { useChangeProfile, useMe } from '../../services/queries/account';
import { useChannels } from '../../services/queries/channels';
import { toast } from '../../services/toast';
import { PHONE_HINT } from '../../utils/form-rules';
import { DeleteAccount } from './DeleteAccount';
import { OtherPhonesRow } from './OtherPhonesRow';
import { SignOut } from './SignOut';

export function AccountScreen() {
  const query = useMe();
  return (
    <Screen title="Account">
      <Freshness of={[query]} />
      <Loaded query={query} what="your account">
        {me => (
          <>
            <Profile me={me} />
            <YourPhoneRow />
            <Group heading="Signed in">
              <Row icon="mail" solid="slate" title="Email" detail={me.authSubject} />
              <OtherPhonesRow />
            </Group>
          </>
        )}
      </Loaded>
      <SignOut phone={query.data?.phone} />
      <DeleteAccount />
    </Screen>
  );
}

const fieldsOf = ({ displayName, phone }: User) => ({ displayName, phone: phone ?? '' });

function Profile({ me }: { me: User }) {
  const channels = useChannels().data;
  const changeProfile = useChangeProfile();
  // A change made on another phone shows here, but never over what is being typed.
  const form = useForm({ values: fieldsOf(me), resetOptions: { keepDirtyValues: true } });
  const { submit, busy, problem } = useSubmitChanges(form, async change => {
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
      {channels && (
        <Words variant="small" ink="secondary">
          {describeNumberUse(channels)}
        </Words>
      )}
      <SendButton label="Save" busy={busy} problem={problem} onPress={submit} />
    </>
  );
}
