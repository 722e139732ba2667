import { CONTACT_RULES } from '@family-sos/contract';
import { AddButton } from '../../components/lists/AddButton';
import { ChannelsNotice } from '../../components/lists/ChannelsNotice';
import { OrderedContacts } from '../../components/lists/OrderedContacts';
import { explainContacts, WITHOUT_CONTACTS } from '../../components/lists/wording';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { LapsedPlanBanner } from '../../components/watch/LapsedPlanBanner';
import { WithWatchPart } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { useContacts } from '../../services/queries/contacts';

export function ContactsScreen({ navigation, route }: ScreenProps<'Contacts'>) {
  const { watchId } = route.params;
  const query = useContacts(watchId);
  const open = (contactId?: string) => navigation.navigate('ContactForm', { watchId, contactId });

  return (
    <Screen title="Emergency contacts">
      <WithWatchPart watchId={watchId} query={query} what="the contacts">
        {(contacts, watch) => (
          <>
            <LapsedPlanBanner watch={watch} />
            <Words ink="secondary">{explainContacts(watch)}</Words>
            <ChannelsNotice />
            {contacts.length > 0 ? (
              <OrderedContacts watchId={watchId} contacts={contacts} onOpen={open} />
            ) : (
              <Notice
                tone="waiting"
                icon="alert-triangle"
                title="No emergency contacts"
                body={WITHOUT_CONTACTS}
              />
            )}
            <AddButton
              label="Add contact"
              rules={CONTACT_RULES}
              count={contacts.length}
              onPress={open}
            />
          </>
        )}
      </WithWatchPart>
    </Screen>
  );
}
