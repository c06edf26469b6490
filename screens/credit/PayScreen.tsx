import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountShortcuts } from '@/components/credit/AmountShortcuts';
import { NoCreditLine } from '@/components/credit/NoCreditLine';
import { OfflinePaymentBanner } from '@/components/credit/OfflinePaymentBanner';
import { ReviewDialog } from '@/components/credit/ReviewDialog';
import { SourceFields } from '@/components/credit/SourceFields';
import { AmountField } from '@/components/ui/AmountField';
import { ErrorBanner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { type CreditLine, getPayableCents } from '@/domain/credit/creditLine';
import type { CreditPayment } from '@/domain/credit/payment';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useCredit } from '@/hooks/credit/useCredit';
import { usePaymentFlow } from '@/hooks/credit/usePaymentFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MainScreenProps } from '@/navigation/types';
import { formatMoney } from '@/utils/formatMoney';

interface PayFormProps {
  line: CreditLine;
  onSubmitted(payment: CreditPayment): void;
}

function PayForm({ line, onSubmitted }: PayFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: account } = useCardAccount();
  const { form, step, amountErrorCode, confirmation, paymentError, exitConfirmation, closeReview } =
    usePaymentFlow(line, account ?? null, onSubmitted);

  /** More digits cannot correct an amount above a limit, so these errors show while typing. */
  function getLimitError(): string | undefined {
    if (amountErrorCode === 'payment_exceeds_balance') {
      return t('credit.pay.limit', { amount: formatMoney(getPayableCents(line)) });
    }
    return amountErrorCode === 'payment_exceeds_available'
      ? t('credit.errors.payment_exceeds_available')
      : undefined;
  }

  const limitError = getLimitError();
  return (
    <Screen
      title={t('credit.pay.title')}
      footer={
        <>
          <ErrorBanner error={paymentError} />
          <SubmitFooter
            form={form}
            label={t('credit.pay.review')}
            isDisabled={!isOnline || limitError !== undefined || step.name !== 'form'}
          />
        </>
      }
    >
      <ScrollContent>
        {step.name === 'form' && <OfflinePaymentBanner />}
        <Panel>
          <AmountField
            {...form.getTextFieldProps('amount')}
            label={t('credit.pay.amount')}
            error={limitError ?? form.getError('amount')}
            hint={
              line.pendingCents > 0
                ? t('credit.pay.pendingHint', { amount: formatMoney(line.pendingCents) })
                : undefined
            }
          />
          <AmountShortcuts form={form} line={line} />
        </Panel>
        <Panel>
          <SourceFields form={form} account={account} />
        </Panel>
      </ScrollContent>
      {step.name === 'review' && (
        <ReviewDialog review={step.review} confirmation={confirmation} onDismiss={closeReview} />
      )}
      <DiscardDialog exitConfirmation={exitConfirmation} />
    </Screen>
  );
}

export function PayScreen({ navigation }: MainScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const { query, line } = useCredit();
  return line ? (
    <PayForm
      line={line}
      onSubmitted={(payment) => navigation.replace('PaymentReceipt', { payment })}
    />
  ) : (
    <Screen title={t('credit.pay.title')}>
      <ScrollContent>
        <NoCreditLine query={query} />
      </ScrollContent>
    </Screen>
  );
}
