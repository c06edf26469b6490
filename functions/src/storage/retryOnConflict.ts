import { GrpcStatus } from 'firebase-admin/firestore';

import { HttpError } from '@/functions/src/http/httpError';

const MAX_ATTEMPT_COUNT = 50;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Optimistic concurrency: calls `readAndWrite` again whenever its write fails a precondition.
 * Unlike a transaction, it holds no lock, so one user's request never waits for another's.
 */
export async function retryOnConflict<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) throw error;
    }
  }
  throw new HttpError(503, 'server_busy', `The write had ${MAX_ATTEMPT_COUNT} conflicts`);
}
