import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DEDUCTION_METHODS } from '@/domain/tax/refundBreakdown';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';

import { EstimateAmountField } from './EstimateFields';

export function IncomeFields({ form }: { form: EstimateForm }): ReactElement {
  const { t } = useTranslation();
  const { deductionMethod } = form.values;
  return (
    <Panel>
      <EstimateAmountField form={form} name="wages" />
      <EstimateAmountField form={form} name="withheld" />
      <EstimateAmountField form={form} name="otherIncome" />
      <Field
        label={t('estimates.labels.deductionMethod')}
        hint={t('estimates.hints.deductionMethod')}
      >
        <SegmentedControl
          label={t('estimates.labels.deductionMethod')}
          options={DEDUCTION_METHODS.map((value) => ({
            value,
            label: t(`estimates.deductionMethods.${value}`),
          }))}
          value={deductionMethod}
          onChange={(value) => form.setValue('deductionMethod', value)}
        />
      </Field>
      {deductionMethod === 'itemized' && <EstimateAmountField form={form} name="itemized" />}
    </Panel>
  );
}
