import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { useDateFormatter } from '@/contexts/LanguageContext';
import {
  type CreditPaymentDue,
  getRefundHoldEndDate,
  isCreditDueDuringHold,
} from '@/domain/returns/refundHold';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';

interface RefundHoldPanelProps {
  taxReturn: TaxReturn;
  creditLine?: CreditPaymentDue | null;
}

/** Renders nothing unless the mid-February hold applies to the refund today. */
export function RefundHoldPanel({
  taxReturn,
  creditLine,
}: RefundHoldPanelProps): ReactElement | null {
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
      {creditLine && isCreditDueDuringHold(creditLine, holdEndDate) && (
        <Banner
          tone="warning"
          title={t('returns.hold.creditDue.title')}
          message={t('returns.hold.creditDue.message', {
            amount: formatMoney(creditLine.minDueCents),
            date: formatDate(creditLine.dueDate),
          })}
        />
      )}
    </Panel>
  );
}
