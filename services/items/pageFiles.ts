import type { DeviceAdapters } from '@/device/adapters';
import { getFileExtension, type PageMimeType, type PageReference } from '@/domain/items/page';
import { AppError } from '@/services/appError';
import { getUserPath } from '@/services/storage/userPath';

import { throwStorageError } from './storageError';

/** Pages that are not uploaded yet. They are in the document directory, which is never purged. */
export interface PageFiles {
  createFile(bytes: Uint8Array, mimeType: PageMimeType): Promise<PageReference>;
  getUri(fileName: string): string;
  readBytes(fileName: string): Promise<Uint8Array>;
  listFileNames(): Promise<string[]>;
  deleteFiles(fileNames: readonly string[]): Promise<void>;
}

export function createPageFiles(
  { documentFiles, generateUuid }: Pick<DeviceAdapters, 'documentFiles' | 'generateUuid'>,
  userId: string,
): PageFiles {
  const directoryPath = getUserPath(userId, 'pending-pages');
  const getPath = (fileName: string): string => `${directoryPath}/${fileName}`;
  return {
    async createFile(bytes, mimeType) {
      const fileName = `${generateUuid()}.${getFileExtension(mimeType)}`;
      await documentFiles.writeBytes(getPath(fileName), bytes).catch(throwStorageError);
      return { location: 'device', id: fileName };
    },
    getUri: (fileName) => documentFiles.getUri(getPath(fileName)),
    readBytes: (fileName) =>
      documentFiles.readBytes(getPath(fileName)).catch(() => {
        throw new AppError('page_file_unreadable', `fileName (${fileName}) cannot be read`);
      }),
    listFileNames: () => documentFiles.listFileNames(directoryPath),
    async deleteFiles(fileNames) {
      await Promise.all(fileNames.map((fileName) => documentFiles.deleteFile(getPath(fileName))));
    },
  };
}
