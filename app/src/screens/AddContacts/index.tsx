import { CONTACT_RULES, readName } from '@family-sos/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/forms/Field';
import { KeepTyping } from '../../components/forms/KeepTyping';
import { SendButton } from '../../components/forms/SendButton';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { Loaded } from '../../components/ui/Loaded';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { WithWatch } from '../../components/watch/WithWatch';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useAddContact, useContacts } from '../../services/queries/contacts';
import { PHONE_HINT, readPhone } from '../../utils/form-rules';

export function AddContactsScreen({ navigation, route }: ScreenProps<'AddContacts'>) {
  const { watchId } = route.params;
  const query = useContacts(watchId);
  const [skipping, setSkipping] = useState(false);

  return (
    <Screen title="Emergency contacts">
      <WithWatch watchId={watchId} alongside={[query]}>
        {watch => (
          <Loaded query={query} what="the contacts">
            {contacts => (
              <>
                <Intro
                  title="Add emergency contacts"
                  body={`If no relative responds to ${watch.wearerName}'s alert within 2 minutes, these people get a text, then a call, one after another.`}
                />
                {contacts.length > 0 && (
                  <Group heading="Called in this order">
                    {contacts.map(({ id, order, name, phone }) => (
                      <Row key={id} icon="user" title={`${order}. ${name}`} detail={phone} />
                    ))}
                  </Group>
                )}
                {contacts.length < CONTACT_RULES.capacity && (
                  <ContactForm watchId={watchId} first={contacts.length === 0} />
                )}
                {contacts.length > 0 ? (
                  <Button label="Finish" onPress={navigation.goBack} />
                ) : (
                  <Button kind="quiet" label="Skip for now" onPress={() => setSkipping(true)} />
                )}
              </>
            )}
          </Loaded>
        )}
      </WithWatch>
      {skipping && (
        <Question
          title="Skip emergency contacts?"
          body="If the family misses an alert, nobody else will be texted or called."
          confirm="Skip anyway"
          cancel="Add a contact"
          onConfirm={() => {
            setSkipping(false);
            navigation.goBack();
          }}
          onCancel={() => setSkipping(false)}
        />
      )}
    </Screen>
  );
}

function ContactForm({ watchId, first }: { watchId: string; first: boolean }) {
  const add = useAddContact(watchId);
  const form = useForm({ defaultValues: { name: '', phone: '' } });
  const { submit, busy, problem } = useSubmit(form, add.mutateAsync);
  const { isDirty, isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [form, isSubmitSuccessful]);

  return (
    <>
      <KeepTyping when={isDirty} />
      <Field
        control={form.control}
        name="name"
        rule={readName}
        label="Contact's name"
        keyboard="name"
        onEnter={() => form.setFocus('phone')}
      />
      <Field
        control={form.control}
        name="phone"
        rule={readPhone}
        label="Contact's phone number"
        hint={PHONE_HINT}
        keyboard="phone"
        onEnter={submit}
        last
      />
      <SendButton
        kind={first ? 'main' : 'outline'}
        icon="plus"
        label="Add contact"
        busy={busy}
        problem={problem}
        onPress={submit}
      />
    </>
  );
}
