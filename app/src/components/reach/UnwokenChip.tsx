import { wouldWake } from '@family-sos/contract';
import { useMe } from '../../services/queries/account';
import { useMembers } from '../../services/queries/family';
import { counted } from '../../utils/words';
import { Chip } from '../ui/Chip';

const MOST_NAMES = 2;

/** Names the reader's relatives whom an emergency would not wake. */
export function UnwokenChip({ watchId }: { watchId: string }) {
  const myId = useMe().data?.id;
  const names = (useMembers(watchId).data ?? [])
    .filter(({ userId, reachedBy }) => userId !== myId && !wouldWake(reachedBy))
    .map(({ displayName }) => displayName);
  if (!myId || names.length === 0) return null;
  const who = names.length > MOST_NAMES ? [names[0], counted(names.length - 1, 'other')] : names;
  return <Chip icon="bell-off" tone="waiting" text={`${who.join(' and ')} would not be woken`} />;
}
