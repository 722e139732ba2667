import type { Watch } from '@family-sos/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from '../../services/queries/watches';
import { Freshness } from '../ui/Freshness';
import { Loaded } from '../ui/Loaded';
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
              body="It was unpaired, or you are no longer in its family. To come back, you need a new invite."
            />
          )
        }
      </Loaded>
    </>
  );
}

interface PartProps<T> {
  watchId: string;
  query: UseQueryResult<T>;
  /** What is being loaded, to finish "Could not load …". */
  what: string;
  children(part: T, watch: Watch): ReactNode;
}

/** The same, for a screen about one part of the watch, such as its contacts. */
export function WithWatchPart<T>({ watchId, query, what, children }: PartProps<T>) {
  return (
    <WithWatch watchId={watchId} alongside={[query]}>
      {watch => (
        <Loaded query={query} what={what}>
          {part => children(part, watch)}
        </Loaded>
      )}
    </WithWatch>
  );
}
