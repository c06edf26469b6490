import type { DeviceAdapters } from '@/device/adapters';
import { throwStorageError } from '@/services/items/storageError';
import { getUserPath } from '@/services/storage/userPath';

export interface ExportFile {
  uri: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
  delete(): Promise<void>;
}

/** Files for the share sheet. A recipient may read one later, so they stay until the next start. */
export interface ExportFiles {
  /** Each file has its own directory, so two exports of one name never overwrite each other. */
  createFile(fileName: string, bytes: Uint8Array): Promise<ExportFile>;
  deleteAllFiles(): Promise<void>;
}

export function createExportFiles(
  { cacheFiles, generateUuid }: Pick<DeviceAdapters, 'cacheFiles' | 'generateUuid'>,
  userId: string,
): ExportFiles {
  const directoryPath = getUserPath(userId, 'item-exports');
  return {
    async createFile(fileName, initialBytes) {
      const path = `${directoryPath}/${generateUuid()}/${fileName}`;
      await cacheFiles.writeBytes(path, initialBytes).catch(throwStorageError);
      return {
        uri: cacheFiles.getUri(path),
        appendBytes: (bytes) => cacheFiles.appendBytes(path, bytes).catch(throwStorageError),
        delete: () => cacheFiles.deleteFile(path),
      };
    },
    deleteAllFiles: () => cacheFiles.deleteDirectory(directoryPath),
  };
}
