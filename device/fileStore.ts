import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

/** Files under one root directory. Paths are relative, because iOS moves the root on an update. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing directories and replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}

export function createFileStore(rootDirectory: Directory): FileStore {
  return {
    getUri: (path) => new File(rootDirectory, path).uri,
    hasFile: async (path) => new File(rootDirectory, path).exists,
    readBytes: (path) => new File(rootDirectory, path).bytes(),

    async writeBytes(path, bytes) {
      const temporaryFile = new File(rootDirectory, `${path}.${randomUUID()}.tmp`);
      temporaryFile.create({ intermediates: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(new File(rootDirectory, path), { overwrite: true });
    },

    async deleteFile(path) {
      const file = new File(rootDirectory, path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (directory.exists) directory.delete();
    },
  };
}

/** Reads and deletes a temporary file that a native module wrote. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
