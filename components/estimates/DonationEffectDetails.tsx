import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { DonationEffect } from '@/domain/estimates/donationEffect';
import type { SavedEstimate } from '@/domain/estimates/estimate';
import { formatMoney } from '@/utils/formatMoney';

import { formatResult } from './outcomeAppearance';

function formatHeadline(t: TFunction, effect: DonationEffect): string {
  const amount = formatMoney(effect.donationCents);
  const change = formatMoney(effect.changeCents);
  if (effect.noEffectReason) return t('estimates.donations.noChange', { amount });
  return effect.resultWithoutCents < 0
    ? t('estimates.donations.lowersTax', { amount, change })
    : t('estimates.donations.raisesRefund', { amount, change });
}

interface DonationEffectDetailsProps {
  estimate: SavedEstimate;
  effect: DonationEffect;
}

export function DonationEffectDetails({
  estimate,
  effect,
}: DonationEffectDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const { taxYear, cashDonationCents, createdAt } = estimate;
  const reason =
    effect.noEffectReason ?? (effect.exceedsNonItemizerLimit ? 'nonItemizerLimit' : null);

  function openEstimator(): void {
    navigation.navigate('Estimator', {
      estimate,
      cashDonationCents: cashDonationCents + effect.donationCents,
    });
  }

  return (
    <>
      <AppText variant="bodyStrong" color={effect.noEffectReason ? 'textPrimary' : 'success'}>
        {formatHeadline(t, effect)}
      </AppText>
      {reason && (
        <AppText variant="secondary">
          {t(`estimates.donations.reasons.${reason}`, {
            taxYear,
            limit: formatMoney(effect.nonItemizerLimitCents),
          })}
        </AppText>
      )}
      {cashDonationCents > 0 && (
        <AppText variant="secondary">
          {t(`estimates.donations.${effect.isIncluded ? 'included' : 'partlyIncluded'}`, {
            amount: formatMoney(cashDonationCents),
          })}
        </AppText>
      )}
      {!effect.noEffectReason && (
        <>
          <DetailRow
            label={t('estimates.donations.without')}
            value={formatResult(t, effect.resultWithoutCents)}
          />
          <DetailRow
            label={t('estimates.donations.with')}
            value={formatResult(t, effect.resultWithCents)}
          />
        </>
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('estimates.donations.source', { time: formatDateTime(createdAt) })}
      </AppText>
      {!effect.noEffectReason && !effect.isIncluded && (
        <Button variant="secondary" label={t('estimates.donations.add')} onPress={openEstimator} />
      )}
    </>
  );
}
