import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { getFederalDeadlines } from '@/domain/federalDeadlines';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';

const IRS_PAYMENTS_URL = 'https://www.irs.gov/payments';

export function TaxOwedPanel({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { linking } = useDependencies().device;
  const showErrorToast = useShowErrorToast();
  const deadline = getFederalDeadlines(taxReturn.taxYear).filing;
  const isPastDeadline = useToday() > deadline;
  return (
    <Panel>
      <SectionTitle title={t('returns.owed.title')} />
      <DetailRow label={t('returns.owed.amount')} value={formatMoney(taxReturn.owedCents)} />
      <DetailRow label={t('returns.owed.deadline')} value={formatDate(deadline)} />
      <AppText variant="secondary" color="textSecondary">
        {t(isPastDeadline ? 'returns.owed.afterDeadline' : 'returns.owed.beforeDeadline')}
      </AppText>
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t('returns.owed.action')}
        onPress={() => linking.openUrl(IRS_PAYMENTS_URL).catch(showErrorToast)}
      />
    </Panel>
  );
}
