import { concatBytes } from '@noble/hashes/utils';

import type { FileStore } from '@/device/fileStore';

export interface FakeFileStore extends FileStore {
  bytesByPath: Map<string, Uint8Array>;
}

/** `createUri` lets the preview give each file a URL that a browser can display. */
export function createFakeFileStore(
  rootName: string,
  createUri?: (bytes: Uint8Array) => string,
): FakeFileStore {
  const bytesByPath = new Map<string, Uint8Array>();
  const urisByPath = new Map<string, string | undefined>();
  return {
    bytesByPath,
    getUri: (path) => urisByPath.get(path) ?? `file:///${rootName}/${path}`,
    hasFile: async (path) => bytesByPath.has(path),
    async readBytes(path) {
      const bytes = bytesByPath.get(path);
      if (!bytes) throw new Error(`path (${path}) does not exist`);
      return bytes;
    },
    async writeBytes(path, bytes) {
      bytesByPath.set(path, bytes);
      urisByPath.set(path, createUri?.(bytes));
    },
    async appendBytes(path, bytes) {
      bytesByPath.set(path, concatBytes(bytesByPath.get(path) ?? new Uint8Array(), bytes));
    },
    listFileNames: async (directoryPath) =>
      [...bytesByPath.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: async (path) => void bytesByPath.delete(path),
    async deleteDirectory(directoryPath) {
      for (const path of bytesByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) bytesByPath.delete(path);
      }
    },
  };
}
