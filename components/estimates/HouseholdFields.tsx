import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { SelectField } from '@/components/ui/SelectField';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import { getDependentCount, parseDependentGroups } from '@/domain/estimates/estimateForm';
import { FILING_STATUSES } from '@/domain/tax/taxInput';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';

import { EstimateIntegerField } from './EstimateFields';

export function HouseholdFields({ form }: { form: EstimateForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { values, supportedTaxYears } = form;
  const taxYears = supportedTaxYears.includes(values.taxYear)
    ? supportedTaxYears
    : [values.taxYear, ...supportedTaxYears];
  const hasDependents = getDependentCount(values) > 0 && !form.getCurrentError('dependents');

  return (
    <Panel>
      <SelectField
        label={t('estimates.labels.taxYear')}
        options={taxYears.map((value) => ({ value, label: String(value) }))}
        value={values.taxYear}
        error={form.getCurrentError('taxYear')}
        onChange={(value) => form.setValue('taxYear', value)}
      />
      <SelectField
        label={t('estimates.labels.filingStatus')}
        hint={values.filingStatus === 'hoh' ? t('estimates.hints.headOfHousehold') : undefined}
        options={FILING_STATUSES.map((value) => ({
          value,
          label: t(`estimates.filingStatuses.${value}`),
        }))}
        value={values.filingStatus}
        onChange={(value) => form.setValue('filingStatus', value)}
      />
      <EstimateIntegerField form={form} name="dependents" placeholder="0" />
      {hasDependents && (
        <View style={styles.dependentGroups}>
          <EstimateIntegerField
            form={form}
            name="childrenUnder17"
            placeholder={String(parseDependentGroups(values).childrenUnder17Count)}
          />
          <EstimateIntegerField form={form} name="olderChildren" placeholder="0" />
          <EstimateIntegerField form={form} name="otherDependents" placeholder="0" />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    dependentGroups: {
      gap: SPACING.lg,
      paddingLeft: SPACING.md,
      borderLeftWidth: 2,
      borderLeftColor: colors.skeleton,
    },
  }),
);
