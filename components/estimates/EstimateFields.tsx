import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { EstimateTextFieldName } from '@/domain/estimates/estimateForm';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';

interface EstimateFieldProps extends Partial<TextFieldProps> {
  form: EstimateForm;
  name: EstimateTextFieldName;
}

function useTextFieldProps({ form, name, ...overrides }: EstimateFieldProps): TextFieldProps {
  const { t } = useTranslation();
  return {
    ...form.getTextFieldProps(name),
    error: form.getCurrentError(name),
    label: t(`estimates.labels.${name}`),
    hint: t(`estimates.hints.${name}`),
    ...overrides,
  };
}

export function EstimateAmountField(props: EstimateFieldProps): ReactElement {
  return <AmountField {...useTextFieldProps(props)} />;
}

export function EstimateIntegerField(props: EstimateFieldProps): ReactElement {
  return <TextField inputMode="numeric" returnKeyType="done" {...useTextFieldProps(props)} />;
}
