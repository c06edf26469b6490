import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';

/** Files under one root directory. Paths are relative, because iOS moves the root on an update. */
export interface FileStore {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing directories and replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to a file that `writeBytes` created. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns no names if the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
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

    async appendBytes(path, bytes) {
      // On a full disk iOS crashes in `write({ append: true })`, whereas a handle throws.
      const handle = new File(rootDirectory, path).open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async listFileNames(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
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

/** Deletes a copy of the user's photo or document that a native module left in the cache. */
export function deleteTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The system purges the cache directory, so a failure here must not fail the import.
  }
}
