import type { StoredItem } from '@/domain/items/item';
import { MAX_PAGE_COUNT } from '@/domain/items/page';
import { hasErrorCode } from '@/services/appError';

import type { ItemRepository } from './itemRepository';
import type { MediaStore } from './mediaStore';

interface MergeServices {
  mediaStore: MediaStore;
  itemRepository: ItemRepository;
}

/** The copy has no amount, so no total counts it twice. Its id makes a repeated call idempotent. */
async function copyPagesToDocument(
  { mediaStore, itemRepository }: MergeServices,
  item: StoredItem,
  pageIds: string[],
): Promise<void> {
  const id = `copy-${pageIds[0]}`;
  const copiedPageIds: string[] = [];
  for (const pageId of pageIds) {
    copiedPageIds.push(
      await mediaStore.put(id, await mediaStore.readBytes(pageId), item.pageMimeType),
    );
  }
  await itemRepository.storeItem({
    ...item,
    id,
    pageIds: copiedPageIds,
    kind: 'document',
    payee: item.payee ?? item.charityName,
    charityName: null,
    amountCents: null,
    transactionId: null,
  });
}

/**
 * Returns the page ids to store for `editedItem`. A stored page outside `knownPageIds` was added
 * by another phone: it is appended if it fits, and is otherwise copied to a separate document.
 */
export async function mergeConcurrentPages(
  services: MergeServices,
  editedItem: StoredItem,
  knownPageIds: string[],
): Promise<string[]> {
  const storedItem = await services.itemRepository.findItem(editedItem.id);
  const ownPageIds = [...knownPageIds, ...editedItem.pageIds];
  const addedPageIds = storedItem?.pageIds.filter((pageId) => !ownPageIds.includes(pageId)) ?? [];
  if (!storedItem || addedPageIds.length === 0) return editedItem.pageIds;

  const mergedPageIds = [...editedItem.pageIds, ...addedPageIds];
  const areAllImages = [storedItem, editedItem].every((item) => item.pageMimeType === 'image/jpeg');
  if (areAllImages && mergedPageIds.length <= MAX_PAGE_COUNT) return mergedPageIds;
  await copyPagesToDocument(services, storedItem, addedPageIds).catch((error: unknown) => {
    // The user has deleted the copy of an earlier attempt. The edited item still exists.
    if (!hasErrorCode(error, 'item_deleted')) throw error;
  });
  return editedItem.pageIds;
}
