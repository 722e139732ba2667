import type { Watch } from '@family-sos/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from '../../services/queries/watches';
import { Freshness, Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';

interface Props {
  watchId: string;
  /** The screen's other queries, which share one "Offline, last updated" notice. */
  alongside?: UseQueryResult[];
  children(watch: Watch): ReactNode;
}

/** The body of a screen about one watch, with its loading, offline and no-access states. */
export function WithWatch({ watchId, alongside = [], children }: Props) {
  const query = useWatch(watchId);
  return (
    <>
      <Freshness of={[query, ...alongside]} />
      <Loaded query={query} what="this watch">
        {watch =>
          watch ? (
            children(watch)
          ) : (
            <Notice
              tone="neutral"
              icon="lock"
              title="You no longer have access to this watch"
              body="An owner can send you a new invite."
            />
          )
        }
      </Loaded>
    </>
  );
}
