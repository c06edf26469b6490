import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { calculateOvertimePremium, OVERTIME_PAY_TYPES } from '@/domain/estimates/overtime';
import { parseAmountCents } from '@/domain/money';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';
import { formatMoney } from '@/utils/formatMoney';

import { EstimateAmountField } from './EstimateFields';

/** Asks for the whole overtime pay and its rate, and shows the premium derived from them. */
export function OvertimeFields({ form }: { form: EstimateForm }): ReactElement {
  const { t } = useTranslation();
  const { overtimePay, overtimePayType } = form.values;
  const payCents = parseAmountCents(overtimePay) ?? 0;
  const premiumCents = calculateOvertimePremium(payCents, overtimePayType);
  return (
    <>
      <EstimateAmountField form={form} name="overtimePay" />
      {payCents > 0 && (
        <SelectField
          label={t('estimates.labels.overtimePayType')}
          hint={t('estimates.hints.overtimePayType', { amount: formatMoney(premiumCents) })}
          options={OVERTIME_PAY_TYPES.map((value) => ({
            value,
            label: t(`estimates.overtimePayTypes.${value}`),
          }))}
          value={overtimePayType}
          onChange={(value) => form.setValue('overtimePayType', value)}
        />
      )}
    </>
  );
}
