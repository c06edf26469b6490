import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { computeCreditLine, type PaymentResult, type Statement } from '@/domain/credit/creditLine';
import { type CreditPayment, findPayment } from '@/domain/credit/payment';
import { getCustomer } from '@/functions/src/customers/customers';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';
import { updateDocument } from '@/functions/src/storage/updateDocument';

/** Keeps a ledger below Firestore's document limit of 1 MiB. */
export const MAX_PAYMENT_COUNT = 2000;

/** One document per customer, so that checking the balance and adding a payment is atomic. */
export interface Ledger {
  customerId: string;
  statement: Statement;
  /** Newest first. */
  payments: CreditPayment[];
}

function getLedgerReference(firestore: Firestore, customerId: string): DocumentReference<Ledger> {
  return firestore.collection('creditLedgers').doc(customerId) as DocumentReference<Ledger>;
}

export async function findLedger(firestore: Firestore, customerId: string): Promise<Ledger | null> {
  return (await getLedgerReference(firestore, customerId).get()).data() ?? null;
}

export function updateLedger(
  firestore: Firestore,
  customerId: string,
  getNextLedger: (ledger: Ledger) => Ledger,
): Promise<Ledger> {
  return updateDocument<Ledger>(getLedgerReference(firestore, customerId), (ledger) => {
    if (!ledger) throw new HttpError(404, 'not_found', 'The customer has no credit line');
    return getNextLedger(ledger);
  });
}

function assertSameDetails(storedPayment: CreditPayment, payment: CreditPayment): void {
  for (const name of ['lineId', 'amountCents', 'source'] as const) {
    if (storedPayment[name] !== payment[name]) {
      const message = `idempotencyKey (${payment.id}) was used with ${name} (${storedPayment[name]})`;
      throw new HttpError(409, 'idempotency_key_reused', message);
    }
  }
}

/**
 * Stores `payment` unless its id is already stored. Among all calls with one id, `isInserted` is
 * true for at most one. `assertAllowed` sees the same version of the ledger that the write replaces.
 */
export async function insertPayment(
  firestore: Firestore,
  customerId: string,
  payment: CreditPayment,
  assertAllowed?: (ledger: Ledger) => void,
): Promise<{ ledger: Ledger; isInserted: boolean }> {
  let isInserted = false;
  const nextLedger = await updateLedger(firestore, customerId, (ledger) => {
    const storedPayment = findPayment(ledger.payments, payment.id);
    isInserted = !storedPayment;
    if (storedPayment) {
      assertSameDetails(storedPayment, payment);
      return ledger;
    }
    if (payment.lineId !== ledger.statement.lineId) {
      throw createNotFoundError('lineId', payment.lineId);
    }
    if (ledger.payments.length >= MAX_PAYMENT_COUNT) {
      const message = `The customer has reached the limit of ${MAX_PAYMENT_COUNT} payments`;
      throw new HttpError(409, 'payment_limit_reached', message);
    }
    assertAllowed?.(ledger);
    return { ...ledger, payments: [payment, ...ledger.payments] };
  });
  return { ledger: nextLedger, isInserted };
}

export function toPaymentResult({ statement, payments }: Ledger, paymentId: string): PaymentResult {
  const payment = findPayment(payments, paymentId);
  if (!payment) throw createNotFoundError('paymentId', paymentId);
  return { payment, line: computeCreditLine(statement, payments) };
}

export async function storeStatement(
  firestore: Firestore,
  customerId: string,
  statement: Statement,
): Promise<void> {
  const customer = await getCustomer(firestore, customerId);
  await updateDocument<Ledger>(getLedgerReference(firestore, customer.id), (ledger) => {
    if (ledger && Date.parse(statement.issuedAt) < Date.parse(ledger.statement.issuedAt)) {
      const message = `issuedAt (${statement.issuedAt}) precedes the stored statement's (${ledger.statement.issuedAt})`;
      throw new HttpError(409, 'statement_outdated', message);
    }
    const payments = ledger?.payments ?? [];
    // With a mistyped id, the real payment would be subtracted from the balance a second time.
    const unknownId = statement.appliedPaymentIds.find((id) => !findPayment(payments, id));
    if (unknownId) {
      const message = `appliedPaymentIds: (${unknownId}) is not a payment of this customer`;
      throw new HttpError(400, 'invalid_request', message);
    }
    return { customerId, statement, payments };
  });
}
