import { ListedEditor } from '../../components/lists/ListedEditor';
import { WITHOUT_CONTACTS } from '../../components/lists/wording';
import type { ScreenProps } from '../../navigation/routes';
import { useContacts, useDeleteContact } from '../../services/queries/contacts';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { watchId, contactId } = route.params;
  const query = useContacts(watchId);
  return (
    <ListedEditor
      watchId={watchId}
      part="contacts"
      noun="contact"
      query={query}
      id={contactId}
      deletion={useDeleteContact(watchId)}
      consequence={
        query.data?.every(({ id }) => id === contactId)
          ? `This is the last emergency contact. ${WITHOUT_CONTACTS}`
          : 'They will not be texted or called about new alerts.'
      }
    />
  );
}
