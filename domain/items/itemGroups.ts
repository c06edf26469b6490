import { groupBy, sumAmountCents } from '@/domain/collections';

import type { CapturedItem, ItemKind } from './item';

export type TotalsByKind = Record<ItemKind, number>;

export interface TaxYearGroup {
  taxYear: number;
  items: CapturedItem[];
}

export function calculateTotalsByKind(items: readonly CapturedItem[]): TotalsByKind {
  const itemsByKind = groupBy(items, (item) => item.kind);
  return {
    donation: sumAmountCents(itemsByKind.get('donation') ?? []),
    receipt: sumAmountCents(itemsByKind.get('receipt') ?? []),
    document: sumAmountCents(itemsByKind.get('document') ?? []),
  };
}

export function compareNewestFirst(first: CapturedItem, second: CapturedItem): number {
  if (first.taxYear !== second.taxYear) return second.taxYear - first.taxYear;
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return 0;
}

/** Returns the groups and their items, newest first. */
export function groupItemsByTaxYear(items: readonly CapturedItem[]): TaxYearGroup[] {
  const itemsByYear = groupBy([...items].sort(compareNewestFirst), (item) => item.taxYear);
  return [...itemsByYear].map(([taxYear, yearItems]) => ({ taxYear, items: yearItems }));
}
