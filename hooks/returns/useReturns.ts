import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { createReturnService, type ReturnService } from '@/services/returnService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

function useReturnService(): ReturnService {
  const { apiClient, user } = useUserServices();
  return createReturnService(apiClient, useDependencies().device.cacheFiles, user.id);
}

/** `data` is newest first, or null if the user is not linked to a customer. */
export function useReturns(): UseQueryResult<TaxReturn[] | null> {
  const { fetchReturns } = useReturnService();
  return useQuery({ queryKey: createPersistedKey('returns'), queryFn: fetchReturns });
}

/** `data` is the URI of the local file, or null if the return has no PDF. */
export function useReturnPdf(taxReturn: TaxReturn): UseQueryResult<string | null> {
  const { loadPdf } = useReturnService();
  return useQuery({
    queryKey: ['returnPdf', taxReturn.id, taxReturn.pdfSha256],
    queryFn: () => loadPdf(taxReturn),
    // A cached file needs no network. The system can purge it, so each visit checks for it again.
    networkMode: 'always',
    gcTime: 0,
    refetchOnReconnect: true,
  });
}
