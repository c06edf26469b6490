import type { StoredItem } from '@/domain/items/item';
import type { PageReference } from '@/domain/items/page';
import { hasErrorCode } from '@/services/appError';

import { mergeConcurrentPages } from './concurrentPages';
import type { ItemRepository } from './itemRepository';
import type { MediaStore } from './mediaStore';
import type { PageFiles } from './pageFiles';
import { getPageId, type ItemWrite, type QueueEntry } from './queueEntry';
import type { UploadQueue } from './uploadQueue';

export interface SenderServices {
  uploadQueue: UploadQueue;
  mediaStore: MediaStore;
  itemRepository: ItemRepository;
  pageFiles: PageFiles;
}

/**
 * Applies one queue entry to the server. Resolves to the stored item, or to null if the item is
 * deleted. Every request is idempotent, so an attempt can be repeated from any point.
 * `throwIfCancelled` runs between requests.
 */
export async function sendEntry(
  { uploadQueue, mediaStore, itemRepository, pageFiles }: SenderServices,
  entry: QueueEntry,
  throwIfCancelled: () => void,
): Promise<StoredItem | null> {
  const { itemId, change } = entry;

  async function uploadPage({ id: fileName }: PageReference, mimeType: string): Promise<string> {
    const pageId = await mediaStore.put(itemId, await pageFiles.readBytes(fileName), mimeType);
    await uploadQueue.recordUploadedPage(itemId, fileName, pageId);
    throwIfCancelled();
    return pageId;
  }

  async function deletePages(pageIds: string[]): Promise<void> {
    throwIfCancelled();
    await Promise.all(pageIds.map((pageId) => mediaStore.delete(pageId)));
  }

  async function createItem({ item, pages }: ItemWrite): Promise<StoredItem> {
    const pageIds: string[] = [];
    for (const page of pages) {
      pageIds.push(getPageId(entry, page) ?? (await uploadPage(page, item.pageMimeType)));
    }
    await itemRepository.storeItem({ ...item, pageIds });
    return { ...item, pageIds };
  }

  async function updateItemFields({ item, pages }: ItemWrite): Promise<StoredItem> {
    await itemRepository.updateItemFields(item);
    return { ...item, pageIds: pages.map(({ id }) => id) };
  }

  async function replaceItem(write: ItemWrite): Promise<StoredItem> {
    const { item, pages } = write;
    const existingPageIds = await mediaStore.listPageIds(itemId);
    throwIfCancelled();
    // A server page that another phone has removed is left out.
    const pageIds: string[] = [];
    for (const page of pages) {
      const pageId = getPageId(entry, page);
      if (pageId && existingPageIds.includes(pageId)) pageIds.push(pageId);
      else if (page.location === 'device') pageIds.push(await uploadPage(page, item.pageMimeType));
    }
    if (pageIds.length === 0) return updateItemFields(write);

    const mergedPageIds = await mergeConcurrentPages(
      { mediaStore, itemRepository },
      { ...item, pageIds },
      [...write.basePageIds, ...Object.values(entry.pageIdsByFileName)],
    );
    throwIfCancelled();
    await itemRepository.storeItem({ ...item, pageIds: mergedPageIds });
    await deletePages(existingPageIds.filter((pageId) => !mergedPageIds.includes(pageId)));
    return { ...item, pageIds: mergedPageIds };
  }

  async function deleteItem(): Promise<null> {
    // Deleting through the media store also removes the phone's copies.
    await deletePages(await mediaStore.listPageIds(itemId));
    await itemRepository.deleteItem(itemId);
    return null;
  }

  try {
    if (change.type === 'delete') return await deleteItem();
    if (change.type === 'create') return await createItem(change);
    if (change.type === 'replace') return await replaceItem(change);
    return await updateItemFields(change);
  } catch (error) {
    // A deletion on another phone overrides this phone's change.
    if (hasErrorCode(error, 'item_deleted')) return null;
    throw error;
  }
}
