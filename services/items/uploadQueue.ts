import type { DeviceAdapters } from '@/device/adapters';
import { type Clock, getIsoDateTime } from '@/domain/clock';
import {
  type CapturedItem,
  type ItemFields,
  type StoredItem,
  storedItemSchema,
} from '@/domain/items/item';
import { z } from '@/domain/zod';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { getUserPath } from '@/services/storage/userPath';
import { createStore, type ReadonlyStore } from '@/utils/store';

export const MAX_RETRY_COUNT = 3;

const queueEntrySchema = z.object({
  /** `item.pageIds` holds the ids of the leading `pageFileNames` that are uploaded. */
  item: storedItemSchema,
  pageFileNames: z.array(z.string()),
  failureCount: z.int(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** The durable list of items to upload. Each method resolves after its write to the device. */
export interface UploadQueue extends ReadonlyStore<readonly QueueEntry[]> {
  enqueueItem(fields: ItemFields, pageFileNames: string[]): Promise<void>;
  retryItem(itemId: string): Promise<void>;
  writeEntry(entry: QueueEntry): Promise<void>;
  removeEntry(itemId: string): Promise<void>;
}

export function hasFailed(entry: QueueEntry): boolean {
  return entry.failureCount > MAX_RETRY_COUNT;
}

/** Returns the items as the user sees them: the server's, overlaid with the queued ones. */
export function mergeQueuedItems(
  storedItems: readonly StoredItem[],
  entries: readonly QueueEntry[],
): CapturedItem[] {
  const itemsById = new Map<string, CapturedItem>();
  for (const item of storedItems) itemsById.set(item.id, { ...item, state: 'saved' });
  for (const entry of entries) {
    itemsById.set(entry.item.id, {
      ...entry.item,
      state: hasFailed(entry) ? 'failed' : 'pending_upload',
    });
  }
  return [...itemsById.values()];
}

export async function loadUploadQueue(
  {
    device,
    clock,
  }: { device: Pick<DeviceAdapters, 'keyValueStore' | 'generateUuid'>; clock: Clock },
  userId: string,
): Promise<UploadQueue> {
  const storage = createRecordStorage(
    device.keyValueStore,
    getUserPath(userId, 'queue'),
    queueEntrySchema,
  );
  const store = createStore<readonly QueueEntry[]>(await storage.readAllRecords());

  function getOtherEntries(itemId: string): QueueEntry[] {
    return store.getState().filter((entry) => entry.item.id !== itemId);
  }

  async function writeEntry(entry: QueueEntry): Promise<void> {
    await storage.writeRecord(entry.item.id, entry);
    store.setState([...getOtherEntries(entry.item.id), entry]);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    writeEntry,

    enqueueItem(fields, pageFileNames) {
      const createdAt = getIsoDateTime(clock);
      const item = {
        ...fields,
        id: device.generateUuid(),
        pageIds: [],
        createdAt,
        updatedAt: createdAt,
      };
      return writeEntry({ item, pageFileNames, failureCount: 0 });
    },

    async retryItem(itemId) {
      const entry = store.getState().find(({ item }) => item.id === itemId);
      if (entry) await writeEntry({ ...entry, failureCount: 0 });
    },

    async removeEntry(itemId) {
      await storage.removeRecord(itemId);
      store.setState(getOtherEntries(itemId));
    },
  };
}
