import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { AccountLink } from '@/domain/accountLink';
import { fetchAccountLink, unlinkCard } from '@/services/accountLinkService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

import { CARDHOLDER_QUERY_KEY } from './card/useCardAccount';

const ACCOUNT_LINK_QUERY_KEY = createPersistedKey('accountLink');

export function useAccountLink(): UseQueryResult<AccountLink> {
  const { apiClient } = useUserServices();
  return useQuery({ queryKey: ACCOUNT_LINK_QUERY_KEY, queryFn: () => fetchAccountLink(apiClient) });
}

/** Returns a function that unlinks the card and clears the cached card and credit data. */
export function useUnlinkCard(): () => Promise<void> {
  const { apiClient, queryClient } = useUserServices();
  return async () => {
    const accountLink = await unlinkCard(apiClient);
    await queryClient.cancelQueries({ queryKey: ACCOUNT_LINK_QUERY_KEY });
    queryClient.setQueryData(ACCOUNT_LINK_QUERY_KEY, accountLink);
    // The data is cleared at once. The promise covers only the refetches.
    void queryClient.resetQueries({ queryKey: CARDHOLDER_QUERY_KEY });
  };
}
