import { groupBy } from '@/domain/collections';

import { type CapturedItem, formatItemAmount, getItemName, type ItemKind } from './item';
import { sortNewestFirst } from './itemGroups';

const MAX_SUGGESTION_COUNT = 3;

/** Values with their normalized text, so that a keystroke normalizes only the query. */
export type SearchIndex<Value> = { value: Value; text: string }[];

export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
}

/** Removes case, accents, invisible marks and the punctuation that people type inconsistently. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/['‘’"“”$,\-\u2010-\u2015\u200B-\u200F]/g, '')
    .replace(/\.(?!\d)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the values whose text contains every word of `query`. */
export function findMatches<Value>(index: SearchIndex<Value>, query: string): Value[] {
  const words = normalizeSearchText(query).split(' ');
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ value }) => value);
}

/** `getLabels` returns an item's translated kind and category. It runs once for each such pair. */
export function buildItemIndex(
  items: readonly CapturedItem[],
  getLabels: (item: CapturedItem) => string[],
): SearchIndex<CapturedItem> {
  const labelsByKey = new Map<string, string[]>();
  return items.map((item) => {
    const labelKey = `${item.kind}/${item.category}`;
    const labels = labelsByKey.get(labelKey) ?? getLabels(item);
    labelsByKey.set(labelKey, labels);
    const fields = [getItemName(item), item.note, formatItemAmount(item.amountCents), item.taxYear];
    return { value: item, text: normalizeSearchText([...fields, ...labels].join(' ')) };
  });
}

/** Groups by name, ignoring case and accents. A group's `name` is its newest item's spelling. */
export function groupItemsByName(
  items: readonly CapturedItem[],
): { name: string; items: CapturedItem[] }[] {
  const namedItems = sortNewestFirst(items.filter(getItemName));
  const groups = groupBy(namedItems, (item) => normalizeSearchText(getItemName(item) ?? ''));
  return [...groups.values()].map((group) => ({
    name: group.map(getItemName)[0] ?? '',
    items: group,
  }));
}

/** Indexes the distinct charities or payees of `kind`, most recent first. */
export function buildNameIndex(
  items: readonly CapturedItem[],
  kind: ItemKind,
): SearchIndex<string> {
  const groups = groupItemsByName(items.filter((item) => item.kind === kind));
  return groups.map(({ name }) => ({ value: name, text: normalizeSearchText(name) }));
}

export function suggestNames(nameIndex: SearchIndex<string>, typedName: string): string[] {
  return findMatches(nameIndex, typedName)
    .filter((name) => name !== typedName.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
