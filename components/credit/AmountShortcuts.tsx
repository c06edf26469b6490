import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CreditLine,
  getMinimumPaymentCents,
  getPayableCents,
} from '@/domain/credit/creditLine';
import type { PaymentValues } from '@/domain/credit/paymentForm';
import { parseAmountCents } from '@/domain/money';
import type { Form } from '@/hooks/useForm';
import { formatAmountInput, formatMoney } from '@/utils/formatMoney';

import { type Choice, ChoiceCards } from './ChoiceCards';

interface AmountShortcutsProps {
  form: Form<PaymentValues>;
  line: CreditLine;
}

function createChoice(label: string, amountCents: number): Choice<number> {
  return { label, value: amountCents, description: formatMoney(amountCents) };
}

export function AmountShortcuts({ form, line }: AmountShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const minimum = createChoice(t('credit.pay.minimum'), getMinimumPaymentCents(line));
  const fullBalance = createChoice(t('credit.pay.fullBalance'), getPayableCents(line));
  const hasMinimum = minimum.value > 0 && minimum.value < fullBalance.value;
  return (
    <ChoiceCards
      label={t('credit.pay.shortcuts')}
      choices={hasMinimum ? [minimum, fullBalance] : [fullBalance]}
      value={parseAmountCents(form.values.amount)}
      onChange={(amountCents) => form.setValue('amount', formatAmountInput(amountCents))}
    />
  );
}
