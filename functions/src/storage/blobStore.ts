import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** A Firestore field holds at most 1,048,487 bytes. */
const CHUNK_SIZE_BYTES = 1_000_000;

/** Immutable binary objects. A `blobId` includes a hash of the bytes, so `put` is idempotent. */
export interface BlobStore {
  put(blobId: string, bytes: Buffer): Promise<void>;
  /** Returns null if `blobId` is not stored. */
  get(blobId: string): Promise<Buffer | null>;
  delete(blobId: string): Promise<void>;
}

export function createFirestoreBlobStore(firestore: Firestore): BlobStore {
  const getChunks = (blobId: string): CollectionReference =>
    firestore.collection('blobs').doc(blobId).collection('chunks');

  return {
    async put(blobId, bytes) {
      const chunkCount = Math.ceil(bytes.length / CHUNK_SIZE_BYTES);
      const writes = Array.from({ length: chunkCount }, (_, index) => {
        const chunk = bytes.subarray(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES);
        return getChunks(blobId).doc(String(index)).set({ index, chunkCount, bytes: chunk });
      });
      await Promise.all(writes);
    },

    async get(blobId) {
      const { docs: chunks } = await getChunks(blobId).orderBy('index').get();
      // An interrupted put or delete leaves fewer than chunkCount chunks.
      if (chunks.length !== chunks[0]?.get('chunkCount')) return null;
      return Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
    },

    async delete(blobId) {
      const chunks = await getChunks(blobId).listDocuments();
      await Promise.all(chunks.map((chunk) => chunk.delete()));
    },
  };
}
