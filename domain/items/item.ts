import { calendarDateSchema } from '@/domain/calendarDate';
import { amountCentsSchema } from '@/domain/money';
import { z } from '@/domain/zod';

import { type ItemPages, pageMimeTypeSchema, type PageReference } from './page';

export const ITEM_KINDS = ['donation', 'receipt', 'document'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const MIN_ITEM_DATE = '2000-01-01';
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_TRANSACTION_ID_LENGTH = 256;

/** The fields that the user enters. */
export const itemFieldsSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  taxYear: z.int(),
  date: calendarDateSchema,
  amountCents: z.nullable(amountCentsSchema),
  payee: z.nullable(z.string()),
  charityName: z.nullable(z.string()),
  category: z.nullable(z.string()),
  note: z.nullable(z.string()),
  /** Whether the user holds the charity's written acknowledgment of a donation. */
  hasAcknowledgment: z.boolean(),
  /** The card transaction that the item documents. */
  transactionId: z.nullable(z.string()),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** Everything about an item except its pages. */
export const itemMetadataSchema = z.extend(itemFieldsSchema, {
  id: z.string(),
  pageMimeType: pageMimeTypeSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type ItemMetadata = z.infer<typeof itemMetadataSchema>;

/** The document `users/{userId}/items/{id}`, with its id. */
export const storedItemSchema = z.extend(itemMetadataSchema, { pageIds: z.array(z.string()) });
export type StoredItem = z.infer<typeof storedItemSchema>;

/** What a form saves. */
export type ItemContent = ItemFields & ItemPages;

export type ItemState = 'pending_upload' | 'saved' | 'failed';

/** An item as the phone sees it: the stored item with its queued change applied. */
export interface CapturedItem extends ItemMetadata {
  pages: PageReference[];
  state: ItemState;
  uploadedPageCount: number;
  /** The cause of the latest failed upload attempt. */
  errorCode: string | null;
}

export const itemStatusResponseSchema = z.object({ isDeleted: z.boolean() });
export const deleteItemsResponseSchema = z.object({ deletedCount: z.int() });

export function getItemName(item: ItemFields): string | null {
  return item.charityName ?? item.payee;
}

/** Returns "1234.50", or "" for an item without an amount. */
export function formatItemAmount(amountCents: number | null): string {
  return amountCents === null ? '' : (amountCents / 100).toFixed(2);
}
