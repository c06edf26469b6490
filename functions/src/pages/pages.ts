import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ImageSize } from '@/domain/items/page';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError } from '@/functions/src/http/httpError';
import { computeSha256 } from '@/functions/src/storage/hash';

import { inspectPageContent } from './pageContent';

interface PageContent {
  bytes: Buffer;
  mimeType: string;
}

interface PageRecord extends ImageSize {
  itemId: string;
  mimeType: string;
  byteCount: number;
}

function getPages(firestore: Firestore, userId: string): CollectionReference<PageRecord> {
  return firestore.collection(`users/${userId}/pages`) as CollectionReference<PageRecord>;
}

function getBlobId(userId: string, pageId: string): string {
  return `page-${userId}-${pageId}`;
}

/** Returns the page id, a hash of `itemId` and the bytes, so a repeated call stores nothing new. */
export async function storePage(
  { firestore, blobStore }: ServerDependencies,
  userId: string,
  itemId: string,
  { bytes, mimeType }: PageContent,
): Promise<string> {
  const size = inspectPageContent(bytes, mimeType);
  const pageId = computeSha256(itemId, bytes).slice(0, 32);
  // The record precedes the blob, so that deletion finds the chunks of an interrupted upload.
  await getPages(firestore, userId)
    .doc(pageId)
    .set({ itemId, mimeType, byteCount: bytes.length, ...size });
  await blobStore.put(getBlobId(userId, pageId), bytes);
  return pageId;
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
