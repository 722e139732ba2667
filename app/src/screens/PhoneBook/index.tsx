import { PHONE_BOOK_RULES } from '@family-sos/contract';
import { AddButton } from '../../components/lists/AddButton';
import { BookEntries } from '../../components/lists/BookEntries';
import { BookNotices } from '../../components/lists/BookNotices';
import { BookResend } from '../../components/lists/BookResend';
import { Intro } from '../../components/ui/Intro';
import { Screen } from '../../components/ui/Screen';
import { Words } from '../../components/ui/Words';
import { WithWatchPart } from '../../components/watch/WithWatch';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneBook } from '../../services/queries/phone-book';

export function PhoneBookScreen({ navigation, route }: ScreenProps<'PhoneBook'>) {
  const { watchId } = route.params;
  const query = usePhoneBook(watchId);
  const open = (entryId?: string) => navigation.navigate('PhoneBookForm', { watchId, entryId });
  const count = query.data?.filter(entry => !entry.deleting).length ?? 0;

  return (
    <Screen
      title="Phone book"
      footer={
        query.data && (
          <AddButton label="Add entry" rules={PHONE_BOOK_RULES} count={count} onPress={open} />
        )
      }
    >
      <WithWatchPart watchId={watchId} query={query} what="the phone book">
        {(entries, watch) => (
          <>
            {entries.length === 0 && (
              <Intro
                title="No entries yet"
                body={`Add the people that ${watch.wearerName} should be able to call from the watch.`}
              />
            )}
            <BookNotices watch={watch} entries={entries} />
            {entries.length > 0 && (
              <BookEntries
                watchId={watchId}
                heading={`${count} of ${PHONE_BOOK_RULES.capacity} entries`}
                entries={entries}
                onOpen={open}
              />
            )}
            {count > 0 && entries.every(entry => entry.syncState !== 'failed') && (
              <>
                <Words variant="small" ink="secondary">
                  If entries are missing from the watch, as after a reset, send them all again.
                </Words>
                <BookResend watchId={watchId} label="Send again" />
              </>
            )}
          </>
        )}
      </WithWatchPart>
    </Screen>
  );
}
