import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { getOutcome } from '@/domain/estimates/estimateResult';
import type { RefundBreakdown } from '@/domain/tax';
import { formatMoney } from '@/utils/formatMoney';

import { TONES_BY_OUTCOME } from './outcomeAppearance';

interface ChartBarProps {
  label: string;
  amountCents: number;
  /** The amount that fills the track. */
  maximumCents: number;
  color: ColorName;
  alignment?: 'flex-start' | 'flex-end';
}

function ChartBar({
  label,
  amountCents,
  maximumCents,
  color,
  alignment = 'flex-start',
}: ChartBarProps): ReactElement {
  const { colors } = useTheme();
  const widthPercent = maximumCents === 0 ? 0 : (100 * amountCents) / maximumCents;
  return (
    <View style={styles.row}>
      <DetailRow label={label} value={formatMoney(amountCents)} />
      <View style={[styles.bar, { alignItems: alignment, backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${widthPercent}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  );
}

/** Compares payments and credits with the tax. The last bar spans their difference. */
export function ResultChart({ breakdown }: { breakdown: RefundBreakdown }): ReactElement {
  const { t } = useTranslation();
  const { totalPaymentsAndCreditsCents, totalTaxCents, resultCents } = breakdown;
  const maximumCents = Math.max(totalPaymentsAndCreditsCents, totalTaxCents);
  const outcome = getOutcome(resultCents);
  return (
    <Panel>
      <ChartBar
        label={t('estimates.lines.totalPaymentsAndCredits')}
        amountCents={totalPaymentsAndCreditsCents}
        maximumCents={maximumCents}
        color="primary"
      />
      <ChartBar
        label={t('estimates.lines.totalTax')}
        amountCents={totalTaxCents}
        maximumCents={maximumCents}
        color="inputBorder"
      />
      <ChartBar
        label={t(`estimates.outcomes.${outcome}`)}
        amountCents={Math.abs(resultCents)}
        maximumCents={maximumCents}
        color={TONES_BY_OUTCOME[outcome]}
        alignment="flex-end"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  bar: { height: 12, borderRadius: RADIUS.full },
});
