import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { keys } from './keys';

export function useChannels() {
  const { server } = useSession();
  return useQuery({
    queryKey: keys.channels,
    queryFn: () => server.request('GET channels'),
  });
}
