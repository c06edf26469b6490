import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { EstimateInput, SavedEstimate } from '@/domain/estimates/estimate';
import { deleteEstimate, fetchEstimates, saveEstimate } from '@/services/estimateService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

const ESTIMATES_QUERY_KEY = createPersistedKey('estimates');

interface EstimateMutations {
  saveEstimate(input: EstimateInput): Promise<void>;
  deleteEstimate(estimateId: string): Promise<void>;
}

/** `data` is ordered newest first. */
export function useSavedEstimates(): UseQueryResult<SavedEstimate[]> {
  const { apiClient } = useUserServices();
  return useQuery({ queryKey: ESTIMATES_QUERY_KEY, queryFn: () => fetchEstimates(apiClient) });
}

/** Each mutation also updates the cached list, so that the change shows without a refetch. */
export function useEstimateMutations(): EstimateMutations {
  const { apiClient, queryClient } = useUserServices();

  function updateCachedEstimates(
    applyChange: (estimates: SavedEstimate[]) => SavedEstimate[],
  ): void {
    queryClient.setQueryData<SavedEstimate[]>(
      ESTIMATES_QUERY_KEY,
      (estimates) => estimates && applyChange(estimates),
    );
    // Supersedes a request that started before the change.
    void queryClient.invalidateQueries({ queryKey: ESTIMATES_QUERY_KEY });
  }

  return {
    async saveEstimate(input) {
      const saved = await saveEstimate(apiClient, input);
      updateCachedEstimates((estimates) => [
        saved,
        ...estimates.filter(({ id }) => id !== saved.id),
      ]);
    },
    async deleteEstimate(estimateId) {
      await deleteEstimate(apiClient, estimateId);
      updateCachedEstimates((estimates) => estimates.filter(({ id }) => id !== estimateId));
    },
  };
}
