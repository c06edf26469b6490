import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { sumDonationCents } from '@/domain/estimates/donationEffect';
import { parseAmountCents } from '@/domain/money';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';
import { formatAmountInput, formatMoney } from '@/utils/formatMoney';

import { EstimateAmountField } from './EstimateFields';

interface DonationsFieldProps {
  form: EstimateForm;
  isSectionExpanded: boolean;
}

/** If the tax year has captured money donations, offers them, also in a collapsed section. */
export function DonationsField({
  form,
  isSectionExpanded,
}: DonationsFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { items = [] } = useCapturedItems();
  const { taxYear, cashDonations } = form.values;
  const capturedCents = sumDonationCents(items, taxYear, 'money');
  if (!isSectionExpanded && capturedCents === 0) return null;

  const amount = formatMoney(capturedCents);
  return (
    <>
      <EstimateAmountField form={form} name="cashDonations" />
      {capturedCents > (parseAmountCents(cashDonations) ?? 0) && (
        <Banner
          tone="primary"
          icon="volunteer-activism"
          message={t('estimates.donations.offer', { amount, taxYear })}
          actions={[
            {
              label: t('estimates.donations.accept', { amount }),
              onPress: () => form.setValue('cashDonations', formatAmountInput(capturedCents)),
            },
          ]}
        />
      )}
    </>
  );
}
