import { randomUUID } from 'node:crypto';

import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { getYear, toCalendarDate } from '@/domain/calendarDate';
import type { CapturedItem, ItemFields, StoredItem } from '@/domain/items/item';
import { hasPdfHeader, JPEG_MIME_TYPE, PDF_MIME_TYPE } from '@/domain/items/page';
import { createItemRepository, type ItemRepository } from '@/services/items/itemRepository';
import { createApiMediaStore } from '@/services/items/mediaStore';

import { adminFirestore, createBearerClient } from './seedClients';
import type { TestUser } from './users';

/** Returns a receipt dated today, with `overrides` applied. */
export function buildItemFields(overrides: Partial<ItemFields> = {}): ItemFields {
  const date = overrides.date ?? toCalendarDate(new Date());
  return {
    kind: 'receipt',
    taxYear: getYear(date),
    date,
    amountCents: null,
    payee: null,
    charityName: null,
    category: null,
    note: null,
    hasAcknowledgment: false,
    transactionId: null,
    ...overrides,
  };
}

/** Returns a saved one-page item that exists only in memory. */
export function buildCapturedItem(overrides: Partial<CapturedItem> = {}): CapturedItem {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    pageMimeType: JPEG_MIME_TYPE,
    pages: [{ location: 'server', id: 'a'.repeat(32) }],
    state: 'saved',
    uploadedPageCount: 1,
    errorCode: null,
    createdAt,
    updatedAt: createdAt,
    ...buildItemFields(overrides),
  };
}

/** Reads and writes the items of `user` on the server, bypassing the security rules. */
export function createTestItemRepository(user: TestUser): ItemRepository {
  return createItemRepository(adminFirestore, createBearerClient(user.idToken), user.id);
}

/** Stores an item and its JPEG or PDF `pages` on the server, as another phone of `user` would. */
export async function createTestItem(
  user: TestUser,
  fields: Partial<ItemFields>,
  pages: Uint8Array[],
): Promise<StoredItem> {
  const id = randomUUID();
  const files = createFakeFileStore('seed');
  const mediaStore = createApiMediaStore({
    apiClient: createBearerClient(user.idToken),
    device: { cacheFiles: files, documentFiles: files },
    userId: user.id,
  });
  const pageMimeType = pages.some(hasPdfHeader) ? PDF_MIME_TYPE : JPEG_MIME_TYPE;
  const pageIds: string[] = [];
  for (const bytes of pages) pageIds.push(await mediaStore.put(id, bytes, pageMimeType));
  const createdAt = new Date().toISOString();
  const item: StoredItem = {
    ...buildItemFields(fields),
    id,
    pageMimeType,
    pageIds,
    createdAt,
    updatedAt: createdAt,
  };
  await createTestItemRepository(user).storeItem(item);
  return item;
}
