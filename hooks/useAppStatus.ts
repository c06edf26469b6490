import { useSyncExternalStore } from 'react';
import type { AppStateStatus } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';

export function useAppStatus(): AppStateStatus {
  const { appState } = useDependencies().device;
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
