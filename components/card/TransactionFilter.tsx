import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionHeader';
import { Select } from '@/components/ui/SelectField';
import { SPACING } from '@/constants/layout';
import { TRANSACTION_TYPES, type TransactionType } from '@/domain/card';

const FILTER_VALUES = ['all', ...TRANSACTION_TYPES] as const;

interface TransactionFilterProps {
  /** Undefined for every type. */
  type: TransactionType | undefined;
  onChange(type: TransactionType | undefined): void;
}

/** The transaction list's title, with the type filter beside it. */
export function TransactionFilter({ type, onChange }: TransactionFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SectionTitle title={t('card.transactions.title')} />
      <View style={styles.select}>
        <Select
          label={t('card.filter.label')}
          options={FILTER_VALUES.map((value) => ({ value, label: t(`card.filter.${value}`) }))}
          value={type ?? 'all'}
          onChange={(value) => onChange(value === 'all' ? undefined : value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  select: { flexGrow: 1, flexBasis: 140 },
});
