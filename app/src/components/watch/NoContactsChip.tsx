import type { Watch } from '@family-sos/contract';
import { Chip } from '../ui/Chip';

export function NoContactsChip({ watch }: { watch: Watch }) {
  if (watch.contactCount > 0) return null;
  return <Chip icon="alert-circle" tone="waiting" text="No emergency contacts" />;
}
