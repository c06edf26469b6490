import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

export function useIsOnline(): boolean {
  const { network } = useDependencies().device;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
