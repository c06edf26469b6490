import type { DeviceAdapters } from '@/device/adapters';
import { putPageResponseSchema } from '@/domain/items/page';
import type { ApiClient } from '@/services/apiClient';
import { reportError } from '@/services/appError';
import { getUserPath } from '@/services/storage/userPath';

export interface MediaStore {
  /** Returns the page id. The same `itemId` and `bytes` give the same id and store nothing new. */
  put(itemId: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** Returns the URL of a local file. Rejects with the code `not_found` for a deleted page. */
  get(pageId: string): Promise<string>;
  /** Does nothing if the page does not exist. */
  delete(pageId: string): Promise<void>;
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
  const getCachePath = (pageId: string): string => getUserPath(userId, 'pages', pageId);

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

    async get(pageId) {
      const cachePath = getCachePath(pageId);
      if (!(await cacheFiles.hasFile(cachePath))) {
        await cacheFiles.writeBytes(
          cachePath,
          await apiClient.requestBytes({ path: `/pages/${pageId}` }),
        );
      }
      return cacheFiles.getUri(cachePath);
    },

    async delete(pageId) {
      await apiClient.sendRequest({ method: 'DELETE', path: `/pages/${pageId}` });
      await cacheFiles.deleteFile(getCachePath(pageId));
    },
  };
};
