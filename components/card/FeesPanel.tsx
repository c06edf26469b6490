import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider, Panel } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { FeeSummary } from '@/domain/cardFees';
import { formatMoney } from '@/utils/formatMoney';

function FeeRows({ summary }: { summary: FeeSummary }): ReactElement {
  const { t } = useTranslation();
  if (summary.groups.length === 0) {
    return <AppText color="textSecondary">{t('card.fees.none')}</AppText>;
  }
  return (
    <>
      {summary.groups.map(({ description, totalCents }) => (
        <DetailRow key={description} label={description} value={formatMoney(totalCents)} />
      ))}
      <Divider />
      <DetailRow label={t('card.fees.total')} value={formatMoney(summary.totalCents)} />
    </>
  );
}

export function FeesPanel({
  year,
  query,
}: {
  year: number;
  query: UseQueryResult<FeeSummary>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel>
      <SectionTitle title={t('card.fees.title', { year })} />
      {query.data ? <FeeRows summary={query.data} /> : <QueryFallback query={query} />}
      <Button
        variant="secondary"
        icon="local-atm"
        label={t('card.fees.findAtms')}
        onPress={() => navigation.navigate('Locations', { isFeeFreeOnly: true })}
      />
    </Panel>
  );
}
