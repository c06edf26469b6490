import type { DeviceAdapters } from '@/device/adapters';
import { listPagesResponseSchema, putPageResponseSchema } from '@/domain/items/page';
import type { ApiClient } from '@/services/apiClient';
import { reportError } from '@/services/appError';
import { getUserPath } from '@/services/storage/userPath';

import { throwStorageError } from './storageError';

export interface MediaStore {
  /** Returns the page id. The same `itemId` and `bytes` give the same id and store nothing new. */
  put(itemId: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** Returns the URL of a local file. Rejects with the code `not_found` for a deleted page. */
  get(pageId: string): Promise<string>;
  /** Returns the content of the file that `get` names. */
  readBytes(pageId: string): Promise<Uint8Array>;
  /** Includes the pages of every `put` whose response was lost. */
  listPageIds(itemId: string): Promise<string[]>;
  /** Does nothing if the page does not exist. */
  delete(pageId: string): Promise<void>;
  /** Deletes every page file that the store keeps on the phone. */
  deleteLocalFiles(): Promise<void>;
}

export type MediaStoreFactory = (options: {
  apiClient: ApiClient;
  device: Pick<DeviceAdapters, 'cacheFiles' | 'documentFiles'>;
  userId: string;
}) => MediaStore;

/** Stores pages through the API and keeps a copy in the cache directory. */
export const createApiMediaStore: MediaStoreFactory = ({
  apiClient,
  device: { cacheFiles },
  userId,
}) => {
  const directoryPath = getUserPath(userId, 'pages');
  const getCachePath = (pageId: string): string => `${directoryPath}/${pageId}`;

  async function downloadPage(pageId: string): Promise<string> {
    const cachePath = getCachePath(pageId);
    if (!(await cacheFiles.hasFile(cachePath))) {
      const bytes = await apiClient.requestBytes({ path: `/pages/${pageId}` });
      await cacheFiles.writeBytes(cachePath, bytes).catch(throwStorageError);
    }
    return cachePath;
  }

  return {
    async put(itemId, bytes, mime) {
      const { pageId } = await apiClient.requestJson(
        { method: 'POST', path: '/pages', query: { itemId }, file: { bytes, mimeType: mime } },
        putPageResponseSchema,
      );
      // The server has the page, so a full disk must not fail the upload.
      await cacheFiles.writeBytes(getCachePath(pageId), bytes).catch(reportError);
      return pageId;
    },

    get: async (pageId) => cacheFiles.getUri(await downloadPage(pageId)),
    readBytes: async (pageId) => cacheFiles.readBytes(await downloadPage(pageId)),

    async listPageIds(itemId) {
      const request = { path: '/pages', query: { itemId } };
      return (await apiClient.requestJson(request, listPagesResponseSchema)).pageIds;
    },

    async delete(pageId) {
      // The copy goes first, because after a lost response the server no longer lists the page.
      await cacheFiles.deleteFile(getCachePath(pageId));
      await apiClient.sendRequest({ method: 'DELETE', path: `/pages/${pageId}` });
    },

    deleteLocalFiles: () => cacheFiles.deleteDirectory(directoryPath),
  };
};
