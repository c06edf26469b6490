import type { ReactElement } from 'react';

import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';

import { EstimateAmountField } from './EstimateFields';

export function DonationsField({ form }: { form: EstimateForm }): ReactElement {
  return <EstimateAmountField form={form} name="cashDonations" />;
}
