import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { AppMark } from '../../components/ui/AppMark';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { useSession } from '../../contexts/session';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { Server } from '../../services/server';
import { readServerAddress } from '../../utils/form-rules';

export function ServerAddressScreen({ navigation }: ScreenProps<'ServerAddress'>) {
  const { server, changeAddress } = useSession();
  const form = useForm({ defaultValues: { address: server.address } });
  const { submit, busy, problem } = useSubmit(form, async ({ address }) => {
    const reading = readServerAddress(address);
    if (reading.problem !== undefined) return;
    await new Server(reading.value, null).request('GET health');
    if (reading.value === server.address) navigation.goBack();
    else await changeAddress(reading.value);
  });

  return (
    <Screen wash centred title={server.address ? 'Server' : undefined}>
      <Intro
        picture={<AppMark />}
        title="Connect to your service"
        body="Whoever runs your watch service can tell you its address."
      />
      <Field
        control={form.control}
        name="address"
        rule={readServerAddress}
        label="Server address"
        hint="Like https://sos.example.org"
        keyboard="address"
        onEnter={submit}
        last
      />
      <Problem message={problem} />
      <Button label="Connect" busy={busy} onPress={submit} />
    </Screen>
  );
}
