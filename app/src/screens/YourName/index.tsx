import { readName } from '@family-sos/contract';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { SendButton } from '../../components/forms/SendButton';
import { AppMark } from '../../components/ui/AppMark';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { useSession } from '../../contexts/session';
import { useSubmit } from '../../hooks/useSubmit';
import { useChangeProfile } from '../../services/queries/account';

export function YourNameScreen() {
  const { end } = useSession();
  const changeProfile = useChangeProfile();
  const form = useForm({ defaultValues: { displayName: '' } });
  const { submit, busy, problem } = useSubmit(form, changeProfile.mutateAsync);

  return (
    <Screen wash centred>
      <Intro
        picture={<AppMark />}
        title="What is your name?"
        body="Your family sees it when you respond to an alert."
      />
      <Field
        control={form.control}
        name="displayName"
        rule={readName}
        label="Your name"
        keyboard="name"
        onEnter={submit}
        last
      />
      <SendButton label="Continue" busy={busy} problem={problem} onPress={submit} />
      <Button kind="quiet" label="Use another email" onPress={end} />
    </Screen>
  );
}
