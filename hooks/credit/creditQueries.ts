import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { Credit, CreditLine } from '@/domain/credit/creditLine';
import type { CreditPayment, PaymentRequest } from '@/domain/credit/payment';
import { CARDHOLDER_QUERY_KEY } from '@/hooks/card/useCardAccount';
import type { ApiClient } from '@/services/apiClient';
import { AppError, reportError } from '@/services/appError';
import {
  fetchCredit,
  isPaymentRefusal,
  requestPayment,
  requestRecovery,
} from '@/services/credit/creditService';
import type { RecordStorage } from '@/services/storage/recordStorage';

export const CREDIT_QUERY_KEY = [...CARDHOLDER_QUERY_KEY, 'credit'];
const UNCONFIRMED_QUERY_KEY = ['unconfirmedPayments'];

export interface CreditServices {
  apiClient: ApiClient;
  queryClient: QueryClient;
  unconfirmedStorage: RecordStorage<CreditPayment>;
}

/**
 * The payments whose request ended without an answer. Storage also holds the payment in flight,
 * which a recovery would cancel, so this query does not go stale and reread it.
 */
export function getUnconfirmedQueryOptions({
  unconfirmedStorage,
}: CreditServices): UseQueryOptions<CreditPayment[]> {
  return {
    queryKey: UNCONFIRMED_QUERY_KEY,
    queryFn: () => unconfirmedStorage.readAllRecords(),
    networkMode: 'always',
    staleTime: 'static',
  };
}

async function removeUnconfirmedPayment(
  { queryClient, unconfirmedStorage }: CreditServices,
  paymentId: string,
): Promise<void> {
  // A storage error must not look like a failed payment. The record is recovered at the next start.
  await unconfirmedStorage.removeRecord(paymentId).catch(reportError);
  queryClient.setQueryData<CreditPayment[]>(UNCONFIRMED_QUERY_KEY, (payments) =>
    payments?.filter(({ id }) => id !== paymentId),
  );
}

function countCardCharges({ payments }: CreditLine): number {
  return payments.filter(({ source, state }) => source === 'card' && state === 'succeeded').length;
}

/** Refetches the card's queries if `line` has a prepaid-card charge that the cached line lacks. */
function refreshCardIfCharged(queryClient: QueryClient, line: CreditLine): void {
  const cachedLine = queryClient.getQueryData<Credit>(CREDIT_QUERY_KEY)?.line;
  if (!cachedLine || countCardCharges(cachedLine) === countCardCharges(line)) return;
  void queryClient.invalidateQueries({
    queryKey: CARDHOLDER_QUERY_KEY,
    predicate: ({ queryKey }) => !queryKey.includes('credit'),
  });
}

function cacheCreditLine(queryClient: QueryClient, line: CreditLine): void {
  refreshCardIfCharged(queryClient, line);
  queryClient.setQueryData<Credit>(CREDIT_QUERY_KEY, { isCardholder: true, line });
}

async function recoverPayment(
  services: CreditServices,
  payment: CreditPayment,
  signal: AbortSignal,
): Promise<void> {
  try {
    const { line } = await requestRecovery(services.apiClient, payment);
    // A newer payment cancels the query, and `line` may not list that payment.
    if (signal.aborted) return;
    cacheCreditLine(services.queryClient, line);
  } catch (error) {
    if (!isPaymentRefusal(error)) throw error;
  }
  await removeUnconfirmedPayment(services, payment.id);
}

/** Recovers the unconfirmed payments first, so that the result accounts for each of them. */
export async function loadCredit(services: CreditServices, signal: AbortSignal): Promise<Credit> {
  const { apiClient, queryClient } = services;
  for (const payment of await queryClient.ensureQueryData(getUnconfirmedQueryOptions(services))) {
    await recoverPayment(services, payment, signal);
  }
  const credit = await fetchCredit(apiClient);
  if (credit.line) refreshCardIfCharged(queryClient, credit.line);
  return credit;
}

/**
 * Sends `request` once. Rejects only if it is certain that nothing was charged. If the outcome is
 * unknown, resolves to `pendingPayment` and leaves it for `loadCredit` to recover.
 */
export async function submitPayment(
  services: CreditServices,
  request: PaymentRequest,
  pendingPayment: CreditPayment,
): Promise<CreditPayment> {
  const { apiClient, queryClient, unconfirmedStorage } = services;
  await unconfirmedStorage.writeRecord(pendingPayment.id, pendingPayment).catch((error: Error) => {
    throw new AppError('device_storage_failed', `Storing idempotencyKey failed: ${error.message}`);
  });

  try {
    const { payment, line } = await requestPayment(apiClient, request);
    // A fetch that started before the payment would restore the previous balance.
    await queryClient.cancelQueries({ queryKey: CREDIT_QUERY_KEY });
    cacheCreditLine(queryClient, line);
    await removeUnconfirmedPayment(services, pendingPayment.id);
    return payment;
  } catch (error) {
    if (isPaymentRefusal(error)) {
      await removeUnconfirmedPayment(services, pendingPayment.id);
      void queryClient.invalidateQueries({ queryKey: CARDHOLDER_QUERY_KEY });
      throw error;
    }
    queryClient.setQueryData<CreditPayment[]>(UNCONFIRMED_QUERY_KEY, (payments = []) => [
      pendingPayment,
      ...payments,
    ]);
    void queryClient.invalidateQueries({ queryKey: CREDIT_QUERY_KEY });
    return pendingPayment;
  }
}
