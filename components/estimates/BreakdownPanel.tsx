import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Divider, Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import { type BreakdownLine, buildBreakdownSections } from '@/domain/estimates/breakdownSections';
import type { EstimateResult } from '@/domain/estimates/estimateResult';
import { formatMoney } from '@/utils/formatMoney';

function BreakdownRow({
  name,
  amountCents,
  isTotal = false,
}: BreakdownLine & { isTotal?: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(`estimates.lines.${name}`);
  const amount = formatMoney(amountCents);
  const variant = isTotal ? 'bodyStrong' : 'secondary';
  return (
    <View accessible aria-label={`${label}, ${amount}`} style={styles.row}>
      <AppText
        variant={variant}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={variant}>{amount}</AppText>
    </View>
  );
}

export function BreakdownPanel({ result }: { result: EstimateResult }): ReactElement {
  const { t } = useTranslation();
  const {
    deductionMethod,
    standardDeductionCents,
    nonItemizerDonationCents,
    itemizedDeductionCents,
  } = result.breakdown;
  const comparison = itemizedDeductionCents === 0 ? 'standardOnly' : deductionMethod;
  return (
    <Panel>
      {buildBreakdownSections(result).map(({ lines, total }, sectionIndex) => (
        <Fragment key={total.name}>
          {sectionIndex > 0 && <Divider />}
          <View style={styles.section}>
            {lines.map((line) => (
              <BreakdownRow key={line.name} {...line} />
            ))}
            <BreakdownRow {...total} isTotal />
          </View>
        </Fragment>
      ))}
      <Banner
        tone="primary"
        message={t(`estimates.breakdown.deductionUsed.${comparison}`, {
          standard: formatMoney(standardDeductionCents + nonItemizerDonationCents),
          itemized: formatMoney(itemizedDeductionCents),
        })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  // With large text, the amount wraps below the label.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
