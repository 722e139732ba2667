import type { PhoneBookEntry, Watch } from '@family-sos/contract';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../ui/Notice';
import { BookCallers } from './BookCallers';
import { BookResend } from './BookResend';
import { describeSync } from './wording';

/** What has not reached the watch, and whose calls it may block. */
export function BookNotices({ watch, entries }: { watch: Watch; entries: PhoneBookEntry[] }) {
  const sync = describeSync(entries, watch);
  useAnnouncement(sync ? `${sync.title}. ${sync.body}` : 'The phone book is synced.');

  return (
    <>
      {sync && (
        <Notice {...sync}>
          {entries.some(entry => entry.syncState === 'failed') && (
            <BookResend watchId={watch.id} label="Try again" />
          )}
        </Notice>
      )}
      <BookCallers watch={watch} entries={entries} />
    </>
  );
}
