import { useMemo } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { EstimateFormValues } from '@/domain/estimates/estimateForm';
import { createPersistedKey } from '@/services/storage/queryPersistence';

interface EstimateDraft {
  readValues(): EstimateFormValues | undefined;
  writeValues(values: EstimateFormValues): void;
  removeValues(): void;
}

/**
 * The unsaved values of the form for `estimateId`, or for a new estimate if it is null. They are
 * in the persisted query cache, which outlives a lock or a restart and is cleared at sign-out.
 */
export function useEstimateDraft(estimateId: string | null): EstimateDraft {
  const { queryClient } = useUserServices();
  return useMemo(() => {
    const queryKey = createPersistedKey('estimateDraft', estimateId);
    return {
      readValues: () => queryClient.getQueryData(queryKey),
      writeValues: (values) => queryClient.setQueryData(queryKey, values),
      removeValues: () => queryClient.removeQueries({ queryKey }),
    };
  }, [queryClient, estimateId]);
}
