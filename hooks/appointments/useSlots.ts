import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { Slot } from '@/domain/appointments/slot';
import { fetchSlots } from '@/services/appointmentService';

export const SLOTS_QUERY_KEY = ['slots'];

export function useSlots(officeId: string): UseQueryResult<Slot[]> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [...SLOTS_QUERY_KEY, officeId],
    queryFn: () => fetchSlots(apiClient, officeId),
    staleTime: 0,
  });
}
