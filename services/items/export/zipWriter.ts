import { Zip, ZipDeflate } from 'fflate';

export interface ZipWriter {
  addFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory, which completes the archive. */
  close(): Promise<void>;
}

/** Streams an archive to `appendBytes`, holding one file at a time. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  return {
    async addFile(path, bytes) {
      // JPEGs and PDFs are already compressed, but streaming readers accept a trailing size
      // descriptor only on a deflated entry.
      const file = new ZipDeflate(path, { level: 0 });
      zip.add(file);
      file.push(bytes, true);
      await flushChunks();
    },
    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
