import type { Watch } from '@family-sos/contract';
import { useIsCurrent } from '../../hooks/useIsCurrent';
import { useNow } from '../../hooks/useNow';
import { useKnownWatchList } from '../../services/queries/watches';
import { ageOf, describeAge } from '../../utils/time';
import type { ChipProps } from '../ui/Chip';

const CHIPS = {
  online: { icon: 'wifi', tone: 'good', text: 'Online' },
  was_online: { icon: 'wifi', tone: 'neutral', text: 'Was online' },
  offline: { icon: 'wifi-off', tone: 'waiting', text: 'Offline' },
} satisfies Record<string, ChipProps>;

/**
 * The one source of the words for a watch's connection. "Online" needs both an open connection to
 * the watch and a current answer from the server. Anything less is shown with `lastSeen`.
 */
export function useConnection({ connected, lastSeenAt, planStatus }: Watch) {
  const current = useIsCurrent(useKnownWatchList());
  const now = useNow();
  const state: keyof typeof CHIPS = !connected ? 'offline' : current ? 'online' : 'was_online';
  // On a lapsed plan, green would say that all is well.
  const muted = state === 'online' && planStatus === 'lapsed';
  const chip: ChipProps = muted ? { ...CHIPS.online, tone: 'neutral' } : CHIPS[state];
  const lastSeen = lastSeenAt
    ? `Last seen ${describeAge(ageOf(lastSeenAt, now))}`
    : 'Has not connected yet';
  return { state, chip, lastSeen };
}
