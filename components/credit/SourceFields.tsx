import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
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
  const navigation = useNavigation();
  const formatBalance = useBalanceFormatter();
  const choices: Choice<PaymentSourceType>[] = [
    {
      value: 'bank_card',
      label: t('credit.sources.bank_card'),
      description: t('credit.pay.bankCardDescription'),
    },
  ];
  if (account && !account.isLocked) {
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
        error={form.getError('source')}
        hint={account === undefined ? t('credit.pay.cardUnavailable') : undefined}
      >
        <ChoiceCards
          label={t('credit.pay.source')}
          choices={choices}
          value={form.values.source}
          onChange={(source) => form.setValue('source', source)}
        />
      </Field>
      {account?.isLocked && (
        <Banner
          tone="primary"
          icon="lock"
          message={t('credit.pay.cardLocked', { last4: account.last4 })}
          actions={[
            { label: t('card.details.open'), onPress: () => navigation.navigate('CardDetails') },
          ]}
        />
      )}
      {form.values.source === 'bank_card' && <BankCardFields form={form} />}
    </>
  );
}
