import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { TEST_NONCES } from '@/dev/testNonces';
import type { CardTransaction } from '@/domain/card';
import { getIsoDateTime, MINUTE_MS } from '@/domain/clock';
import type { FailureReason, PaymentOutcome } from '@/domain/credit/payment';
import type { PaymentProcessor, ProcessorSource } from '@/functions/src/credit/paymentProcessor';
import type { FirebaseDependencies } from '@/functions/src/dependencies';
import { createProcessorError } from '@/functions/src/processors/processorClient';
import { computeSha256 } from '@/functions/src/storage/hash';

import { FAKE_CARD_ACCOUNTS_PATH } from './fakeCardProcessor';

export const FAKE_PAYMENT_DELAY_MS = MINUTE_MS;

const FAILURE_REASONS_BY_NONCE: Record<string, FailureReason> = {
  [TEST_NONCES.declined]: 'card_declined',
  [TEST_NONCES.insufficientFunds]: 'insufficient_funds',
};

interface FakePayment {
  processorRef: string;
  failureReason: FailureReason | null;
  pendingUntilMs: number;
}

/** Keeps its state in Firestore, and debits the accounts of the fake card processor. */
export function createFakePaymentProcessor({
  firestore,
  clock,
}: FirebaseDependencies): PaymentProcessor {
  const getPaymentReference = (idempotencyKey: string): DocumentReference<FakePayment> =>
    firestore.collection('fakePayments').doc(idempotencyKey) as DocumentReference<FakePayment>;

  function toOutcome({ processorRef, failureReason, pendingUntilMs }: FakePayment): PaymentOutcome {
    if (failureReason) return { state: 'failed', processorRef, failureReason };
    const state = clock.getTimeMs() < pendingUntilMs ? 'pending' : 'succeeded';
    return { state, processorRef, failureReason };
  }

  /** Resolves to null if the source was charged. */
  async function chargeSource(
    transaction: Transaction,
    source: ProcessorSource,
    amountCents: number,
    processorRef: string,
  ): Promise<FailureReason | null> {
    if (source.type === 'bank_card') return FAILURE_REASONS_BY_NONCE[source.nonce] ?? null;

    const account = firestore.collection(FAKE_CARD_ACCOUNTS_PATH).doc(source.accountId);
    const snapshot = await transaction.get(account);
    if (snapshot.get('isLocked')) return 'card_declined';
    if (snapshot.get('availableCents') < amountCents) return 'insufficient_funds';
    const debit = FieldValue.increment(-amountCents);
    transaction.update(account, { availableCents: debit, ledgerCents: debit });
    transaction.create(account.collection('transactions').doc(processorRef), {
      id: processorRef,
      accountId: source.accountId,
      postedAt: getIsoDateTime(clock),
      description: 'Credit line payment',
      amountCents: -amountCents,
      type: 'purchase',
      pending: false,
      reference: null,
    } satisfies CardTransaction);
    return null;
  }

  return {
    async createPayment(_lineId, amountCents, source, idempotencyKey, expiresAt) {
      const nonce = source.type === 'bank_card' ? source.nonce : null;
      const reference = getPaymentReference(idempotencyKey);
      const payment = await firestore.runTransaction(async (transaction) => {
        const storedPayment = (await transaction.get(reference)).data();
        if (storedPayment) return storedPayment;

        const nowMs = clock.getTimeMs();
        const processorRef = `PM${computeSha256(idempotencyKey).slice(0, 8).toUpperCase()}`;
        const newPayment: FakePayment = {
          processorRef,
          failureReason:
            nowMs > Date.parse(expiresAt)
              ? 'request_expired'
              : await chargeSource(transaction, source, amountCents, processorRef),
          pendingUntilMs: nonce === TEST_NONCES.delayed ? nowMs + FAKE_PAYMENT_DELAY_MS : 0,
        };
        transaction.create(reference, newPayment);
        return newPayment;
      });
      if (nonce === TEST_NONCES.lostResponse) throw createProcessorError('TimeoutError');
      return toOutcome(payment);
    },

    async getPayment(idempotencyKey) {
      const payment = (await getPaymentReference(idempotencyKey).get()).data();
      return payment ? toOutcome(payment) : null;
    },
  };
}
