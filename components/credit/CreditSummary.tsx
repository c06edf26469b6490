import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightPanel, Panel } from '@/components/ui/Panel';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { type CreditLine, findIncompletePayment, getDueStatus } from '@/domain/credit/creditLine';
import { usePaymentText } from '@/hooks/credit/usePaymentText';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';

import { APPEARANCE_BY_PAYMENT_STATE } from './paymentAppearance';

export function CreditSummary({ line }: { line: CreditLine }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { explainState } = usePaymentText();
  const date = useDateFormatter().formatDate(line.dueDate);
  const status = getDueStatus(line, useToday());
  const minimumDue = formatMoney(line.minDueCents);
  const incompletePayment = findIncompletePayment(line, clock.getTimeMs());
  return (
    <>
      <HighlightPanel>
        <AppText color="onHeader">{t('credit.balance')}</AppText>
        <AppText variant="balance" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(line.balanceCents)}
        </AppText>
        <AppText variant="secondary" color="onHeader">
          {t(`credit.dueStatus.${status}`, { date })}
        </AppText>
      </HighlightPanel>
      {incompletePayment && (
        <Banner
          {...APPEARANCE_BY_PAYMENT_STATE[incompletePayment.state]}
          title={`${t(`credit.states.${incompletePayment.state}.title`)}: ${formatMoney(incompletePayment.amountCents)}`}
          message={explainState(incompletePayment)}
        />
      )}
      {/* While a pending payment covers the minimum, a request to pay invites a double payment. */}
      {status === 'overdue' && line.pendingCents < line.minDueCents && (
        <Banner
          tone="error"
          title={t('credit.overdue.title')}
          message={t('credit.overdue.message', { amount: minimumDue })}
        />
      )}
      <Panel>
        <DetailRow label={t('credit.minimumDue')} value={minimumDue} />
        {status !== 'paidOff' && <DetailRow label={t('credit.dueDate')} value={date} />}
        <DetailRow label={t('credit.apr')} value={`${(line.aprBasisPoints / 100).toFixed(2)}%`} />
      </Panel>
    </>
  );
}
