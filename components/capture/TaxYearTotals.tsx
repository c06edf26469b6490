import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import { ITEM_KINDS } from '@/domain/items/item';
import type { TotalsByKind } from '@/domain/items/itemGroups';
import { formatMoney } from '@/utils/formatMoney';

import { APPEARANCE_BY_KIND } from './itemAppearance';

export interface TaxYearTotalsProps {
  taxYear: number;
  totals: TotalsByKind;
}

export function TaxYearTotals({ taxYear, totals }: TaxYearTotalsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel style={styles.totals}>
      {ITEM_KINDS.map((kind) => {
        const label = t(`capture.kindPlurals.${kind}`);
        const amount = formatMoney(totals[kind]);
        return (
          <View
            key={kind}
            accessible
            aria-label={t('capture.list.total', { label, taxYear, amount })}
            style={styles.total}
          >
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color={APPEARANCE_BY_KIND[kind].tone}>
              {amount}
            </AppText>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  total: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
