import { sumAmountCents } from '@/domain/collections';

import type { ItemFields } from './item';

// Both thresholds are from IRS Publication 526.
const ACKNOWLEDGMENT_THRESHOLD_CENTS = 250_00;
const FORM_8283_THRESHOLD_CENTS = 500_00;

/** The threshold applies to each gift. Separate gifts are not added together. */
export function requiresAcknowledgment({ kind, amountCents }: ItemFields): boolean {
  return kind === 'donation' && (amountCents ?? 0) >= ACKNOWLEDGMENT_THRESHOLD_CENTS;
}

export function lacksAcknowledgment(item: ItemFields): boolean {
  return requiresAcknowledgment(item) && !item.hasAcknowledgment;
}

export function requiresForm8283(yearItems: readonly ItemFields[]): boolean {
  const goods = yearItems.filter(
    ({ kind, category }) => kind === 'donation' && category === 'goods',
  );
  return sumAmountCents(goods) > FORM_8283_THRESHOLD_CENTS;
}
