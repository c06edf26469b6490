import { type CalendarDate, calendarDateSchema } from '@/domain/calendarDate';
import { DAY_MS } from '@/domain/clock';
import { sumAmountCents } from '@/domain/collections';
import { amountCentsSchema } from '@/domain/money';
import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';

import {
  type CreditPayment,
  creditPaymentSchema,
  findPayment,
  getPaymentAgeMs,
  getSmallestPaymentCents,
  isPendingPayment,
  paymentIdSchema,
} from './payment';

const MAX_APR_BASIS_POINTS = 100_000;
const RECENT_PAYMENT_AGE_MS = DAY_MS;
const RECENT_FAILURE_AGE_MS = 7 * DAY_MS;

const termsShape = {
  balanceCents: amountCentsSchema,
  minDueCents: amountCentsSchema,
  dueDate: calendarDateSchema,
  /** 3590 is an annual percentage rate of 35.90%. */
  aprBasisPoints: z.int().check(z.gte(0), z.lte(MAX_APR_BASIS_POINTS)),
};

export const statementSchema = z
  .object({
    ...termsShape,
    lineId: idSchema,
    issuedAt: z.iso.datetime({ offset: true }),
    /** Every payment that `balanceCents` already reflects. */
    appliedPaymentIds: z.array(paymentIdSchema),
  })
  .check(
    z.refine(({ minDueCents, balanceCents }) => minDueCents <= balanceCents, {
      path: ['minDueCents'],
      error: 'exceeds balanceCents',
    }),
  );
export type Statement = z.infer<typeof statementSchema>;

const creditLineSchema = z.object({
  ...termsShape,
  id: idSchema,
  /** The pending payments that `balanceCents` does not reflect. */
  pendingCents: z.int(),
  /** Newest first. */
  payments: z.array(creditPaymentSchema),
});
export type CreditLine = z.infer<typeof creditLineSchema>;

/** `line` is null for a user who is not a cardholder, and for a cardholder with no credit line. */
export const creditSchema = z.object({
  isCardholder: z.boolean(),
  line: z.nullable(creditLineSchema),
});
export type Credit = z.infer<typeof creditSchema>;

export const paymentResultSchema = z.object({
  payment: creditPaymentSchema,
  line: creditLineSchema,
});
export type PaymentResult = z.infer<typeof paymentResultSchema>;

export type DueStatus = 'paidOff' | 'nothingDue' | 'due' | 'dueToday' | 'overdue';

/** Returns the statement's figures, less the succeeded payments that it does not list. */
export function computeCreditLine(statement: Statement, payments: CreditPayment[]): CreditLine {
  const appliedIds = new Set(statement.appliedPaymentIds);
  const unappliedPayments = payments.filter(
    ({ id, lineId }) => lineId === statement.lineId && !appliedIds.has(id),
  );
  const paidCents = sumAmountCents(unappliedPayments.filter(({ state }) => state === 'succeeded'));
  return {
    id: statement.lineId,
    balanceCents: Math.max(0, statement.balanceCents - paidCents),
    minDueCents: Math.max(0, statement.minDueCents - paidCents),
    pendingCents: sumAmountCents(unappliedPayments.filter(isPendingPayment)),
    dueDate: statement.dueDate,
    aprBasisPoints: statement.aprBasisPoints,
    payments,
  };
}

/** Adds the pending payments that the phone sent and `line` does not list yet. */
export function addUnconfirmedPayments(
  line: CreditLine,
  unconfirmedPayments: CreditPayment[],
): CreditLine {
  const unlistedPayments = unconfirmedPayments.filter(({ id }) => !findPayment(line.payments, id));
  return {
    ...line,
    pendingCents: line.pendingCents + sumAmountCents(unlistedPayments),
    payments: [...unlistedPayments, ...line.payments],
  };
}

export function getPayableCents({ balanceCents, pendingCents }: CreditLine): number {
  return Math.max(0, balanceCents - pendingCents);
}

/** Returns the smallest valid payment that covers the minimum due, or 0 if none is needed. */
export function getMinimumPaymentCents(line: CreditLine): number {
  const uncoveredCents = line.minDueCents - line.pendingCents;
  if (uncoveredCents <= 0) return 0;
  return Math.max(uncoveredCents, getSmallestPaymentCents(getPayableCents(line)));
}

export function getDueStatus(line: CreditLine, today: CalendarDate): DueStatus {
  if (line.balanceCents === 0) return 'paidOff';
  if (line.minDueCents === 0) return 'nothingDue';
  if (line.dueDate === today) return 'dueToday';
  return line.dueDate < today ? 'overdue' : 'due';
}

/** Returns a payment that a new one might repeat by mistake: pending, or made in the last day. */
export function findRecentPayment(line: CreditLine, nowMs: number): CreditPayment | undefined {
  return line.payments.find(
    (payment) =>
      isPendingPayment(payment) ||
      (payment.state === 'succeeded' && getPaymentAgeMs(payment, nowMs) < RECENT_PAYMENT_AGE_MS),
  );
}

/** Returns a pending payment, or else the latest payment if it failed in the last week. */
export function findIncompletePayment(line: CreditLine, nowMs: number): CreditPayment | undefined {
  const [latestPayment] = line.payments;
  const hasRecentFailure =
    latestPayment?.state === 'failed' &&
    getPaymentAgeMs(latestPayment, nowMs) < RECENT_FAILURE_AGE_MS;
  return line.payments.find(isPendingPayment) ?? (hasRecentFailure ? latestPayment : undefined);
}
