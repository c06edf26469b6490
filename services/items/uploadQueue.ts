import type { KeyValueStore } from '@/device/keyValueStore';
import { type Clock, getIsoDateTime } from '@/domain/clock';
import { type CapturedItem, type ItemContent, itemMetadataSchema } from '@/domain/items/item';
import type { PageReference } from '@/domain/items/page';
import { AppError } from '@/services/appError';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { getUserPath } from '@/services/storage/userPath';

import { type ItemWrite, type QueueEntry, queueEntrySchema } from './queueEntry';
import { loadRecordStore, type RecordStore } from './recordStore';

/** The durable list of unsent changes. Each method resolves after its write to the device. */
export interface UploadQueue extends Omit<RecordStore<QueueEntry>, 'updateRecord'> {
  findEntry(itemId: string): QueueEntry | undefined;
  createItem(itemId: string, content: ItemContent): Promise<void>;
  /** `item` is the version on which the user based `content`. */
  editItem(item: CapturedItem, content: ItemContent): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  retryItem(itemId: string): Promise<void>;
  recordUploadedPage(itemId: string, fileName: string, pageId: string): Promise<void>;
  /** Does nothing if a newer change has superseded `sentEntry`. */
  recordFailure(sentEntry: QueueEntry, errorCode: string): Promise<void>;
  /** Does nothing if a newer change has superseded `sentEntry`. */
  removeEntry(sentEntry: QueueEntry): Promise<void>;
}

export function getQueuePath(userId: string): string {
  return getUserPath(userId, 'queue');
}

function areSameServerPages(pages: PageReference[], previousPages: PageReference[]): boolean {
  return (
    pages.length === previousPages.length &&
    pages.every(
      ({ location, id }, index) => location === 'server' && id === previousPages[index]?.id,
    )
  );
}

export async function loadUploadQueue(
  keyValueStore: KeyValueStore,
  clock: Clock,
  userId: string,
): Promise<UploadQueue> {
  const storage = createRecordStorage(keyValueStore, getQueuePath(userId), queueEntrySchema);
  const { updateRecord, ...store } = await loadRecordStore(storage, (entry) => entry.itemId);
  let sequenceNumber = Math.max(0, ...store.getState().map((entry) => entry.sequenceNumber));

  function createEntry(
    itemId: string,
    change: QueueEntry['change'],
    pageIdsByFileName = {},
  ): QueueEntry {
    sequenceNumber += 1;
    return { itemId, sequenceNumber, change, pageIdsByFileName, failureCount: 0, errorCode: null };
  }

  function createWrite(
    type: ItemWrite['type'],
    id: string,
    createdAt: string,
    content: ItemContent,
    basePageIds: string[] = [],
  ): ItemWrite {
    // Parsing rejects a value that the queue could not load after a restart.
    const item = itemMetadataSchema.parse({
      ...content,
      id,
      createdAt,
      updatedAt: getIsoDateTime(clock),
    });
    return { type, item, pages: content.pages, basePageIds };
  }

  return {
    ...store,
    findEntry: (itemId) => store.getState().find((entry) => entry.itemId === itemId),

    createItem: (itemId, content) =>
      updateRecord(itemId, () =>
        createEntry(itemId, createWrite('create', itemId, getIsoDateTime(clock), content)),
      ),

    editItem: ({ id, createdAt, pages }, content) =>
      updateRecord(id, (entry) => {
        if (entry?.change.type === 'delete') {
          throw new AppError('item_deleted', `itemId (${id}) was deleted`);
        }
        const hasUnsentPages = entry !== undefined && entry.change.type !== 'updateFields';
        const type =
          hasUnsentPages || !areSameServerPages(content.pages, pages) ? 'replace' : 'updateFields';
        const serverPages = pages.filter(({ location }) => location === 'server');
        const basePageIds = entry?.change.basePageIds ?? serverPages.map((page) => page.id);
        const write = createWrite(type, id, createdAt, content, basePageIds);
        return createEntry(id, write, entry?.pageIdsByFileName);
      }),

    deleteItem: (itemId) => updateRecord(itemId, () => createEntry(itemId, { type: 'delete' })),

    retryItem: (itemId) =>
      updateRecord(itemId, (entry) => entry && { ...entry, failureCount: 0, errorCode: null }),

    recordUploadedPage: (itemId, fileName, pageId) =>
      updateRecord(itemId, (entry) => {
        const pageIdsByFileName = { ...entry?.pageIdsByFileName, [fileName]: pageId };
        return entry && { ...entry, pageIdsByFileName };
      }),

    recordFailure: (sentEntry, errorCode) =>
      updateRecord(sentEntry.itemId, (entry) =>
        entry?.sequenceNumber === sentEntry.sequenceNumber
          ? { ...entry, failureCount: entry.failureCount + 1, errorCode }
          : entry,
      ),

    removeEntry: (sentEntry) =>
      updateRecord(sentEntry.itemId, (entry) =>
        entry?.sequenceNumber === sentEntry.sequenceNumber ? undefined : entry,
      ),
  };
}
