import { MINUTE, SECOND } from '@family-sos/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSession } from '../../contexts/session';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { readAgain } from '../../services/queries/cache';
import { SPACE, usePalette } from '../../styles/tokens';
import { describeAge } from '../../utils/time';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props<T> {
  query: UseQueryResult<T>;
  /** What is being loaded, to finish "Could not load …". */
  what: string;
  children(data: T): ReactNode;
}

/** Draws a query's data, even when it is old. Without any, a spinner or the reason and a retry. */
export function Loaded<T>({ query, what, children }: Props<T>) {
  const { brand } = usePalette();
  if (query.data !== undefined) return children(query.data);
  // The error is cleared during each retry, and the message should not blink with it.
  if (query.errorUpdateCount === 0) {
    return (
      <ActivityIndicator
        aria-label={`Loading ${what}`}
        size="large"
        color={brand}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice
      tone="bad"
      icon="alert-circle"
      title={`Could not load ${what}`}
      body={query.error?.message ?? 'Trying again…'}
    >
      <Button kind="outline" label="Try again" busy={query.isFetching} onPress={query.refetch} />
    </Notice>
  );
}

/** Says so when any of these queries shows cached data that may no longer be true. */
export function Freshness({ of }: { of: UseQueryResult[] }) {
  const cache = useQueryClient();
  const { clockOffsetMs } = useSession().server;
  const phoneNow = useNow() - clockOffsetMs;
  const [openedAt] = useState(phoneNow);
  const shown = of.filter(query => query.data !== undefined);
  const offline = useOffline() || shown.some(query => query.isError);
  const age = phoneNow - Math.min(...shown.map(query => query.dataUpdatedAt));

  if (shown.length === 0) return null;
  if (offline) {
    return (
      <Notice tone="waiting" icon="cloud-off" title={`Offline, last updated ${describeAge(age)}`}>
        <Button kind="outline" label="Retry" onPress={() => readAgain(cache)} />
      </Notice>
    );
  }
  // A quick answer needs no notice, which would only flash.
  const slow = phoneNow - openedAt >= SECOND && shown.some(query => !query.isFetchedAfterMount);
  if (!slow || age < MINUTE) return null;
  return (
    <Notice tone="neutral" icon="refresh-cw" title={`Updating, last updated ${describeAge(age)}`} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl } });
