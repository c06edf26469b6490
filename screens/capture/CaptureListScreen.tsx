import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ItemRow } from '@/components/capture/ItemRow';
import { TaxYearTotals } from '@/components/capture/TaxYearTotals';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Divider } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/SelectField';
import { SPACING } from '@/constants/layout';
import { getYear } from '@/domain/calendarDate';
import { type CapturedItem, ITEM_KINDS, type ItemKind } from '@/domain/items/item';
import {
  calculateTotalsByKind,
  groupItemsByTaxYear,
  type TotalsByKind,
} from '@/domain/items/itemGroups';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import type { MainScreenProps } from '@/navigation/types';

type KindFilter = ItemKind | 'all';
type Row =
  { type: 'taxYear'; taxYear: number; totals: TotalsByKind } | { type: 'item'; item: CapturedItem };

const KIND_FILTERS: KindFilter[] = ['all', ...ITEM_KINDS];

function buildRows(allItems: CapturedItem[], kindFilter: KindFilter): Row[] {
  return groupItemsByTaxYear(allItems).flatMap(({ taxYear, items }): Row[] => {
    const visibleItems = items.filter(({ kind }) => kindFilter === 'all' || kind === kindFilter);
    if (visibleItems.length === 0) return [];
    const itemRows = visibleItems.map((item): Row => ({ type: 'item', item }));
    return [{ type: 'taxYear', taxYear, totals: calculateTotalsByKind(items) }, ...itemRows];
  });
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  return row.type === 'item' ? <ItemRow item={row.item} /> : <TaxYearTotals {...row} />;
}

export function CaptureListScreen({ navigation }: MainScreenProps<'CaptureList'>): ReactElement {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const { items, query } = useCapturedItems();
  const refresh = useRefresh(query.refetch);
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const rows = useMemo(() => buildRows(items ?? [], kindFilter), [items, kindFilter]);
  const openCaptureForm = (): void => navigation.navigate('CaptureItem');

  return (
    <Screen
      title={t('capture.list.title')}
      headerActions={
        <IconButton
          icon="add"
          color="primary"
          label={t('capture.form.title')}
          onPress={openCaptureForm}
        />
      }
    >
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <TaxYearTotals taxYear={currentYear} totals={calculateTotalsByKind(items)} />
          <EmptyState
            icon="receipt-long"
            title={t('capture.list.empty.title')}
            message={t('capture.list.empty.message')}
            action={{ label: t('capture.action'), icon: 'photo-camera', onPress: openCaptureForm }}
          />
        </ScrollView>
      )}
      {items && items.length > 0 && (
        <FlashList
          {...refresh}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => (row.type === 'item' ? row.item.id : String(row.taxYear))}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <View style={styles.header}>
              <AsOfLabel query={query} />
              <Select
                label={t('capture.list.filter')}
                options={KIND_FILTERS.map((value) => ({
                  value,
                  label: t(`capture.kindPlurals.${value}`),
                }))}
                value={kindFilter}
                onChange={setKindFilter}
              />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="filter-list"
              title={t('capture.list.noMatches.title')}
              message={t('capture.list.noMatches.message')}
              action={{
                label: t('capture.list.noMatches.showAll'),
                variant: 'secondary',
                onPress: () => setKindFilter('all'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  emptyContent: { flexGrow: 1 },
});
