import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { CardTransaction } from '@/domain/card';
import { findRefundDeposit } from '@/domain/returns/refundDeposit';
import { CARDHOLDER_QUERY_KEY, useCardAccount } from '@/hooks/card/useCardAccount';
import type { ApiClient } from '@/services/apiClient';
import { fetchTransactionPage } from '@/services/cardService';

async function fetchRefundDeposit(
  apiClient: ApiClient,
  reference: string,
): Promise<CardTransaction | null> {
  const { transactions } = await fetchTransactionPage(apiClient, { type: 'deposit', reference });
  return findRefundDeposit({ depositReference: reference }, transactions);
}

/** `data` is null if the card has no such deposit. Disabled without a card or a `reference`. */
export function useRefundDeposit(reference: string | null): UseQueryResult<CardTransaction | null> {
  const { apiClient } = useUserServices();
  const accountId = useCardAccount().data?.id;
  return useQuery({
    queryKey: [...CARDHOLDER_QUERY_KEY, 'deposit', accountId, { reference }],
    queryFn: accountId && reference ? () => fetchRefundDeposit(apiClient, reference) : skipToken,
  });
}
