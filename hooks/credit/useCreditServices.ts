import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { createUnconfirmedPaymentStorage } from '@/services/credit/creditService';

import type { CreditServices } from './creditQueries';

export function useCreditServices(): CreditServices {
  const { keyValueStore } = useDependencies().device;
  const { apiClient, queryClient, user } = useUserServices();
  const unconfirmedStorage = createUnconfirmedPaymentStorage(keyValueStore, user.id);
  return { apiClient, queryClient, unconfirmedStorage };
}
