import { describeCoordinates, type Position, type PositionSource } from '@family-sos/contract';
import { describeDistance, dotted } from '../../utils/words';
import type { IconName } from '../ui/Icon';

export const SOURCES: Record<PositionSource, { name: string; icon: IconName }> = {
  gps: { name: 'GPS', icon: 'crosshair' },
  wifi: { name: 'Wifi', icon: 'wifi' },
  cell: { name: 'Mobile network', icon: 'radio' },
};

export function describePlace(position: Position): string {
  return position.address ? `Near ${position.address}` : describeCoordinates(position);
}

export function describeFix({ source, accuracyM }: Position): string {
  return dotted(SOURCES[source].name, `within ${describeDistance(accuracyM)}`);
}
