import type { Watch } from '@family-sos/contract';
import { useWearerPhoto } from '../../services/queries/wearer';
import { Avatar, type AvatarProps } from '../ui/Avatar';

type Props = { watch: Watch } & Pick<AvatarProps, 'solid' | 'size'>;

export function WearerAvatar({ watch, ...look }: Props) {
  return <Avatar {...look} name={watch.wearerName} photo={useWearerPhoto(watch)} />;
}
