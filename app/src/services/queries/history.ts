import { MINUTE, type Instant, type Position } from '@family-sos/contract';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { keys } from './keys';

/** A position may be stored a moment after the time that it is stamped with. */
const OVERLAP_MS = MINUTE;

interface Day {
  /** Oldest first. */
  positions: Position[];
  /** Whatever had changed by then is among them. */
  completeUntil: Instant;
}

function merged(shown: Position[], changed: Position[]): Position[] {
  if (changed.length === 0) return shown;
  const byId = new Map([...shown, ...changed].map(position => [position.id, position]));
  return [...byId.values()].sort((a, b) => (a.recordedAt < b.recordedAt ? -1 : 1));
}

/** A day can be megabytes, so it is read whole once, and then only its changes. */
export function useDayOfPositions(watchId: string, day: string, timeZone: string) {
  const { server } = useSession();
  return useQuery({
    queryKey: keys.watch(watchId, 'positions', day, timeZone),
    async queryFn({ client, queryKey }): Promise<Day> {
      const shown = client.getQueryData<Day>(queryKey);
      const query = { day, changedSince: shown?.completeUntil };
      const askedAt = server.now();
      const changed = await server.request('GET watches/:watchId/positions', { watchId, query });
      return {
        positions: shown ? merged(shown.positions, changed) : changed,
        // The answer may have corrected what the app takes for the server's time.
        completeUntil: new Date(Math.min(askedAt, server.now()) - OVERLAP_MS).toISOString(),
      };
    },
    gcTime: 0,
  });
}
