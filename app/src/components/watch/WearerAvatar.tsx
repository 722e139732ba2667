import type { Watch } from '@family-sos/contract';
import type { Solid } from '../../styles/tokens';
import { Avatar } from '../ui/Avatar';

export function WearerAvatar({ watch, solid }: { watch: Watch; solid?: Solid }) {
  return <Avatar name={watch.wearerName} solid={solid} />;
}
