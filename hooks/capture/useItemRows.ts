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

/** Returns the matching items under their tax years. The totals cover each whole year. */
export function useItemRows(items: CapturedItem[], filter: ItemFilter): ItemListRow[] {
  const { t, formatCategory } = useItemFormatter();
  const { kind, searchText } = useDeferredValue(filter);
  const groups = useMemo(
    () =>
      groupItemsByTaxYear(items).map(({ taxYear, items: yearItems }) => ({
        taxYear,
        totals: calculateTotalsByKind(yearItems),
        searchIndex: buildItemIndex(yearItems, (item) => [
          t(`capture.kinds.${item.kind}`),
          formatCategory(item),
        ]),
      })),
    [items, t, formatCategory],
  );
  return useMemo(
    () =>
      groups.flatMap(({ taxYear, totals, searchIndex }): ItemListRow[] => {
        const itemRows = findMatches(searchIndex, searchText)
          .filter((item) => kind === 'all' || item.kind === kind)
          .map((item): ItemListRow => ({ type: 'item', item }));
        return itemRows.length > 0 ? [{ type: 'taxYear', taxYear, totals }, ...itemRows] : [];
      }),
    [groups, kind, searchText],
  );
}
