import { randomUUID } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { type Clock, MINUTE_MS, SECOND_MS } from '@/domain/clock';
import { HttpError } from '@/functions/src/http/httpError';
import { updateDocument } from '@/functions/src/storage/updateDocument';

const MAX_FAILURE_COUNT = 5;
const RESERVATION_TIMEOUT_MS = MINUTE_MS;

export interface AttemptLimit {
  /** The document that counts the attempts of one e-mail address or user. */
  reference: DocumentReference;
  clock: Clock;
  /** Failures expire this long after the latest one, which makes it the lock's duration. */
  lockDurationMs: number;
  lockedErrorCode: string;
  /** Failures are discarded when the latest one precedes this time. */
  resetAtMs?: number;
}

interface AttemptRecord {
  failureCount: number;
  lastFailureAtMs: number;
  /** Attempts in flight. They count against the limit, so parallel requests cannot exceed it. */
  reservations: { id: string; expiresAtMs: number }[];
  /** The TTL policy in firestore.indexes.json deletes the document after this time. */
  deleteAt?: Date;
}

const EMPTY_RECORD: AttemptRecord = { failureCount: 0, lastFailureAtMs: 0, reservations: [] };

function removeExpiredAttempts(record: AttemptRecord, limit: AttemptLimit): AttemptRecord {
  const nowMs = limit.clock.getTimeMs();
  const haveFailuresExpired =
    nowMs >= record.lastFailureAtMs + limit.lockDurationMs ||
    record.lastFailureAtMs < (limit.resetAtMs ?? 0);
  return {
    ...record,
    failureCount: haveFailuresExpired ? 0 : record.failureCount,
    reservations: record.reservations.filter(({ expiresAtMs }) => expiresAtMs > nowMs),
  };
}

function updateRecord(
  limit: AttemptLimit,
  getChanges: (record: AttemptRecord) => Partial<AttemptRecord>,
): Promise<AttemptRecord> {
  return updateDocument<AttemptRecord>(limit.reference, (storedRecord = EMPTY_RECORD) => {
    const record = removeExpiredAttempts(storedRecord, limit);
    const deleteAt = new Date(limit.clock.getTimeMs() + limit.lockDurationMs);
    return { ...record, ...getChanges(record), deleteAt };
  });
}

function assertUnlocked(record: AttemptRecord, limit: AttemptLimit): void {
  if (record.failureCount < MAX_FAILURE_COUNT) return;
  const remainingMs = record.lastFailureAtMs + limit.lockDurationMs - limit.clock.getTimeMs();
  const message = `failureCount (${record.failureCount}) reached the limit`;
  throw new HttpError(429, limit.lockedErrorCode, message, Math.ceil(remainingMs / SECOND_MS));
}

async function reserveAttempt(limit: AttemptLimit): Promise<string> {
  const id = randomUUID();
  await updateRecord(limit, (record) => {
    assertUnlocked(record, limit);
    if (record.failureCount + record.reservations.length >= MAX_FAILURE_COUNT) {
      const message = `${record.reservations.length} attempts are in flight`;
      throw new HttpError(429, 'too_many_requests', message);
    }
    const expiresAtMs = limit.clock.getTimeMs() + RESERVATION_TIMEOUT_MS;
    return { reservations: [...record.reservations, { id, expiresAtMs }] };
  });
  return id;
}

function releaseReservation(
  limit: AttemptLimit,
  reservationId: string,
  getChanges?: (record: AttemptRecord) => Partial<AttemptRecord>,
): Promise<AttemptRecord> {
  return updateRecord(limit, (record) => ({
    ...getChanges?.(record),
    reservations: record.reservations.filter(({ id }) => id !== reservationId),
  }));
}

export async function isLocked(limit: AttemptLimit): Promise<boolean> {
  const record = (await limit.reference.get()).data() as AttemptRecord | undefined;
  return removeExpiredAttempts(record ?? EMPTY_RECORD, limit).failureCount >= MAX_FAILURE_COUNT;
}

/**
 * Returns the result of `verifySecret`, and counts `false` as a failure. A thrown error is not
 * counted. Throws a 429 on the fifth failure and until the lock expires.
 */
export async function runLimitedAttempt(
  limit: AttemptLimit,
  verifySecret: () => Promise<boolean>,
): Promise<boolean> {
  const reservationId = await reserveAttempt(limit);
  const isVerified = await verifySecret().catch(async (error: unknown) => {
    await releaseReservation(limit, reservationId);
    throw error;
  });
  const record = await releaseReservation(limit, reservationId, ({ failureCount }) =>
    isVerified
      ? { failureCount: 0 }
      : { failureCount: failureCount + 1, lastFailureAtMs: limit.clock.getTimeMs() },
  );
  assertUnlocked(record, limit);
  return isVerified;
}
