import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { buildTimeline, type TimelineStep } from '@/domain/returns/timeline';

function StepMarker({ step }: { step: TimelineStep }): ReactElement {
  if (step.at === null) return <Icon name="radio-button-unchecked" color="inputBorder" />;
  if (step.status === 'rejected') return <Icon name="cancel" color="error" />;
  return <Icon name="check-circle" color="success" />;
}

interface StepRowProps {
  step: TimelineStep;
  stepNumber: number;
  stepCount: number;
}

function StepRow({ step, stepNumber, stepCount }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const hasNextStep = stepNumber < stepCount;
  const status = t(`returns.statuses.${step.status}`);
  const date = step.at
    ? formatDate(toCalendarDate(new Date(step.at)))
    : t('returns.timeline.notReached');
  return (
    <View
      accessible
      aria-label={t('returns.timeline.step', { stepNumber, stepCount, status, date })}
      style={styles.step}
    >
      <View style={styles.markerColumn}>
        <StepMarker step={step} />
        {hasNextStep && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, hasNextStep && styles.spacedText]}>
        <AppText
          variant={step.at ? 'bodyStrong' : 'body'}
          color={step.at ? 'textPrimary' : 'textSecondary'}
        >
          {status}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {date}
        </AppText>
      </View>
    </View>
  );
}

export function StatusTimeline({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const steps = buildTimeline(taxReturn);
  return (
    <Panel>
      <SectionTitle title={t('returns.timeline.title')} />
      <View>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} stepNumber={index + 1} stepCount={steps.length} />
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: SPACING.md },
    markerColumn: { alignItems: 'center' },
    connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.skeleton },
    text: { flex: 1 },
    spacedText: { paddingBottom: SPACING.lg },
  }),
);
