import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { FileStore } from '@/device/fileStore';
import { AppError } from '@/services/appError';
import type { MediaStore } from '@/services/items/mediaStore';
import { getUserPath } from '@/services/storage/userPath';

export interface FakeMediaStore extends MediaStore {
  behavior: { isFailing: boolean; isOffline: boolean; delayMs: number };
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
  const getPath = (pageId: string): string => getUserPath(userId, 'fake-media', pageId);

  async function simulateRequest(): Promise<void> {
    if (behavior.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
    if (behavior.isOffline) throw new AppError('network', 'behavior.isOffline is set');
    if (behavior.isFailing)
      throw new AppError('internal', 'behavior.isFailing is set', { status: 500 });
  }

  return {
    behavior,
    async put(itemId, bytes) {
      await simulateRequest();
      const pageId = bytesToHex(sha256.create().update(itemId).update(bytes).digest()).slice(0, 32);
      await documentFiles.writeBytes(getPath(pageId), bytes);
      return pageId;
    },
    async get(pageId) {
      await simulateRequest();
      if (!(await documentFiles.hasFile(getPath(pageId)))) {
        throw new AppError('not_found', `pageId (${pageId}) was not found`, { status: 404 });
      }
      return documentFiles.getUri(getPath(pageId));
    },
    async delete(pageId) {
      await simulateRequest();
      await documentFiles.deleteFile(getPath(pageId));
    },
  };
}
