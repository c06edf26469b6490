import type { Firestore } from 'firebase-admin/firestore';

import { getIsoDateTime } from '@/domain/clock';
import {
  computeCreditLine,
  type Credit,
  getPayableCents,
  type PaymentResult,
} from '@/domain/credit/creditLine';
import {
  createPendingPayment,
  type CreditPayment,
  EXPIRED_OUTCOME,
  type PaymentDetails,
  type PaymentRequest,
  validatePaymentAmount,
} from '@/domain/credit/payment';
import type { CardProcessor } from '@/functions/src/card/cardProcessor';
import {
  type Customer,
  findCardholderCustomer,
  getCustomer,
} from '@/functions/src/customers/customers';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';

import { insertPayment, type Ledger, toPaymentResult } from './ledgers';
import type { ProcessorSource } from './paymentProcessor';
import { chargePayment, findResolvedLedger, resolveLedger } from './paymentResolution';

interface FundingSource {
  processorSource: ProcessorSource;
  last4: string;
  availableCents?: number;
  isLocked?: boolean;
}

async function getCardholderCustomer(firestore: Firestore, userId: string): Promise<Customer> {
  const customer = await findCardholderCustomer(firestore, userId);
  if (!customer) throw new HttpError(404, 'not_found', `userId (${userId}) has no credit line`);
  return customer;
}

async function getFundingSource(
  cardProcessor: CardProcessor,
  { cardAccountId }: Customer,
  source: PaymentRequest['source'],
): Promise<FundingSource> {
  if (source.type === 'bank_card') {
    return { processorSource: { type: 'bank_card', nonce: source.nonce }, last4: source.last4 };
  }
  if (!cardAccountId) throw new HttpError(404, 'card_not_linked', 'The customer has no card');
  const { last4, availableCents, isLocked } = await cardProcessor.getAccount(cardAccountId);
  return {
    processorSource: { type: 'card', accountId: cardAccountId },
    last4,
    availableCents,
    isLocked,
  };
}

function assertPayable(
  { statement, payments }: Ledger,
  { amountCents, expectedPayableCents }: PaymentRequest,
  { availableCents, isLocked }: FundingSource,
): void {
  if (isLocked) throw new HttpError(409, 'payment_card_locked', 'source (card) is locked');
  const payableCents = getPayableCents(computeCreditLine(statement, payments));
  if (expectedPayableCents !== undefined && expectedPayableCents !== payableCents) {
    const message = `expectedPayableCents (${expectedPayableCents}) differs from payableCents (${payableCents})`;
    throw new HttpError(409, 'credit_balance_changed', message);
  }
  const limits = { payableCents, availableCents };
  const errorCode = validatePaymentAmount(amountCents, limits);
  if (errorCode) {
    const message = `amountCents (${amountCents}) is invalid for ${JSON.stringify(limits)}`;
    throw new HttpError(409, errorCode, message);
  }
}

/** Stores the payment as pending and then charges it. A repeated key only reads the payment. */
export async function submitPayment(
  dependencies: ServerDependencies,
  userId: string,
  request: PaymentRequest,
): Promise<PaymentResult> {
  const { firestore, cardProcessor, clock } = dependencies;
  const { idempotencyKey: id, lineId, amountCents, source } = request;
  const customer = await getCardholderCustomer(firestore, userId);
  const funding = await getFundingSource(cardProcessor, customer, source);
  const payment = createPendingPayment(
    { id, lineId, amountCents, source: source.type, last4: funding.last4 },
    getIsoDateTime(clock),
  );
  const { ledger, isInserted } = await insertPayment(firestore, customer.id, payment, (current) =>
    assertPayable(current, request, funding),
  );
  const nextLedger = isInserted
    ? await chargePayment(dependencies, ledger, payment, funding.processorSource)
    : await resolveLedger(dependencies, ledger);
  return toPaymentResult(nextLedger, id);
}

/**
 * Returns the result of a request whose response the app never received. Never charges. If that
 * request has not arrived, its key is stored as failed, so that it cannot charge if it arrives later.
 */
export async function recoverPayment(
  dependencies: ServerDependencies,
  userId: string,
  details: PaymentDetails,
): Promise<PaymentResult> {
  const { firestore, clock } = dependencies;
  const customer = await getCardholderCustomer(firestore, userId);
  const expiredPayment = { ...details, ...EXPIRED_OUTCOME, createdAt: getIsoDateTime(clock) };
  const { ledger } = await insertPayment(firestore, customer.id, expiredPayment);
  return toPaymentResult(await resolveLedger(dependencies, ledger), details.id);
}

export async function getPaymentResult(
  dependencies: ServerDependencies,
  userId: string,
  paymentId: string,
): Promise<PaymentResult> {
  const customer = await getCardholderCustomer(dependencies.firestore, userId);
  const ledger = await findResolvedLedger(dependencies, customer.id);
  if (!ledger) throw createNotFoundError('paymentId', paymentId);
  return toPaymentResult(ledger, paymentId);
}

export async function getCredit(dependencies: ServerDependencies, userId: string): Promise<Credit> {
  const customer = await findCardholderCustomer(dependencies.firestore, userId);
  const ledger = customer && (await findResolvedLedger(dependencies, customer.id));
  return {
    isCardholder: customer !== null,
    line: ledger && computeCreditLine(ledger.statement, ledger.payments),
  };
}

export async function listCustomerPayments(
  dependencies: ServerDependencies,
  customerId: string,
): Promise<CreditPayment[]> {
  const customer = await getCustomer(dependencies.firestore, customerId);
  return (await findResolvedLedger(dependencies, customer.id))?.payments ?? [];
}
