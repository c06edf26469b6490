import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Panel';
import { SPACING } from '@/constants/layout';
import type { CapturedItem } from '@/domain/items/item';
import { EMPTY_ITEM_FILTER, type ItemListRow, useItemRows } from '@/hooks/capture/useItemRows';
import type { RefreshProps } from '@/hooks/useRefresh';

import { ItemFilters } from './ItemFilters';
import { ItemRow } from './ItemRow';
import { TaxYearHeader } from './TaxYearHeader';

interface ItemListProps {
  items: CapturedItem[];
  refresh: RefreshProps;
  banners: ReactNode;
}

function renderRow({ item: row }: { item: ItemListRow }): ReactElement {
  return row.type === 'item' ? (
    <ItemRow item={row.item} />
  ) : (
    <TaxYearHeader taxYear={row.taxYear} totals={row.totals} />
  );
}

export function ItemList({ items, refresh, banners }: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_ITEM_FILTER);
  const rows = useItemRows(items, filter);
  return (
    <FlashList
      {...refresh}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'item' ? row.item.id : String(row.taxYear))}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {banners}
          <ItemFilters filter={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title={t('capture.list.noMatches.title')}
          message={t('capture.list.noMatches.message')}
          action={{
            label: t('capture.list.noMatches.showAll'),
            variant: 'secondary',
            onPress: () => setFilter(EMPTY_ITEM_FILTER),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
