import { MINUTE_MS } from '@/domain/clock';
import {
  type CreditPayment,
  EXPIRED_OUTCOME,
  getPaymentAgeMs,
  isPendingPayment,
  type PaymentOutcome,
} from '@/domain/credit/payment';
import type { ServerDependencies } from '@/functions/src/dependencies';

import { findLedger, type Ledger, updateLedger } from './ledgers';
import type { ProcessorSource } from './paymentProcessor';

/** The processor refuses a charge that reaches it this long after the payment was stored. */
export const CHARGE_LIFETIME_MS = 2 * MINUTE_MS;
/** Exceeds CHARGE_LIFETIME_MS by a margin for clock skew, so no charge can follow the failure. */
export const UNKNOWN_KEY_DEADLINE_MS = 5 * MINUTE_MS;

/** The app chooses `paymentId`, so the prefix keeps two customers' keys distinct. */
function getProcessorKey(customerId: string, paymentId: string): string {
  return `${customerId}:${paymentId}`;
}

/** A final state is permanent, except that a reported charge replaces an assumed expiry. */
function canApplyOutcome(payment: CreditPayment, outcome: PaymentOutcome): boolean {
  return (
    isPendingPayment(payment) ||
    (payment.failureReason === 'request_expired' && outcome.state === 'succeeded')
  );
}

/** Stores the final outcome of `processorRequest`. Resolves to null if there is none yet. */
async function storeOutcome(
  { firestore, logger }: ServerDependencies,
  customerId: string,
  paymentId: string,
  processorRequest: Promise<PaymentOutcome | null>,
): Promise<Ledger | null> {
  const outcome = await processorRequest.catch((error: Error) => {
    logger.warn(`paymentId (${paymentId}) stays pending: ${error.message}`);
    return null;
  });
  if (!outcome || outcome.state === 'pending') return null;

  return updateLedger(firestore, customerId, (ledger) => {
    const isTarget = (payment: CreditPayment): boolean =>
      payment.id === paymentId && canApplyOutcome(payment, outcome);
    if (!ledger.payments.some(isTarget)) return ledger;
    const payments = ledger.payments.map((payment) =>
      isTarget(payment) ? { ...payment, ...outcome } : payment,
    );
    return { ...ledger, payments };
  });
}

/** The only caller of `createPayment`. `payment` must already be pending in `ledger`. */
export async function chargePayment(
  dependencies: ServerDependencies,
  ledger: Ledger,
  { id, lineId, amountCents, createdAt }: CreditPayment,
  source: ProcessorSource,
): Promise<Ledger> {
  const key = getProcessorKey(ledger.customerId, id);
  const expiresAt = new Date(Date.parse(createdAt) + CHARGE_LIFETIME_MS).toISOString();
  const request = dependencies.paymentProcessor.createPayment(
    lineId,
    amountCents,
    source,
    key,
    expiresAt,
  );
  return (await storeOutcome(dependencies, ledger.customerId, id, request)) ?? ledger;
}

async function fetchOutcome(
  { clock, paymentProcessor }: ServerDependencies,
  customerId: string,
  payment: CreditPayment,
): Promise<PaymentOutcome | null> {
  // Read before the request: a slow response can describe the processor before the deadline.
  const isPastDeadline = getPaymentAgeMs(payment, clock.getTimeMs()) >= UNKNOWN_KEY_DEADLINE_MS;
  const outcome = await paymentProcessor.getPayment(getProcessorKey(customerId, payment.id));
  return outcome ?? (isPastDeadline ? EXPIRED_OUTCOME : null);
}

/** Asks the processor about each pending payment, and returns the updated ledger. Never charges. */
export async function resolveLedger(
  dependencies: ServerDependencies,
  ledger: Ledger,
): Promise<Ledger> {
  const { customerId } = ledger;
  const pendingPayments = ledger.payments.filter(isPendingPayment);
  if (pendingPayments.length === 0) return ledger;
  await Promise.all(
    pendingPayments.map((payment) =>
      storeOutcome(
        dependencies,
        customerId,
        payment.id,
        fetchOutcome(dependencies, customerId, payment),
      ),
    ),
  );
  return (await findLedger(dependencies.firestore, customerId)) ?? ledger;
}

export async function findResolvedLedger(
  dependencies: ServerDependencies,
  customerId: string,
): Promise<Ledger | null> {
  const ledger = await findLedger(dependencies.firestore, customerId);
  return ledger && resolveLedger(dependencies, ledger);
}

/** Resolves the customer's pending payments, and reports whether any is still pending. */
export async function hasPendingPayment(
  dependencies: ServerDependencies,
  customerId: string,
): Promise<boolean> {
  const ledger = await findResolvedLedger(dependencies, customerId);
  return ledger?.payments.some(isPendingPayment) ?? false;
}
