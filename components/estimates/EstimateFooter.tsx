import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { getOutcome } from '@/domain/estimates/estimateResult';
import type { EstimateForm } from '@/hooks/estimates/useEstimateForm';
import { formatMoney } from '@/utils/formatMoney';

import { formatResult, TONES_BY_OUTCOME } from './outcomeAppearance';

interface EstimateFooterProps {
  form: EstimateForm;
  isSaved: boolean;
}

/** Names the first invalid field, which can be outside the visible part of the form. */
function MissingResult({ form }: { form: EstimateForm }): ReactElement {
  const { t } = useTranslation();
  const [invalidFieldName] = form.invalidFieldNames;
  const color = invalidFieldName ? 'error' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Icon name={invalidFieldName ? 'error-outline' : 'calculate'} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {invalidFieldName
          ? t('estimates.result.invalidField', { label: t(`estimates.labels.${invalidFieldName}`) })
          : t('estimates.result.empty')}
      </AppText>
    </View>
  );
}

/** The current result and Save, in one row, so that a small screen fits a field above them. */
export function EstimateFooter({ form, isSaved }: EstimateFooterProps): ReactElement {
  const { t } = useTranslation();
  if (!form.result) return <MissingResult form={form} />;

  const { resultCents } = form.result.breakdown;
  const outcome = getOutcome(resultCents);
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-live="polite"
        aria-label={t('estimates.result.labelled', { result: formatResult(t, resultCents) })}
        style={styles.text}
      >
        <AppText variant="caption" color="textSecondary">
          {t('estimates.result.labelled', { result: t(`estimates.outcomes.${outcome}`) })}
        </AppText>
        <AppText
          variant="title"
          color={TONES_BY_OUTCOME[outcome]}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(Math.abs(resultCents))}
        </AppText>
      </View>
      <Button
        label={t(isSaved ? 'estimates.form.saved' : 'common.save')}
        isDisabled={isSaved}
        isLoading={form.isSubmitting}
        onPress={form.submit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  button: { minWidth: 96 },
});
