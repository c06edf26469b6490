import { randomUUID } from 'node:crypto';

import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { getYear, toCalendarDate } from '@/domain/calendarDate';
import type { ItemFields, StoredItem } from '@/domain/items/item';
import { createItemRepository } from '@/services/items/itemRepository';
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
    ...overrides,
  };
}

/** Stores an item and its JPEG `pages` on the server, as another phone of `user` would. */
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
  const pageIds: string[] = [];
  for (const bytes of pages) pageIds.push(await mediaStore.put(id, bytes, 'image/jpeg'));
  const createdAt = new Date().toISOString();
  const item = { ...buildItemFields(fields), id, pageIds, createdAt, updatedAt: createdAt };
  await createItemRepository(adminFirestore, user.id).storeItem(item);
  return item;
}
