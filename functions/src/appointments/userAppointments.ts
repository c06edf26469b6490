import type { Firestore } from 'firebase-admin/firestore';

import {
  type Appointment,
  type AppointmentDetails,
  isChangeable,
} from '@/domain/appointments/appointment';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';

import {
  type AppointmentRecord,
  getAppointmentRecords,
  getBookingLock,
  getReservationReference,
  readAppointmentRecord,
  toAppointment,
} from './records';
import { reserveSlot, runReservationTransaction } from './slots';

function assertChangeable(record: AppointmentRecord, timeMs: number): void {
  if (record.state !== 'booked') {
    throw new HttpError(409, 'appointment_not_booked', `state (${record.state}) is not booked`);
  }
  if (!isChangeable(record, timeMs)) {
    throw new HttpError(
      409,
      'appointment_change_too_late',
      `start (${record.start}) is less than 1 hour in the future`,
    );
  }
}

export async function listUserAppointments(
  { firestore, dataDirectory }: ServerDependencies,
  userId: string,
): Promise<Appointment[]> {
  const { docs } = await getAppointmentRecords(firestore, userId).orderBy('start').get();
  return docs.map((document) => toAppointment(dataDirectory, document.data()));
}

/** Frees the slot. Cancelling a cancelled appointment changes nothing. */
export function cancelAppointment(
  { firestore, clock, dataDirectory }: ServerDependencies,
  userId: string,
  appointmentId: string,
): Promise<Appointment> {
  const reference = getAppointmentRecords(firestore, userId).doc(appointmentId);
  return firestore.runTransaction(async (transaction) => {
    const record = await readAppointmentRecord(transaction, reference);
    if (record.state !== 'cancelled') {
      assertChangeable(record, clock.getTimeMs());
      transaction.delete(getReservationReference(firestore, record));
      transaction.update(reference, { state: 'cancelled' });
    }
    return toAppointment(dataDirectory, { ...record, state: 'cancelled' });
  });
}

/** Reserves the new slot and frees the old one atomically, so a refusal keeps the old slot. */
export function rescheduleAppointment(
  dependencies: ServerDependencies,
  userId: string,
  appointmentId: string,
  details: AppointmentDetails,
): Promise<Appointment> {
  const { firestore, clock, dataDirectory } = dependencies;
  const reference = getAppointmentRecords(firestore, userId).doc(appointmentId);
  return runReservationTransaction(firestore, async (transaction) => {
    const record = await readAppointmentRecord(transaction, reference);
    const nextRecord = { ...record, ...details };
    const isSlotHeld = record.state === 'booked' && record.start === details.start;
    if (!isSlotHeld) {
      assertChangeable(record, clock.getTimeMs());
      await reserveSlot(dependencies, transaction, nextRecord);
      transaction.delete(getReservationReference(firestore, record));
    }
    transaction.set(reference, nextRecord);
    return toAppointment(dataDirectory, nextRecord);
  });
}

/**
 * Deletes the user's appointments and frees their slots. It is idempotent. Call it before deleting
 * `users/{userId}` recursively, because it finds the reservations through the appointments.
 */
export function deleteUserAppointments(firestore: Firestore, userId: string): Promise<void> {
  const bookingLock = getBookingLock(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    await transaction.get(bookingLock);
    const references = await getAppointmentRecords(firestore, userId).listDocuments();
    const snapshots = await Promise.all(references.map((reference) => transaction.get(reference)));
    for (const snapshot of snapshots) {
      const record = snapshot.data();
      // The slot of a cancelled appointment may now be another user's.
      if (record && record.state !== 'cancelled') {
        transaction.delete(getReservationReference(firestore, record));
      }
      transaction.delete(snapshot.ref);
    }
    transaction.delete(bookingLock);
  });
}
