import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { AccountLink } from '@/domain/accountLink';
import { fetchAccountLink } from '@/services/accountLinkService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export function useAccountLink(): UseQueryResult<AccountLink> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: createPersistedKey('accountLink'),
    queryFn: () => fetchAccountLink(apiClient),
  });
}
