import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../../styles/tokens';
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

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl } });
