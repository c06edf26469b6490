import { groupBy, sumAmountCents } from '@/domain/collections';

import { getKnownCategory, type ItemCategory } from './categories';
import { lacksAcknowledgment, requiresForm8283 } from './donationRecords';
import type { CapturedItem } from './item';
import { calculateTotalsByKind, sortNewestFirst, type TotalsByKind } from './itemGroups';
import { groupItemsByName } from './itemSearch';

export interface Subtotal<Key = string> {
  key: Key;
  itemCount: number;
  amountCents: number;
}

/** Each list of subtotals starts with the largest amount. */
export interface YearSummary {
  taxYear: number;
  /** Oldest first. */
  items: CapturedItem[];
  totalsByKind: TotalsByKind;
  /** Donations and receipts. A document's amount, such as wages, is not an expense. */
  expenseCategories: Subtotal<ItemCategory>[];
  documentCategories: Subtotal<ItemCategory>[];
  charities: Subtotal[];
  unacknowledgedGifts: CapturedItem[];
  isForm8283Required: boolean;
}

function calculateSubtotals<Key>(groups: [Key, CapturedItem[]][]): Subtotal<Key>[] {
  return groups
    .map(([key, items]) => ({ key, itemCount: items.length, amountCents: sumAmountCents(items) }))
    .sort((first, second) => second.amountCents - first.amountCents);
}

function calculateCategorySubtotals(items: CapturedItem[]): Subtotal<ItemCategory>[] {
  return calculateSubtotals([...groupBy(items, (item) => getKnownCategory(item) ?? 'other')]);
}

export function summarizeYear(allItems: readonly CapturedItem[], taxYear: number): YearSummary {
  const items = sortNewestFirst(allItems.filter((item) => item.taxYear === taxYear)).reverse();
  const charityGroups = groupItemsByName(items.filter(({ kind }) => kind === 'donation'));
  return {
    taxYear,
    items,
    totalsByKind: calculateTotalsByKind(items),
    expenseCategories: calculateCategorySubtotals(items.filter(({ kind }) => kind !== 'document')),
    documentCategories: calculateCategorySubtotals(items.filter(({ kind }) => kind === 'document')),
    charities: calculateSubtotals(charityGroups.map((group) => [group.name, group.items])),
    unacknowledgedGifts: items.filter(lacksAcknowledgment),
    isForm8283Required: requiresForm8283(items),
  };
}
