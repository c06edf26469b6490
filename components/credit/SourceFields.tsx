import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import type { CardAccount } from '@/domain/card';
import type { PaymentSourceType } from '@/domain/credit/payment';
import type { PaymentValues } from '@/domain/credit/paymentForm';
import { useBalanceFormatter } from '@/hooks/card/useBalanceFormatter';
import type { Form } from '@/hooks/useForm';

import { BankCardFields } from './BankCardFields';
import { type Choice, ChoiceCards } from './ChoiceCards';

interface SourceFieldsProps {
  form: Form<PaymentValues>;
  /** Null if the user has no prepaid card, and undefined while it has not loaded. */
  account: CardAccount | null | undefined;
}

export function SourceFields({ form, account }: SourceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const choices: Choice<PaymentSourceType>[] = [
    {
      value: 'bank_card',
      label: t('credit.sources.bank_card'),
      description: t('credit.pay.bankCardDescription'),
    },
  ];
  if (account) {
    choices.unshift({
      value: 'card',
      label: `${t('credit.sources.card')} •••• ${account.last4}`,
      description: t('credit.pay.available', { amount: formatBalance(account.availableCents) }),
    });
  }
  return (
    <>
      <Field
        label={t('credit.pay.source')}
        hint={account === undefined ? t('credit.pay.cardUnavailable') : undefined}
      >
        <ChoiceCards
          label={t('credit.pay.source')}
          choices={choices}
          value={form.values.source}
          onChange={(source) => form.setValue('source', source)}
        />
      </Field>
      {form.values.source === 'bank_card' && <BankCardFields form={form} />}
    </>
  );
}
