import { useDeferredValue, useMemo } from 'react';

import type { CapturedItem, ItemKind } from '@/domain/items/item';
import {
  calculateTotalsByKind,
  groupItemsByTaxYear,
  type TotalsByKind,
} from '@/domain/items/itemGroups';
import { buildItemIndex, findMatches } from '@/domain/items/itemSearch';

import { useItemFormatter } from './useItemFormatter';

export interface ItemFilter {
  kind: ItemKind | 'all';
  searchText: string;
}

export const EMPTY_ITEM_FILTER: ItemFilter = { kind: 'all', searchText: '' };

export type ItemListRow =
  { type: 'taxYear'; taxYear: number; totals: TotalsByKind } | { type: 'item'; item: CapturedItem };

function useMatchingItems(items: CapturedItem[], searchText: string): CapturedItem[] {
  const { t, formatCategory } = useItemFormatter();
  const isSearching = searchText !== '';
  // The index costs more than the list itself, so it is built on the first keystroke.
  const searchIndex = useMemo(
    () =>
      isSearching
        ? buildItemIndex(items, (item) => [t(`capture.kinds.${item.kind}`), formatCategory(item)])
        : null,
    [isSearching, items, t, formatCategory],
  );
  return useMemo(
    () => (searchIndex ? findMatches(searchIndex, searchText) : items),
    [items, searchIndex, searchText],
  );
}

/** Returns the matching items under their tax years. The totals cover each whole year. */
export function useItemRows(items: CapturedItem[], filter: ItemFilter): ItemListRow[] {
  const { kind, searchText } = useDeferredValue(filter);
  const matchingItems = useMatchingItems(items, searchText);
  const groups = useMemo(
    () =>
      groupItemsByTaxYear(items).map((group) => ({
        ...group,
        totals: calculateTotalsByKind(group.items),
      })),
    [items],
  );
  return useMemo(() => {
    const visibleItems = new Set(
      matchingItems.filter((item) => kind === 'all' || item.kind === kind),
    );
    return groups.flatMap(({ taxYear, totals, items: yearItems }): ItemListRow[] => {
      const itemRows = yearItems
        .filter((item) => visibleItems.has(item))
        .map((item): ItemListRow => ({ type: 'item', item }));
      return itemRows.length > 0 ? [{ type: 'taxYear', taxYear, totals }, ...itemRows] : [];
    });
  }, [groups, kind, matchingItems]);
}
