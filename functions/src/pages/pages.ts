import { AggregateField, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

import { type ImageSize, STORAGE_QUOTA_BYTES } from '@/domain/items/page';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';
import { isItemDeleted } from '@/functions/src/items/tombstones';
import { commitUserBatch } from '@/functions/src/storage/commitUserBatch';
import { computeSha256 } from '@/functions/src/storage/hash';

import { inspectPageContent } from './pageContent';

interface PageContent {
  bytes: Buffer;
  mimeType: string;
}

interface PageRecord extends Partial<ImageSize> {
  itemId: string;
  mimeType: string;
  byteCount: number;
}

export function getPages(firestore: Firestore, userId: string): CollectionReference<PageRecord> {
  return firestore.collection(`users/${userId}/pages`) as CollectionReference<PageRecord>;
}

function getBlobId(userId: string, pageId: string): string {
  return `page-${userId}-${pageId}`;
}

/** Writes `record` if it fits in the user's quota. A page that is already stored always fits. */
function reserveStorage(
  firestore: Firestore,
  userId: string,
  pageId: string,
  record: PageRecord,
): Promise<void> {
  const pages = getPages(firestore, userId);
  return commitUserBatch(firestore, userId, 'pages', async (batch) => {
    if ((await pages.doc(pageId).get()).exists) return;
    const usage = await pages.aggregate({ usedBytes: AggregateField.sum('byteCount') }).get();
    const totalBytes = usage.data().usedBytes + record.byteCount;
    if (totalBytes > STORAGE_QUOTA_BYTES) {
      throw new HttpError(
        413,
        'storage_quota_exceeded',
        `totalBytes (${totalBytes}) exceeds ${STORAGE_QUOTA_BYTES}`,
      );
    }
    batch.create(pages.doc(pageId), record);
  });
}

/** Returns the page id, a hash of `itemId` and the bytes, so a repeated call stores nothing new. */
export async function storePage(
  dependencies: ServerDependencies,
  userId: string,
  itemId: string,
  { bytes, mimeType }: PageContent,
): Promise<string> {
  const size = inspectPageContent(bytes, mimeType);
  const pageId = computeSha256(itemId, bytes).slice(0, 32);
  // The record precedes the blob, so that deletion finds the chunks of an interrupted upload.
  const record = { itemId, mimeType, byteCount: bytes.length, ...size };
  await reserveStorage(dependencies.firestore, userId, pageId, record);
  await dependencies.blobStore.put(getBlobId(userId, pageId), bytes);
  // The check follows the writes: a concurrent deletion either finds the page or is found here.
  if (await isItemDeleted(dependencies, userId, itemId)) {
    await deletePage(dependencies, userId, pageId);
    throw new HttpError(410, 'item_deleted', `itemId (${itemId}) was deleted`);
  }
  return pageId;
}

export async function listPageIds(
  { firestore }: ServerDependencies,
  userId: string,
  itemId: string,
): Promise<string[]> {
  const { docs } = await getPages(firestore, userId).where('itemId', '==', itemId).select().get();
  return docs.map(({ id }) => id);
}

export async function readPage(
  { firestore, blobStore }: ServerDependencies,
  userId: string,
  pageId: string,
): Promise<PageContent> {
  const [snapshot, bytes] = await Promise.all([
    getPages(firestore, userId).doc(pageId).get(),
    blobStore.get(getBlobId(userId, pageId)),
  ]);
  const record = snapshot.data();
  if (!record || !bytes) throw createNotFoundError('pageId', pageId);
  return { bytes, mimeType: record.mimeType };
}

export async function deletePage(
  { firestore, blobStore }: ServerDependencies,
  userId: string,
  pageId: string,
): Promise<void> {
  await blobStore.delete(getBlobId(userId, pageId));
  await getPages(firestore, userId).doc(pageId).delete();
}
