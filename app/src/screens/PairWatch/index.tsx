import { readImei, readName, readPairingCode } from '@family-sos/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { usePairWatch } from '../../services/queries/watches';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';

export function PairWatchScreen({ navigation }: ScreenProps<'PairWatch'>) {
  const pair = usePairWatch();
  const [labelRead, setLabelRead] = useState(false);
  const form = useForm({
    defaultValues: { imei: '', pairingCode: '', wearerName: '', phoneNumber: '' },
  });
  const { control, formState } = form;
  const { submit, busy, problem } = useSubmit(form, values =>
    pair.mutateAsync({ ...values, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
  );

  // Leaves after the render in which KeepTyping has let go.
  const watchId = pair.data?.id;
  useEffect(() => {
    if (watchId) navigation.replace('AddContacts', { watchId });
  }, [navigation, watchId]);

  // The server judges the label only at the end, and its refusal belongs beside the label's fields.
  if (labelRead && (formState.errors.imei || formState.errors.pairingCode)) setLabelRead(false);

  async function next() {
    setLabelRead(await form.trigger(['imei', 'pairingCode'], { shouldFocus: true }));
  }

  return (
    <Screen title="Pair a watch">
      <KeepTyping when={formState.isDirty && !watchId} />
      {labelRead ? (
        <>
          <Intro title="Who wears it?" body="Their name appears in every alert, text and call." />
          <Field
            key="wearerName"
            control={control}
            name="wearerName"
            rule={readName}
            label="Wearer's name"
            keyboard="name"
            onEnter={() => form.setFocus('phoneNumber')}
          />
          <Field
            key="phoneNumber"
            control={control}
            name="phoneNumber"
            rule={readPhone}
            label="Watch phone number"
            hint={PHONE_HINT}
            keyboard="phone"
            onEnter={submit}
            last
          />
          <SendButton label="Pair watch" busy={busy} problem={problem} onPress={submit} />
          <Button kind="quiet" label="Change IMEI or code" onPress={() => setLabelRead(false)} />
        </>
      ) : (
        <>
          <Intro
            title="Find the watch's label"
            body="The IMEI and the pairing code are on the label that came with the watch."
          />
          <Field
            key="imei"
            control={control}
            name="imei"
            rule={readImei}
            label="IMEI"
            hint="15 digits."
            keyboard="digits"
            onEnter={() => form.setFocus('pairingCode')}
          />
          <Field
            key="pairingCode"
            control={control}
            name="pairingCode"
            rule={readPairingCode}
            label="Pairing code"
            hint="8 letters and digits."
            keyboard="code"
            onEnter={next}
            last
          />
          <Button label="Continue" onPress={next} />
        </>
      )}
    </Screen>
  );
}
