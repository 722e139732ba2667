import type { Watch } from '@family-sos/contract';
import { useNow } from '../../hooks/useNow';
import { ageOf, describeAge } from '../../utils/time';
import { Words } from '../ui/Words';

export function LastSeen({ watch: { lastSeenAt } }: { watch: Watch }) {
  const now = useNow();
  return (
    <Words variant="small" ink="secondary">
      {lastSeenAt ? `Last seen ${describeAge(ageOf(lastSeenAt, now))}` : 'Has not connected yet'}
    </Words>
  );
}
