import type { Watch } from '@family-sos/contract';
import { dotted } from '../../utils/words';
import { Words } from '../ui/Words';
import { useConnection } from '../watch/useConnection';

/** Goes with "Call watch". A watch with no data connection may still take a call. */
export function WatchOfflineNote({ watch }: { watch: Watch }) {
  const { state, chip, lastSeen } = useConnection(watch);
  if (state !== 'offline') return null;
  return (
    <Words variant="smallLabel" ink="waiting">
      {dotted(`Watch: ${chip.text}`, `${lastSeen}. A call may not get through.`)}
    </Words>
  );
}
