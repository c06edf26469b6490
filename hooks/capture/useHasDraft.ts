import { useSyncExternalStore } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';

export function useHasDraft(draftId: string): boolean {
  const { draftStore } = useUserServices();
  return useSyncExternalStore(
    draftStore.subscribe,
    () => draftStore.findDraft(draftId) !== undefined,
  );
}
