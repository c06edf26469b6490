import { getYear } from '@/domain/calendarDate';
import { groupBy } from '@/domain/collections';
import { getKnownCategory, type ItemCategory } from '@/domain/items/categories';
import type { ItemFields } from '@/domain/items/item';

import { isSameIssuerName } from './issuerName';
import { getLocalDate, type SlotTime } from './slot';

export interface TaxDocument {
  category: ItemCategory | null;
  /** The employer or sender. */
  issuerName: string | null;
}

/** Returns the latest tax year that has ended on the appointment's date. */
export function getFilingTaxYear(appointment: SlotTime): number {
  return getYear(getLocalDate(appointment)) - 1;
}

function listDocuments(items: readonly ItemFields[], taxYear: number): TaxDocument[] {
  return items
    .filter((item) => item.kind === 'document' && item.taxYear === taxYear)
    .map((item) => ({ category: getKnownCategory(item), issuerName: item.payee }));
}

/** A null `category` matches every category. A null `issuerName` matches no issuer. */
function isSameDocument(first: TaxDocument, second: TaxDocument): boolean {
  if (!first.issuerName || !second.issuerName) return false;
  const isSameCategory = !first.category || !second.category || first.category === second.category;
  return isSameCategory && isSameIssuerName(first.issuerName, second.issuerName);
}

function includesDocument(documents: TaxDocument[], document: TaxDocument): boolean {
  return documents.some((candidate) => isSameDocument(candidate, document));
}

function listMissingNamedDocuments(previous: TaxDocument[], current: TaxDocument[]): TaxDocument[] {
  return previous
    .filter((document) => document.issuerName && !includesDocument(current, document))
    .filter((document, index, missing) => !includesDocument(missing.slice(0, index), document));
}

/** Compares documents without an issuer by count, and returns at most one per category. */
function listMissingUnnamedDocuments(
  previous: TaxDocument[],
  current: TaxDocument[],
): TaxDocument[] {
  const unnamed = previous.filter(({ issuerName }) => !issuerName);
  const unmatched = current.filter((document) => !includesDocument(previous, document));
  const unmatchedByCategory = groupBy(unmatched, ({ category }) => category);
  return [...groupBy(unnamed, ({ category }) => category)]
    .filter(([category, group]) => group.length > (unmatchedByCategory.get(category)?.length ?? 0))
    .map(([category]) => ({ category, issuerName: null }));
}

/** Returns the documents captured for the year before `taxYear` and not yet for `taxYear`. */
export function listMissingDocuments(items: readonly ItemFields[], taxYear: number): TaxDocument[] {
  const previous = listDocuments(items, taxYear - 1);
  const current = listDocuments(items, taxYear);
  return [
    ...listMissingNamedDocuments(previous, current),
    ...listMissingUnnamedDocuments(previous, current),
  ];
}
