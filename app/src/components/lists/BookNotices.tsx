import type { PhoneBookEntry, Watch } from '@family-sos/contract';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMe } from '../../services/queries/account';
import { useRetryPhoneBook } from '../../services/queries/phone-book';
import { SendButton } from '../forms/SendButton';
import { Notice } from '../ui/Notice';
import { describeSync } from './wording';

/** What has not reached the watch, and whether the watch may block this member's calls. */
export function BookNotices({ watch, entries }: { watch: Watch; entries: PhoneBookEntry[] }) {
  const { data: me } = useMe();
  const retry = useRetryPhoneBook(watch.id);
  const sync = describeSync(entries, watch);
  useAnnouncement(sync ? `${sync.title}. ${sync.body}` : 'The phone book is synced.');
  const isListed = entries.some(({ phone, deleting }) => phone === me?.phone && !deleting);

  return (
    <>
      {sync && (
        <Notice {...sync}>
          {entries.some(entry => entry.syncState === 'failed') && (
            <SendButton
              kind="outline"
              icon="refresh-cw"
              label="Try again"
              busy={retry.isPending}
              problem={retry.error?.message}
              onPress={retry.mutate}
            />
          )}
        </Notice>
      )}
      {me && !isListed && (
        <Notice
          tone="info"
          icon="phone-missed"
          title={me.phone ? 'Your number is not in the book' : 'Is your number in the book?'}
          body={`Some watches block callers who are not listed. Add ${me.phone ?? 'your own number'}, so that your calls get through.`}
        />
      )}
    </>
  );
}
