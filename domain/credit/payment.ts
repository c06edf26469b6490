import { amountCentsSchema } from '@/domain/money';
import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';

const MIN_PAYMENT_CENTS = 1_00;

/** `request_expired` means that the processor never accepted the request, and no longer can. */
export const failureReasonSchema = z.enum([
  'card_declined',
  'card_expired',
  'incorrect_details',
  'insufficient_funds',
  'request_expired',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const last4Schema = z.string().check(z.regex(/^\d{4}$/));

/** The app generates a payment's id, which is also its idempotency key. */
export const paymentIdSchema = z.uuid().check(z.toLowerCase());

export const paymentDetailsSchema = z.object({
  id: paymentIdSchema,
  lineId: idSchema,
  amountCents: amountCentsSchema,
  source: z.enum(['card', 'bank_card']),
  last4: last4Schema,
});
export type PaymentDetails = z.infer<typeof paymentDetailsSchema>;
export type PaymentSourceType = PaymentDetails['source'];

export const creditPaymentSchema = z.extend(paymentDetailsSchema, {
  state: z.enum(['pending', 'succeeded', 'failed']),
  processorRef: z.nullable(z.string()),
  failureReason: z.nullable(failureReasonSchema),
  createdAt: z.iso.datetime(),
});
export type CreditPayment = z.infer<typeof creditPaymentSchema>;
export type PaymentOutcome = Pick<CreditPayment, 'state' | 'processorRef' | 'failureReason'>;

export const EXPIRED_OUTCOME: PaymentOutcome = {
  state: 'failed',
  processorRef: null,
  failureReason: 'request_expired',
};

export const paymentRequestSchema = z.object({
  idempotencyKey: paymentIdSchema,
  lineId: idSchema,
  amountCents: amountCentsSchema,
  source: z.discriminatedUnion('type', [
    z.object({ type: z.literal('card') }),
    z.object({
      type: z.literal('bank_card'),
      nonce: z.string().check(z.minLength(1), z.maxLength(500)),
      last4: last4Schema,
    }),
  ]),
  /** The `payableCents` that the user reviewed. The request is refused if it has changed. */
  expectedPayableCents: z.optional(amountCentsSchema),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

export interface PaymentLimits {
  payableCents: number;
  /** The prepaid card's available balance. Undefined for a bank card. */
  availableCents?: number;
  isCardLocked?: boolean;
}

/** Returns $1, or the whole of a smaller balance. */
export function getSmallestPaymentCents(payableCents: number): number {
  return payableCents > 0 ? Math.min(MIN_PAYMENT_CENTS, payableCents) : MIN_PAYMENT_CENTS;
}

export function validatePaymentAmount(
  amountCents: number,
  { payableCents, availableCents = Infinity }: PaymentLimits,
): string | undefined {
  if (amountCents > payableCents) return 'payment_exceeds_balance';
  if (amountCents < getSmallestPaymentCents(payableCents)) return 'payment_below_minimum';
  return amountCents > availableCents ? 'payment_exceeds_available' : undefined;
}

export function createPendingPayment(details: PaymentDetails, createdAt: string): CreditPayment {
  return { ...details, state: 'pending', processorRef: null, failureReason: null, createdAt };
}

export function isPendingPayment(payment: CreditPayment): boolean {
  return payment.state === 'pending';
}

export function findPayment(
  payments: readonly CreditPayment[],
  paymentId: string,
): CreditPayment | undefined {
  return payments.find(({ id }) => id === paymentId);
}

export function getPaymentAgeMs(payment: CreditPayment, nowMs: number): number {
  return nowMs - Date.parse(payment.createdAt);
}
