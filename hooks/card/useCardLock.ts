import { useUserServices } from '@/contexts/UserServicesContext';
import { type Action, useAction } from '@/hooks/useAction';
import { updateCardLock } from '@/services/cardService';
import type { CardAccount } from '@/domain/card';

import { CARD_ACCOUNT_QUERY_KEY } from './useCardAccount';

/** Not optimistic: the card shows as locked only after the processor has locked it. */
export function useCardLock(): Action<[isLocked: boolean]> {
  const { apiClient, queryClient } = useUserServices();
  const queryKey = CARD_ACCOUNT_QUERY_KEY;
  return useAction(async (isLocked: boolean) => {
    try {
      const account = await updateCardLock(apiClient, isLocked);
      // A fetch that started before the change would restore the previous state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, account);
    } catch (error) {
      // The change may have been applied although its response was lost.
      await queryClient.invalidateQueries({ queryKey });
      if (queryClient.getQueryData<CardAccount>(queryKey)?.isLocked !== isLocked) throw error;
    }
  });
}
