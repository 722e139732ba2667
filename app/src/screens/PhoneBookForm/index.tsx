import { ListedEditor } from '../../components/lists/ListedEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteEntry, usePhoneBook } from '../../services/queries/phone-book';

export function PhoneBookFormScreen({ route }: ScreenProps<'PhoneBookForm'>) {
  const { watchId, entryId } = route.params;
  return (
    <ListedEditor
      watchId={watchId}
      part="phone-book"
      noun="entry"
      query={usePhoneBook(watchId)}
      id={entryId}
      deletion={useDeleteEntry(watchId)}
      consequence="The entry is erased from the watch. Some watches then block calls from this number."
    />
  );
}
