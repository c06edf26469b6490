import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { FeeSummary } from '@/domain/cardFees';
import { fetchFeeSummary } from '@/services/cardService';

import { CARDHOLDER_QUERY_KEY } from './useCardAccount';

/** The fees since `year` began in the phone's time zone. */
export function useFeeSummary(accountId: string, year: number): UseQueryResult<FeeSummary> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [...CARDHOLDER_QUERY_KEY, 'fees', accountId, year],
    queryFn: () => fetchFeeSummary(apiClient, new Date(year, 0, 1).toISOString()),
  });
}
