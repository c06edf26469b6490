import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { CalendarDate } from '@/domain/calendarDate';
import { getRefundHoldEndDate, isCreditDueDuringHold } from '@/domain/returns/refundHold';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useCredit } from '@/hooks/credit/useCredit';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';

function CreditDueWarning({ holdEndDate }: { holdEndDate: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { line } = useCredit();
  if (!line || !isCreditDueDuringHold(line, holdEndDate)) return null;

  return (
    <Banner
      tone="warning"
      title={t('returns.hold.creditDue.title')}
      message={t('returns.hold.creditDue.message', {
        amount: formatMoney(line.minDueCents),
        date: formatDate(line.dueDate),
      })}
      actions={[
        {
          label: t('returns.hold.creditDue.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Credit' }, { pop: true }),
        },
      ]}
    />
  );
}

/** Renders nothing unless the mid-February hold applies to the refund today. */
export function RefundHoldPanel({ taxReturn }: { taxReturn: TaxReturn }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const holdEndDate = getRefundHoldEndDate(taxReturn, useToday());
  if (holdEndDate === null) return null;

  return (
    <Panel>
      <SectionTitle title={t('returns.hold.title')} />
      <AppText color="textSecondary">
        {t('returns.hold.message', { date: formatDate(holdEndDate) })}
      </AppText>
      <CreditDueWarning holdEndDate={holdEndDate} />
    </Panel>
  );
}
