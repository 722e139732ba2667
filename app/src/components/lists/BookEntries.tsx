import type { PhoneBookEntry } from '@family-sos/contract';
import { useState } from 'react';
import { useSendState } from '../../hooks/useSendState';
import { useDeleteEntry } from '../../services/queries/phone-book';
import { Group } from '../ui/Card';
import { Chip, type ChipProps } from '../ui/Chip';
import { Question } from '../ui/Question';
import { Row } from '../ui/Row';

const CHIPS: Record<PhoneBookEntry['syncState'], ChipProps> = {
  pending: { icon: 'clock', tone: 'waiting', text: 'Pending' },
  synced: { icon: 'check', tone: 'good', text: 'Synced' },
  failed: { icon: 'alert-circle', tone: 'bad', text: 'Failed' },
};

interface Props {
  watchId: string;
  heading: string;
  entries: PhoneBookEntry[];
  onOpen(entryId: string): void;
}

/** Each entry with how far its newest change has got. */
export function BookEntries({ watchId, heading, entries, onOpen }: Props) {
  const removal = useDeleteEntry(watchId);
  const sending = useSendState(removal);
  const [askingId, setAskingId] = useState<string>();
  const stuck = entries.find(({ id, syncState }) => id === askingId && syncState === 'failed');
  const stopAsking = () => setAskingId(undefined);

  function actionOn({ id, deleting, syncState }: PhoneBookEntry) {
    if (!deleting) return () => onOpen(id);
    return syncState === 'failed' ? () => setAskingId(id) : undefined;
  }

  return (
    <>
      <Group heading={heading}>
        {entries.map(entry => (
          <Row
            key={entry.id}
            icon={entry.deleting ? 'trash-2' : 'user'}
            solid={entry.deleting ? 'slate' : 'blue'}
            title={entry.name}
            detail={entry.deleting ? 'Deleted, but may still be on the watch' : entry.phone}
            badge={<Chip {...CHIPS[entry.syncState]} />}
            onPress={actionOn(entry)}
          />
        ))}
      </Group>
      {stuck && (
        <Question
          {...sending}
          title={`Stop showing ${stuck.name}?`}
          body="The watch has not confirmed the deletion, so the entry may stay on it."
          confirm="Stop showing"
          onConfirm={() => removal.mutate(stuck.id, { onSuccess: stopAsking })}
          onCancel={stopAsking}
        />
      )}
    </>
  );
}
