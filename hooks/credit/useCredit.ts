import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { MINUTE_MS, SECOND_MS } from '@/domain/clock';
import { addUnconfirmedPayments, type Credit, type CreditLine } from '@/domain/credit/creditLine';
import { type CreditPayment, getPaymentAgeMs, isPendingPayment } from '@/domain/credit/payment';

import { CREDIT_QUERY_KEY, getUnconfirmedQueryOptions, loadCredit } from './creditQueries';
import { useCreditServices } from './useCreditServices';

const FAST_POLL_DURATION_MS = MINUTE_MS;
const FAST_POLL_INTERVAL_MS = 3 * SECOND_MS;
const SLOW_POLL_INTERVAL_MS = 20 * SECOND_MS;

interface CreditState {
  query: UseQueryResult<Credit>;
  /** Includes the payments that this phone sent without an answer, as pending. */
  line: CreditLine | null;
}

function getPollIntervalMs(payments: CreditPayment[], nowMs: number): number | false {
  const pendingPayment = payments.find(isPendingPayment);
  if (!pendingPayment) return false;
  const isRecent = getPaymentAgeMs(pendingPayment, nowMs) < FAST_POLL_DURATION_MS;
  return isRecent ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

/** Polls while a payment is pending. */
export function useCredit(): CreditState {
  const { clock } = useDependencies();
  const services = useCreditServices();
  const { data: unconfirmedPayments = [] } = useQuery(getUnconfirmedQueryOptions(services));
  const query = useQuery({
    queryKey: CREDIT_QUERY_KEY,
    queryFn: ({ signal }) => loadCredit(services, signal),
    refetchInterval: ({ state }) =>
      getPollIntervalMs(
        [...unconfirmedPayments, ...(state.data?.line?.payments ?? [])],
        clock.getTimeMs(),
      ),
  });
  const line = query.data?.line;
  return { query, line: line ? addUnconfirmedPayments(line, unconfirmedPayments) : null };
}
