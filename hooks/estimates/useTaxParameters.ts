import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';
import { HOUR_MS } from '@/domain/clock';
import { mergeTaxParameters } from '@/domain/estimates/taxYears';
import type { TaxParameters } from '@/domain/tax';
import { fetchTaxParameters } from '@/services/estimateService';
import { createPersistedKey } from '@/services/storage/queryPersistence';

/** Returns one set per supported tax year, newest first. The bundled sets need no request. */
export function useTaxParameters(): TaxParameters[] {
  const { apiClient } = useUserServices();
  const { data: servedValues } = useQuery({
    queryKey: createPersistedKey('taxParameters'),
    queryFn: () => fetchTaxParameters(apiClient),
    staleTime: HOUR_MS,
  });
  return useMemo(() => mergeTaxParameters(servedValues ?? []), [servedValues]);
}
