import { isEmergency } from '@family-sos/contract';
import { useQueries } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { alertQuery } from './alerts';
import { latestPositionQuery, useWatchList } from './watches';

/**
 * Keeps each watch's status, position and emergency current, whichever screen is open. They are
 * then there at once when opened, and are what the phone has when it goes offline.
 */
export function useKeepAtHand(): void {
  const { server } = useSession();
  const watches = useWatchList().data ?? [];
  const emergencies = watches.flatMap(({ openAlerts }) =>
    openAlerts.filter(({ type }) => isEmergency(type)),
  );
  useQueries({ queries: emergencies.map(({ watchId, id }) => alertQuery(server, watchId, id)) });
  useQueries({ queries: watches.map(({ id }) => latestPositionQuery(server, id)) });
}
