import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { calculateDonationEffect, sumDonationCents } from '@/domain/estimates/donationEffect';
import type { YearSummary } from '@/domain/items/yearSummary';
import { findTaxParameters } from '@/domain/tax';
import { useSavedEstimates } from '@/hooks/estimates/useSavedEstimates';
import { useTaxParameters } from '@/hooks/estimates/useTaxParameters';
import { formatMoney } from '@/utils/formatMoney';

import { DonationEffectDetails } from './DonationEffectDetails';

interface MoneyDonationEffectProps {
  taxYear: number;
  capturedCents: number;
}

function MoneyDonationEffect({ taxYear, capturedCents }: MoneyDonationEffectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSavedEstimates();
  const parameters = findTaxParameters(useTaxParameters(), taxYear);
  if (!parameters) return <AppText>{t('estimates.donations.unsupported', { taxYear })}</AppText>;
  if (!query.data) return <QueryFallback query={query} />;

  const latestEstimate = query.data.find((estimate) => estimate.taxYear === taxYear);
  if (latestEstimate) {
    const effect = calculateDonationEffect(latestEstimate, parameters, capturedCents);
    return <DonationEffectDetails estimate={latestEstimate} effect={effect} />;
  }
  return (
    <>
      <AppText>
        {t('estimates.donations.noEstimate', { taxYear, amount: formatMoney(capturedCents) })}
      </AppText>
      <Button
        variant="secondary"
        label={t('estimates.list.empty.action')}
        onPress={() => navigation.navigate('Estimator', { taxYear })}
      />
    </>
  );
}

/** Shows what the year's donations change in its latest saved estimate, if it has donations. */
export function DonationEffectPanel({ summary }: { summary: YearSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { items, taxYear } = summary;
  const moneyCents = sumDonationCents(items, taxYear, 'money');
  const goodsCents = sumDonationCents(items, taxYear, 'goods');
  if (moneyCents === 0 && goodsCents === 0) return null;
  return (
    <Panel>
      <SectionTitle title={t('estimates.donations.title')} />
      {moneyCents > 0 && <MoneyDonationEffect taxYear={taxYear} capturedCents={moneyCents} />}
      {goodsCents > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('estimates.donations.goods', { amount: formatMoney(goodsCents) })}
        </AppText>
      )}
    </Panel>
  );
}
