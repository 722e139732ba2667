import type { TimeZoneChoice } from '@family-sos/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';

export function useTimeZoneSearch(search: string) {
  const { server } = useSession();
  return useQuery({
    queryKey: ['time-zones', search],
    queryFn: () =>
      server.request<TimeZoneChoice[]>('GET', `time-zones?search=${encodeURIComponent(search)}`),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
