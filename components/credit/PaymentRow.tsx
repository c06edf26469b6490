import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { CreditPayment } from '@/domain/credit/payment';
import { usePaymentText } from '@/hooks/credit/usePaymentText';
import { formatMoney } from '@/utils/formatMoney';

import { APPEARANCE_BY_PAYMENT_STATE } from './paymentAppearance';

export function PaymentRow({ payment }: { payment: CreditPayment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { formatSource } = usePaymentText();
  const { icon, tone } = APPEARANCE_BY_PAYMENT_STATE[payment.state];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatDate(toCalendarDate(new Date(payment.createdAt)))}
      subtitle={formatSource(payment)}
      value={formatMoney(payment.amountCents)}
      valueColor={payment.state === 'failed' ? 'textTertiary' : 'textPrimary'}
      badges={[{ label: t(`credit.states.${payment.state}.label`), tone }]}
      onPress={() => navigation.navigate('PaymentReceipt', { payment })}
    />
  );
}
