import type { DeviceAdapters } from '@/device/adapters';
import { getUserPath } from '@/services/storage/userPath';

/** Pages that are not uploaded yet. They are in the document directory, which is never purged. */
export interface PageFiles {
  /** Returns the new file's name. */
  createFile(bytes: Uint8Array): Promise<string>;
  getUri(fileName: string): string;
  readBytes(fileName: string): Promise<Uint8Array>;
  deleteFiles(fileNames: readonly string[]): Promise<void>;
}

export function createPageFiles(
  { documentFiles, generateUuid }: Pick<DeviceAdapters, 'documentFiles' | 'generateUuid'>,
  userId: string,
): PageFiles {
  const getPath = (fileName: string): string => getUserPath(userId, 'pending-pages', fileName);
  return {
    async createFile(bytes) {
      const fileName = `${generateUuid()}.jpg`;
      await documentFiles.writeBytes(getPath(fileName), bytes);
      return fileName;
    },
    getUri: (fileName) => documentFiles.getUri(getPath(fileName)),
    readBytes: (fileName) => documentFiles.readBytes(getPath(fileName)),
    async deleteFiles(fileNames) {
      await Promise.all(fileNames.map((fileName) => documentFiles.deleteFile(getPath(fileName))));
    },
  };
}
