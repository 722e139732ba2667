import { CONTACT_RULES } from '@family-sos/contract';
import { useState } from 'react';
import { ChannelsNotice } from '../../components/lists/ChannelsNotice';
import { ListedForm } from '../../components/lists/ListedForm';
import { explainContacts, WITHOUT_CONTACTS } from '../../components/lists/wording';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { Question } from '../../components/ui/Question';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { WithWatchPart } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { useContacts } from '../../services/queries/contacts';

export function AddContactsScreen({ navigation, route }: ScreenProps<'AddContacts'>) {
  const { watchId } = route.params;
  const query = useContacts(watchId);
  const [skipping, setSkipping] = useState(false);
  // A key, which gives each contact an empty form.
  const [added, setAdded] = useState(0);
  const goOn = () => navigation.replace('SaveNumber', { watchId });

  return (
    <Screen title="Emergency contacts">
      <WithWatchPart watchId={watchId} query={query} what="the contacts">
        {(contacts, watch) => (
          <>
            <Intro title="Add emergency contacts" body={explainContacts(watch)} />
            <ChannelsNotice />
            {contacts.length > 0 && (
              <Group heading="Called in this order">
                {contacts.map(({ id, order, name, phone }) => (
                  <Row key={id} icon="user" title={`${order}. ${name}`} detail={phone} />
                ))}
              </Group>
            )}
            {contacts.length < CONTACT_RULES.capacity && (
              <ListedForm
                key={added}
                watchId={watchId}
                part="contacts"
                button={{
                  label: 'Add contact',
                  icon: 'plus',
                  kind: contacts.length === 0 ? 'main' : 'outline',
                }}
                onSaved={() => setAdded(added + 1)}
              />
            )}
            {contacts.length > 0 ? (
              <Button label="Finish" onPress={goOn} />
            ) : (
              <Button kind="quiet" label="Skip for now" onPress={() => setSkipping(true)} />
            )}
          </>
        )}
      </WithWatchPart>
      {skipping && (
        <Question
          title="Skip emergency contacts?"
          body={WITHOUT_CONTACTS}
          confirm="Skip anyway"
          cancel="Add a contact"
          onConfirm={() => {
            setSkipping(false);
            goOn();
          }}
          onCancel={() => setSkipping(false)}
        />
      )}
    </Screen>
  );
}
