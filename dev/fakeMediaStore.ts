import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { FileStore } from '@/device/fileStore';
import { AppError } from '@/services/appError';
import type { MediaStore } from '@/services/items/mediaStore';
import { getUserPath } from '@/services/storage/userPath';

export interface FakeMediaStore extends MediaStore {
  behavior: { isFailing: boolean; isOffline: boolean; delayMs: number };
}

function computeShortHash(input: string | Uint8Array): string {
  return bytesToHex(sha256(input)).slice(0, 16);
}

/** Keeps pages in the document directory. Set `behavior` to make it fail, delay or go offline. */
export function createFakeMediaStore({
  device: { documentFiles },
  userId,
}: {
  device: { documentFiles: FileStore };
  userId: string;
}): FakeMediaStore {
  const behavior = { isFailing: false, isOffline: false, delayMs: 0 };
  const directoryPath = getUserPath(userId, 'fake-media');
  const getPath = (pageId: string): string => `${directoryPath}/${pageId}`;

  async function simulateRequest(): Promise<void> {
    if (behavior.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
    if (behavior.isOffline) throw new AppError('network', 'behavior.isOffline is set');
    if (behavior.isFailing)
      throw new AppError('internal', 'behavior.isFailing is set', { status: 500 });
  }

  async function findPagePath(pageId: string): Promise<string> {
    await simulateRequest();
    if (!(await documentFiles.hasFile(getPath(pageId)))) {
      throw new AppError('not_found', `pageId (${pageId}) was not found`, { status: 404 });
    }
    return getPath(pageId);
  }

  return {
    behavior,
    async put(itemId, bytes) {
      await simulateRequest();
      const pageId = computeShortHash(itemId) + computeShortHash(bytes);
      await documentFiles.writeBytes(getPath(pageId), bytes);
      return pageId;
    },
    get: async (pageId) => documentFiles.getUri(await findPagePath(pageId)),
    readBytes: async (pageId) => documentFiles.readBytes(await findPagePath(pageId)),
    async listPageIds(itemId) {
      await simulateRequest();
      const pageIds = await documentFiles.listFileNames(directoryPath);
      return pageIds.filter((pageId) => pageId.startsWith(computeShortHash(itemId)));
    },
    async delete(pageId) {
      await simulateRequest();
      await documentFiles.deleteFile(getPath(pageId));
    },
    deleteLocalFiles: () => documentFiles.deleteDirectory(directoryPath),
  };
}
