import { MINUTE, SECOND } from '@family-sos/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../contexts/session';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { readAgain } from '../../services/queries/cache';
import { describeAge } from '../../utils/time';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says so when any of these queries shows cached data that may no longer be true. */
export function Freshness({ of }: { of: UseQueryResult[] }) {
  const cache = useQueryClient();
  const { clockOffsetMs, lostTouchAt } = useSession().server;
  const phoneNow = useNow() - clockOffsetMs;
  const [openedAt] = useState(phoneNow);
  const shown = of.filter(query => query.data !== undefined);
  const offline = useOffline() || shown.some(query => query.isError);
  const age = phoneNow - Math.min(...shown.map(query => query.dataUpdatedAt));

  if (shown.length === 0) return null;
  if (offline) {
    return (
      <Notice
        tone="waiting"
        icon="cloud-off"
        title={`Offline, last updated ${describeAge(age)}`}
        action={<Button kind="outline" label="Retry" onPress={() => readAgain(cache)} />}
      />
    );
  }
  const askedAt = Math.max(openedAt, lostTouchAt.get());
  // A quick answer needs no notice, which would only flash.
  const slow = phoneNow - askedAt >= SECOND && shown.some(query => query.dataUpdatedAt < askedAt);
  if (!slow || age < MINUTE) return null;
  return (
    <Notice tone="neutral" icon="refresh-cw" title={`Updating, last updated ${describeAge(age)}`} />
  );
}
