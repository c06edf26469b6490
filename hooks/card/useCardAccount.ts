import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { CardAccount } from '@/domain/card';
import { fetchCardAccount } from '@/services/cardService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

/** The prefix of every query that needs the cardholder role: the card and the credit line. */
export const CARDHOLDER_QUERY_KEY = createPersistedKey('cardholder');
export const CARD_ACCOUNT_QUERY_KEY = [...CARDHOLDER_QUERY_KEY, 'account'];

/** `data` is null if the user has no linked card. */
export function useCardAccount(): UseQueryResult<CardAccount | null> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: CARD_ACCOUNT_QUERY_KEY,
    queryFn: () => fetchCardAccount(apiClient),
  });
}
