import { calendarDateSchema } from '@/domain/calendarDate';
import { amountCentsSchema } from '@/domain/money';
import { z } from '@/domain/zod';

export const ITEM_KINDS = ['donation', 'receipt', 'document'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const MIN_ITEM_DATE = '2000-01-01';
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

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
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** The document `users/{userId}/items/{id}`, with its id. */
export const storedItemSchema = z.extend(itemFieldsSchema, {
  id: z.string(),
  pageIds: z.array(z.string()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type StoredItem = z.infer<typeof storedItemSchema>;

export type ItemState = 'pending_upload' | 'saved' | 'failed';

/** An item as the phone sees it. `state` comes from the upload queue. */
export type CapturedItem = StoredItem & { state: ItemState };
