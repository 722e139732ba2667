import type { DeviceStatus } from '@family-sos/contract';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { useMe } from './account';
import { useChannels } from './channels';
import { keys } from './keys';

/** How an emergency reaches this person while the app is closed. Both are false until known. */
export function useReach() {
  const { server } = useSession();
  const me = useMe().data;
  const channels = useChannels().data;
  const device = useQuery({
    queryKey: [...keys.me, 'device'],
    queryFn: () => server.request<DeviceStatus>('GET', 'devices/current'),
  }).data;

  const isKnown = !!me && !!channels && !!device;
  const onlyWhileOpen = isKnown && !device.wakeable && !(channels.sms && me.phone);
  return {
    /** Neither a push nor a text reaches them while the app is closed. */
    onlyWhileOpen,
    /** Saving a number would mend that. */
    offerNumber: onlyWhileOpen && channels.sms,
  };
}
