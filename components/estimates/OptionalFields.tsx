import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { EstimateTextFieldName } from '@/domain/estimates/estimateForm';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';

import { DonationsField } from './DonationsField';
import { EstimateAmountField, EstimateIntegerField } from './EstimateFields';
import { OvertimeFields } from './OvertimeFields';

const OPTIONAL_FIELD_NAMES: EstimateTextFieldName[] = [
  'taxpayerAge',
  'spouseAge',
  'tips',
  'overtimePay',
  'selfEmploymentIncome',
  'socialSecurityBenefits',
  'cashDonations',
];

/** Starts collapsed unless one of its fields has a value. It expands to show an invalid field. */
export function OptionalFields({ form }: { form: EstimateForm }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(() =>
    OPTIONAL_FIELD_NAMES.some((name) => form.values[name] !== ''),
  );
  const hasInvalidField = OPTIONAL_FIELD_NAMES.some((name) =>
    form.invalidFieldNames.includes(name),
  );
  if (hasInvalidField && !isExpanded) setIsExpanded(true);

  return (
    <Panel>
      <Touchable
        aria-label={t('estimates.form.optional.title')}
        accessibilityHint={t('estimates.form.optional.summary')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View style={styles.toggleText}>
          <AppText variant="bodyStrong">{t('estimates.form.optional.title')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('estimates.form.optional.summary')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="primary" />
      </Touchable>
      {isExpanded && (
        <>
          <EstimateIntegerField form={form} name="taxpayerAge" />
          {form.values.filingStatus === 'mfj' && (
            <EstimateIntegerField form={form} name="spouseAge" />
          )}
          <EstimateAmountField form={form} name="tips" />
          <OvertimeFields form={form} />
          <EstimateAmountField form={form} name="selfEmploymentIncome" />
          <EstimateAmountField form={form} name="socialSecurityBenefits" />
        </>
      )}
      <DonationsField form={form} isSectionExpanded={isExpanded} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  toggleText: { flex: 1, gap: 2 },
});
