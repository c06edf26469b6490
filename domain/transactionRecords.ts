import { toCalendarDate } from './calendarDate';
import type { CardTransaction } from './card';
import { type CapturedItem, MAX_NAME_LENGTH } from './items/item';
import type { ItemPrefill } from './items/itemForm';

/** False for a merchant's refund, which is a purchase with a positive `amountCents`. */
export function isCardCharge({ type, amountCents }: CardTransaction): boolean {
  return type === 'purchase' && amountCents < 0;
}

export function toItemPrefill(
  charge: Pick<CardTransaction, 'id' | 'description' | 'postedAt' | 'amountCents'>,
): Required<ItemPrefill> {
  return {
    kind: 'receipt',
    // Card networks pad a merchant's name and city with spaces.
    payee: charge.description.trim().replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
    date: toCalendarDate(new Date(charge.postedAt)),
    amountCents: -charge.amountCents,
    transactionId: charge.id,
  };
}

export function indexItemsByTransactionId(
  items: readonly CapturedItem[],
): Map<string, CapturedItem> {
  const itemsByTransactionId = new Map<string, CapturedItem>();
  for (const item of items) {
    if (item.transactionId !== null) itemsByTransactionId.set(item.transactionId, item);
  }
  return itemsByTransactionId;
}
