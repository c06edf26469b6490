import type { ItemKind } from './item';

export const CATEGORIES_BY_KIND = {
  donation: ['money', 'goods'],
  receipt: ['medical', 'child_care', 'work', 'education', 'home', 'vehicle', 'taxes_paid', 'other'],
  document: ['w2', 'form_1099', 'form_1098', 'form_1095', 'irs_letter', 'other'],
} as const satisfies Record<ItemKind, readonly string[]>;

export type ItemCategory = (typeof CATEGORIES_BY_KIND)[ItemKind][number];

/** Returns the item's `category` if its `kind` has that category, and null otherwise. */
export function getKnownCategory(item: {
  kind: ItemKind;
  category: string | null;
}): ItemCategory | null {
  return CATEGORIES_BY_KIND[item.kind].find((category) => category === item.category) ?? null;
}

export function getDefaultCategory(kind: ItemKind): ItemCategory | null {
  return kind === 'donation' ? 'money' : null;
}
