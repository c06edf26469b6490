import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ServerDependencies } from '@/functions/src/dependencies';
import { deletePage, getPages, listPageIds } from '@/functions/src/pages/pages';

import { getTombstones } from './tombstones';

/** Keeps one request well inside the app's 15 s timeout. */
export const DELETION_BATCH_SIZE = 25;

function getItems(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection(`users/${userId}/items`);
}

/** Idempotent. It also accepts an item that is not stored yet, whose write may be in flight. */
export async function deleteItem(
  dependencies: ServerDependencies,
  userId: string,
  itemId: string,
): Promise<void> {
  const { firestore } = dependencies;
  await firestore
    .batch()
    .set(getTombstones(firestore, userId).doc(itemId), {})
    .delete(getItems(firestore, userId).doc(itemId))
    .commit();
  const pageIds = await listPageIds(dependencies, userId, itemId);
  await Promise.all(pageIds.map((pageId) => deletePage(dependencies, userId, pageId)));
}

/** Returns the number of deleted items, which is 0 once the user has no item or page. */
export async function deleteItemBatch(
  dependencies: ServerDependencies,
  userId: string,
): Promise<number> {
  const { firestore } = dependencies;
  // An interrupted upload or deletion leaves pages whose item has no document.
  const [items, pages] = await Promise.all([
    getItems(firestore, userId).select().limit(DELETION_BATCH_SIZE).get(),
    getPages(firestore, userId).limit(DELETION_BATCH_SIZE).get(),
  ]);
  const itemIds = new Set([
    ...items.docs.map((item) => item.id),
    ...pages.docs.map((page) => page.data().itemId),
  ]);
  const batchItemIds = [...itemIds].slice(0, DELETION_BATCH_SIZE);
  await Promise.all(batchItemIds.map((itemId) => deleteItem(dependencies, userId, itemId)));
  return batchItemIds.length;
}

/** Removes every item, page, chunk and tombstone of a user. Run it again after an interruption. */
export async function purgeUserItems(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await deleteItemBatch(dependencies, userId);
  } while (deletedCount > 0);
  await dependencies.firestore.recursiveDelete(getTombstones(dependencies.firestore, userId));
}
