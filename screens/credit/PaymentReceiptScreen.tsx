import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APPEARANCE_BY_PAYMENT_STATE } from '@/components/credit/paymentAppearance';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDependencies } from '@/contexts/DependenciesContext';
import { findPayment, isPendingPayment } from '@/domain/credit/payment';
import { useCredit } from '@/hooks/credit/useCredit';
import { usePaymentText } from '@/hooks/credit/usePaymentText';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import type { MainScreenProps } from '@/navigation/types';
import { formatMoney } from '@/utils/formatMoney';

export function PaymentReceiptScreen({
  navigation,
  route: { params },
}: MainScreenProps<'PaymentReceipt'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDependencies().device;
  const { explainState, formatReceipt, getReceiptRows } = usePaymentText();
  const isOnline = useIsOnline();
  const { line } = useCredit();
  const payment = findPayment(line?.payments ?? [], params.payment.id) ?? params.payment;
  const share = useAction(() => sharing.shareText(formatReceipt(payment)), useShowErrorToast());
  return (
    <Screen
      title={t(payment.state === 'succeeded' ? 'credit.receipt.title' : 'credit.receipt.payment')}
      footer={
        <>
          {payment.state === 'succeeded' && (
            <Button
              variant="secondary"
              icon="share"
              label={t('credit.receipt.share')}
              onPress={share.run}
            />
          )}
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <View accessible aria-live="polite">
          <DetailHeader
            {...APPEARANCE_BY_PAYMENT_STATE[payment.state]}
            title={t(`credit.states.${payment.state}.title`)}
            value={formatMoney(payment.amountCents)}
            message={explainState(payment)}
          />
        </View>
        {isPendingPayment(payment) && !isOnline && (
          <Banner tone="warning" icon="cloud-off" message={t('credit.receipt.offline')} />
        )}
        <Panel>
          {getReceiptRows(payment).map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
