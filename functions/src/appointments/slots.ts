import { type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import { BOOKING_WINDOW_DAYS, type Slot, SLOT_DURATION_MINUTES } from '@/domain/appointments/slot';
import { MINUTE_MS } from '@/domain/clock';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { getOffice, type Office } from '@/functions/src/locations/locationDirectory';

import { listSlotStarts, toSlotTime } from './officeTime';
import { type AppointmentRecord, getReservationReference, getReservations } from './records';

const SLOT_DURATION_MS = SLOT_DURATION_MINUTES * MINUTE_MS;

function createSlotUnavailableError(): HttpError {
  return new HttpError(409, 'slot_unavailable', 'Slot no longer available');
}

export async function listSlots(
  { firestore, clock, dataDirectory }: ServerDependencies,
  officeId: string,
): Promise<Slot[]> {
  const office = getOffice(dataDirectory, officeId);
  const timeMs = clock.getTimeMs();
  const reservations = await getReservations(firestore, officeId)
    .where('start', '>', new Date(timeMs - SLOT_DURATION_MS).toISOString())
    .get();
  const reservedStartsMs = reservations.docs.map((document) => Date.parse(document.data().start));
  return listSlotStarts(office, timeMs).map((start) => {
    const startMs = Date.parse(start);
    const available = reservedStartsMs.every(
      (reservedStartMs) => Math.abs(reservedStartMs - startMs) >= SLOT_DURATION_MS,
    );
    return { ...toSlotTime(start, office.timeZone), available };
  });
}

function assertSlotIsOffered(office: Office, start: string, timeMs: number): void {
  if (Date.parse(start) <= timeMs) {
    throw new HttpError(400, 'slot_in_past', `start (${start}) is not in the future`);
  }
  if (!listSlotStarts(office, timeMs).includes(start)) {
    throw new HttpError(
      400,
      'slot_not_offered',
      `start (${start}) is not a slot in the office's hours within ${BOOKING_WINDOW_DAYS} days`,
    );
  }
}

/** Searches a range, because a change of an office's opening time shifts its slots. */
async function assertNoOverlap(
  firestore: Firestore,
  { id, userId, officeId, start }: AppointmentRecord,
): Promise<void> {
  const { docs } = await getReservations(firestore, officeId)
    .where('start', '>', new Date(Date.parse(start) - SLOT_DURATION_MS).toISOString())
    .where('start', '<', new Date(Date.parse(start) + SLOT_DURATION_MS).toISOString())
    .get();
  for (const document of docs) {
    const reservation = document.data();
    const isBeingReplaced = reservation.appointmentId === id;
    // The booking lock makes this transaction retry, and the retry returns that appointment.
    const isConcurrentRepeat = reservation.userId === userId && reservation.start === start;
    if (!isBeingReplaced && !isConcurrentRepeat) throw createSlotUnavailableError();
  }
}

/**
 * Adds the reservation of `record` to a transaction of `runReservationTransaction`. The transaction
 * does not read the reservation, so competing users hold no lock: the first `create` succeeds.
 */
export async function reserveSlot(
  { firestore, clock, dataDirectory }: ServerDependencies,
  transaction: Transaction,
  record: AppointmentRecord,
): Promise<void> {
  const { id: appointmentId, userId, officeId, start } = record;
  assertSlotIsOffered(getOffice(dataDirectory, officeId), start, clock.getTimeMs());
  await assertNoOverlap(firestore, record);
  transaction.create(getReservationReference(firestore, record), { start, userId, appointmentId });
}

/** Throws a 409, with nothing written, if the slot that `update` reserves is already reserved. */
export async function runReservationTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await firestore.runTransaction(update);
  } catch (error) {
    const isReserved = (error as { code: unknown }).code === GrpcStatus.ALREADY_EXISTS;
    throw isReserved ? createSlotUnavailableError() : error;
  }
}
