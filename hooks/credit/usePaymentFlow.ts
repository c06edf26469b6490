import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { CardAccount } from '@/domain/card';
import { getIsoDateTime } from '@/domain/clock';
import { toBankCard } from '@/domain/credit/bankCard';
import { type CreditLine, findRecentPayment, getPayableCents } from '@/domain/credit/creditLine';
import {
  createPendingPayment,
  type CreditPayment,
  type PaymentDetails,
  type PaymentLimits,
  type PaymentRequest,
} from '@/domain/credit/payment';
import {
  createPaymentValues,
  type PaymentValues,
  validatePaymentValues,
} from '@/domain/credit/paymentForm';
import { parseAmountCents } from '@/domain/money';
import { type Action, useAction } from '@/hooks/useAction';
import { type ExitConfirmation, useExitConfirmation } from '@/hooks/useExitConfirmation';
import { type Form, useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { AppError } from '@/services/appError';

import { submitPayment } from './creditQueries';
import { useCreditServices } from './useCreditServices';

/** A snapshot of what the user confirms. Each review has one idempotency key, `details.id`. */
export interface PaymentReview {
  details: PaymentDetails;
  source: PaymentRequest['source'];
  limits: PaymentLimits;
  recentPayment: CreditPayment | undefined;
}

type PaymentStep =
  | { name: 'form'; failure?: { error: unknown; values: PaymentValues } }
  | { name: 'review' | 'submitted'; review: PaymentReview };

interface PaymentFlow {
  /** Submitting it opens the review. */
  form: Form<PaymentValues>;
  step: PaymentStep;
  amountErrorCode: string | undefined;
  confirmation: Action<[PaymentReview]>;
  /** Why the latest payment was not made. Null once the user edits the form. */
  paymentError: unknown;
  exitConfirmation: ExitConfirmation;
  closeReview(): void;
}

/** Calls `onSubmitted` with a succeeded or pending payment. A failure returns to the form. */
export function usePaymentFlow(
  line: CreditLine,
  account: CardAccount | null,
  onSubmitted: (payment: CreditPayment) => void,
): PaymentFlow {
  const { cardTokenizer, clock, device } = useDependencies();
  const services = useCreditServices();
  const today = useToday();
  const [step, setStep] = useState<PaymentStep>({ name: 'form' });
  // The payment itself lowers the live limits, which must not flag the form behind the review.
  const limits =
    step.name === 'form'
      ? {
          payableCents: getPayableCents(line),
          availableCents: account?.availableCents ?? 0,
          isCardLocked: account?.isLocked,
        }
      : step.review.limits;

  async function prepareSource(
    values: PaymentValues,
  ): Promise<{ source: PaymentRequest['source']; last4: string }> {
    if (values.source === 'card') return { source: { type: 'card' }, last4: account!.last4 };
    const card = toBankCard(values);
    const last4 = card.number.slice(-4);
    const nonce = await cardTokenizer.tokenizeCard(card);
    return { source: { type: 'bank_card', nonce, last4 }, last4 };
  }

  async function openReview(values: PaymentValues): Promise<void> {
    setStep({ name: 'form' });
    const { source, last4 } = await prepareSource(values);
    const details = {
      id: device.generateUuid(),
      lineId: line.id,
      amountCents: parseAmountCents(values.amount)!,
      source: source.type,
      last4,
    };
    const recentPayment = findRecentPayment(line, clock.getTimeMs());
    setStep({ name: 'review', review: { details, source, limits, recentPayment } });
  }

  const form = useForm({
    initialValues: createPaymentValues(account && !account.isLocked ? 'card' : 'bank_card'),
    validate: (values) => validatePaymentValues(values, limits, today),
    onSubmit: openReview,
  });
  const exitConfirmation = useExitConfirmation(form.isDirty);

  async function confirmPayment(review: PaymentReview): Promise<void> {
    if (!device.network.isOnline()) throw new AppError('payment_offline', 'The device is offline');
    const { details, source } = review;
    const request = {
      idempotencyKey: details.id,
      lineId: details.lineId,
      amountCents: details.amountCents,
      source,
      expectedPayableCents: review.limits.payableCents,
    };
    const pendingPayment = createPendingPayment(details, getIsoDateTime(clock));
    const payment = await submitPayment(services, request, pendingPayment);
    if (payment.state === 'failed') {
      throw new AppError(`payment_${payment.failureReason}`, `paymentId (${payment.id}) failed`);
    }
    if (payment.state === 'succeeded') device.haptics.notifySuccess();
    setStep({ name: 'submitted', review });
    exitConfirmation.allowExit();
    onSubmitted(payment);
  }

  const confirmation = useAction(confirmPayment, (error) =>
    setStep({ name: 'form', failure: { error, values: form.values } }),
  );
  const failure = step.name === 'form' ? step.failure : undefined;

  return {
    form,
    step,
    amountErrorCode: validatePaymentValues(form.values, limits, today).amount,
    confirmation,
    paymentError: failure?.values === form.values ? failure.error : null,
    exitConfirmation,
    closeReview() {
      if (!confirmation.isRunning) setStep({ name: 'form' });
    },
  };
}
