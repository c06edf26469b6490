import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/contexts/LanguageContext';
import type { CreditPayment, PaymentDetails } from '@/domain/credit/payment';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';
import { formatMoney } from '@/utils/formatMoney';

interface ReceiptRow {
  label: string;
  value: string;
}

interface PaymentText {
  /** Returns "Bank card •••• 4242". */
  formatSource(payment: PaymentDetails): string;
  /** Returns what the payment's state means for the user, or the reason for its failure. */
  explainState(payment: CreditPayment): string;
  getReceiptRows(payment: CreditPayment): ReceiptRow[];
  formatReceipt(payment: CreditPayment): string;
}

export function usePaymentText(): PaymentText {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { translateErrorCode } = useErrorTranslation();

  function formatSource({ source, last4 }: PaymentDetails): string {
    return `${t(`credit.sources.${source}`)} ••••\u00A0${last4}`;
  }

  function getReceiptRows(payment: CreditPayment): ReceiptRow[] {
    const { createdAt, state, processorRef } = payment;
    return [
      { label: t('credit.receipt.date'), value: formatDateTime(createdAt) },
      { label: t('credit.receipt.from'), value: formatSource(payment) },
      { label: t('credit.receipt.to'), value: t('credit.lineName') },
      { label: t('credit.receipt.status'), value: t(`credit.states.${state}.label`) },
      ...(processorRef ? [{ label: t('credit.receipt.reference'), value: processorRef }] : []),
    ];
  }

  return {
    formatSource,
    getReceiptRows,
    explainState: ({ state, failureReason }) =>
      state === 'failed'
        ? translateErrorCode(`payment_${failureReason}`)
        : t(`credit.states.${state}.message`),
    formatReceipt: (payment) =>
      [
        t('credit.receipt.shareTitle'),
        `${t('credit.pay.amount')}: ${formatMoney(payment.amountCents)}`,
        ...getReceiptRows(payment).map(({ label, value }) => `${label}: ${value}`),
      ].join('\n'),
  };
}
