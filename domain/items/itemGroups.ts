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

function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

/** Sorts the distinct dates, of which a year has few, so the cost is nearly linear in `items`. */
export function sortNewestFirst(items: readonly CapturedItem[]): CapturedItem[] {
  return [...groupBy(items, (item) => item.date)]
    .sort(([firstDate], [secondDate]) => compareDescending(firstDate, secondDate))
    .flatMap(([, dateItems]) =>
      dateItems.sort((first, second) => compareDescending(first.createdAt, second.createdAt)),
    );
}

/** Returns the groups and their items, newest first. */
export function groupItemsByTaxYear(items: readonly CapturedItem[]): TaxYearGroup[] {
  return [...groupBy(items, (item) => item.taxYear)]
    .map(([taxYear, yearItems]) => ({ taxYear, items: sortNewestFirst(yearItems) }))
    .sort((first, second) => second.taxYear - first.taxYear);
}
