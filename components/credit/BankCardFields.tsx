import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { formatCardNumberInput, formatExpiryInput } from '@/domain/credit/bankCard';
import type { PaymentValues } from '@/domain/credit/paymentForm';
import type { Form } from '@/hooks/useForm';

const MIN_COLUMN_WIDTH = 136;
const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  returnKeyType: 'done',
  autoCorrect: false,
} as const;

export function BankCardFields({ form }: { form: Form<PaymentValues> }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <>
      <TextField
        {...NUMBER_INPUT_PROPS}
        {...form.getTextFieldProps('cardNumber')}
        onChangeText={(text) => form.setValue('cardNumber', formatCardNumberInput(text))}
        label={t('credit.bankCard.number')}
        hint={t('credit.bankCard.privacy')}
        icon="credit-card"
        autoComplete="cc-number"
      />
      <View style={styles.row}>
        <View style={columnStyle}>
          <TextField
            {...NUMBER_INPUT_PROPS}
            {...form.getTextFieldProps('expiry')}
            onChangeText={(text) => form.setValue('expiry', formatExpiryInput(text))}
            label={t('credit.bankCard.expiry')}
            placeholder={t('credit.bankCard.expiryFormat')}
            autoComplete="cc-exp"
          />
        </View>
        <View style={columnStyle}>
          <TextField
            {...NUMBER_INPUT_PROPS}
            {...form.getTextFieldProps('securityCode')}
            label={t('credit.bankCard.securityCode')}
            placeholder="CVV"
            autoComplete="cc-csc"
          />
        </View>
      </View>
      <TextField
        {...NUMBER_INPUT_PROPS}
        {...form.getTextFieldProps('zip')}
        label={t('credit.bankCard.zip')}
        autoComplete="postal-code"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
