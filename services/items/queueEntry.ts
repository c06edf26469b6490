import { type CapturedItem, itemMetadataSchema, type StoredItem } from '@/domain/items/item';
import { type PageReference, pageReferenceSchema } from '@/domain/items/page';
import { z } from '@/domain/zod';

export const MAX_RETRY_COUNT = 3;

/** Errors that a repeated attempt cannot resolve. */
const PERMANENT_ERROR_CODES = ['page_too_large', 'page_type_invalid', 'storage_quota_exceeded'];

const itemWriteSchema = z.object({
  /** `replace` is an edit that involves the pages. `updateFields` is one that does not. */
  type: z.enum(['create', 'replace', 'updateFields']),
  item: itemMetadataSchema,
  pages: z.array(pageReferenceSchema),
  /** The stored pages that the user saw before the edit. */
  basePageIds: z.array(z.string()),
});
export type ItemWrite = z.infer<typeof itemWriteSchema>;

/** The latest unsent change of one item. A newer change supersedes it. */
export const queueEntrySchema = z.object({
  itemId: z.string(),
  /** Orders the entries, and identifies the change. */
  sequenceNumber: z.int(),
  change: z.union([itemWriteSchema, z.object({ type: z.literal('delete') })]),
  /** The uploaded files, which a resumed upload skips. */
  pageIdsByFileName: z.record(z.string(), z.string()),
  failureCount: z.int(),
  errorCode: z.nullable(z.string()),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** A deletion never fails, because its item has no row on which to offer Retry. */
export function hasFailed({ change, failureCount, errorCode }: QueueEntry): boolean {
  if (change.type === 'delete') return false;
  return failureCount > MAX_RETRY_COUNT || PERMANENT_ERROR_CODES.includes(errorCode ?? '');
}

/** Returns undefined for a page that is not uploaded yet. */
export function getPageId(entry: QueueEntry, page: PageReference): string | undefined {
  return page.location === 'server' ? page.id : entry.pageIdsByFileName[page.id];
}

function toSavedItem({ pageIds, ...metadata }: StoredItem): CapturedItem {
  return {
    ...metadata,
    pages: pageIds.map((id) => ({ location: 'server', id })),
    state: 'saved',
    uploadedPageCount: pageIds.length,
    errorCode: null,
  };
}

const savedItemsByStoredItem = new WeakMap<StoredItem, CapturedItem>();

/** Memoized, because every mounted consumer merges the whole list on each change of the queue. */
function getSavedItem(storedItem: StoredItem): CapturedItem {
  const savedItem = savedItemsByStoredItem.get(storedItem) ?? toSavedItem(storedItem);
  savedItemsByStoredItem.set(storedItem, savedItem);
  return savedItem;
}

function toQueuedItem(entry: QueueEntry, { item, pages }: ItemWrite): CapturedItem {
  return {
    ...item,
    pages,
    state: hasFailed(entry) ? 'failed' : 'pending_upload',
    uploadedPageCount: pages.filter((page) => getPageId(entry, page)).length,
    errorCode: entry.errorCode,
  };
}

/** Returns the items as the user sees them: the server's, with the queued changes applied. */
export function mergeQueuedItems(
  storedItems: readonly StoredItem[],
  entries: readonly QueueEntry[],
): CapturedItem[] {
  const itemsById = new Map(storedItems.map((item) => [item.id, getSavedItem(item)]));
  for (const entry of entries) {
    if (entry.change.type === 'delete') itemsById.delete(entry.itemId);
    else itemsById.set(entry.itemId, toQueuedItem(entry, entry.change));
  }
  return [...itemsById.values()];
}
