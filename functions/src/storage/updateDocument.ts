import { type DocumentData, type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { HttpError } from '@/functions/src/http/httpError';

const MAX_ATTEMPT_COUNT = 50;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function isWriteConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes((error as { code: GrpcStatus }).code);
}

/**
 * Writes `getNextData(currentData)` with optimistic concurrency: after a concurrent write it reads
 * the document and calls `getNextData` again. Unlike a transaction, it holds no lock.
 * It writes nothing if `getNextData` returns `currentData` itself.
 */
export async function updateDocument<Data extends DocumentData>(
  reference: DocumentReference,
  getNextData: (currentData: Data | undefined) => Data,
): Promise<Data> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const snapshot = await reference.get();
    const currentData = snapshot.data() as Data | undefined;
    const nextData = getNextData(currentData);
    if (nextData === currentData) return nextData;
    try {
      if (snapshot.exists)
        await reference.update(nextData, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(nextData);
      return nextData;
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  }
  throw new HttpError(
    503,
    'server_busy',
    `${reference.parent.id} had ${MAX_ATTEMPT_COUNT} write conflicts`,
  );
}
