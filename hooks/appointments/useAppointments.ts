import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { Appointment } from '@/domain/appointments/appointment';
import { fetchAppointments } from '@/services/appointmentService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export const APPOINTMENTS_QUERY_KEY = createPersistedKey('appointments');

export function useAppointments(): UseQueryResult<Appointment[]> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: APPOINTMENTS_QUERY_KEY,
    queryFn: () => fetchAppointments(apiClient),
  });
}
