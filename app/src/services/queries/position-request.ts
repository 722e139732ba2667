import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';

export function useAskForPosition(watchId: string) {
  const { server } = useSession();
  return useMutation({
    mutationFn: () => server.request('POST watches/:watchId/locate', { watchId }),
  });
}
