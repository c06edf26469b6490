import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { Dialog } from '@/components/ui/Dialog';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { isPendingPayment } from '@/domain/credit/payment';
import type { PaymentReview } from '@/hooks/credit/usePaymentFlow';
import { usePaymentText } from '@/hooks/credit/usePaymentText';
import type { Action } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatMoney } from '@/utils/formatMoney';

import { OfflinePaymentBanner } from './OfflinePaymentBanner';

interface ReviewDialogProps {
  review: PaymentReview;
  confirmation: Action<[PaymentReview]>;
  onDismiss(): void;
}

export function ReviewDialog({ review, confirmation, onDismiss }: ReviewDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { formatSource } = usePaymentText();
  const isOnline = useIsOnline();
  const { details, limits, recentPayment } = review;
  return (
    <Dialog
      icon="payments"
      tone="primary"
      title={t('credit.review.title', { amount: formatMoney(details.amountCents) })}
      message={t('credit.review.message')}
      onDismiss={onDismiss}
      actions={[
        {
          label: t('credit.review.confirm'),
          isLoading: confirmation.isRunning,
          isDisabled: !isOnline,
          onPress: () => confirmation.run(review),
        },
        {
          label: t('credit.review.edit'),
          variant: 'text',
          isDisabled: confirmation.isRunning,
          onPress: onDismiss,
        },
      ]}
    >
      <View style={styles.details}>
        {recentPayment && (
          <Banner
            tone="warning"
            message={t(
              isPendingPayment(recentPayment)
                ? 'credit.review.pendingWarning'
                : 'credit.review.recentWarning',
              {
                amount: formatMoney(recentPayment.amountCents),
                time: formatDateTime(recentPayment.createdAt),
              },
            )}
          />
        )}
        <DetailRow label={t('credit.receipt.from')} value={formatSource(details)} />
        <DetailRow
          label={t('credit.review.balanceAfter')}
          value={formatMoney(limits.payableCents - details.amountCents)}
        />
        {!confirmation.isRunning && <OfflinePaymentBanner />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md } });
