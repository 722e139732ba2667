import type { Watch } from '@family-sos/contract';
import { Words } from '../ui/Words';
import { useConnection } from './useConnection';

export function LastSeen({ watch }: { watch: Watch }) {
  return (
    <Words variant="small" ink="secondary">
      {useConnection(watch).lastSeen}
    </Words>
  );
}
