import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { DonutChart } from '@/components/ui/DonutChart';
import { CHART_COLORS_BY_SCHEME } from '@/constants/chartColors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { sumAmountCents } from '@/domain/collections';
import type { ItemCategory } from '@/domain/items/categories';
import type { Subtotal } from '@/domain/items/yearSummary';
import { formatMoney } from '@/utils/formatMoney';

/** The legend is in the order of the slices and gives each share, so colour is not the only cue. */
export function CategoryChart({
  subtotals,
}: {
  subtotals: Subtotal<ItemCategory>[];
}): ReactElement {
  const { t } = useTranslation();
  const chartColors = CHART_COLORS_BY_SCHEME[useTheme().colorScheme];
  const totalCents = sumAmountCents(subtotals);
  const amount = formatMoney(totalCents);
  const slices = subtotals.map(({ key, amountCents }, index) => ({
    key,
    value: amountCents,
    color: chartColors[index],
  }));
  return (
    <>
      {totalCents > 0 && (
        <DonutChart label={t('summary.chartLabel', { amount })} slices={slices}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {t('summary.chartCaption')}
          </AppText>
        </DonutChart>
      )}
      {slices.map(({ key, value, color }) => {
        const percent = value === 0 ? 0 : Math.round((100 * value) / totalCents);
        return (
          <View key={key} style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <View style={styles.legendText}>
              <DetailRow
                label={`${t(`capture.categories.${key}`)} · ${percent}%`}
                value={formatMoney(value)}
              />
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.full },
  legendText: { flex: 1 },
});
