import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';

export function useTimeZoneSearch(search: string) {
  const { server } = useSession();
  return useQuery({
    queryKey: ['time-zones', search],
    queryFn: () => server.request('GET time-zones', { query: { search } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
