import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import type { Appointment } from '@/domain/appointments/appointment';
import { type LocationSummary, locationSummarySchema } from '@/domain/locations/location';
import { createNotFoundError } from '@/functions/src/http/httpError';
import { findOffice } from '@/functions/src/locations/locationDirectory';

import { toSlotTime } from './officeTime';

/** `office` and `timeZone` are copies, so an appointment outlives its office's row. */
export interface AppointmentRecord extends Omit<Appointment, 'localStart' | 'zoneName'> {
  timeZone: string;
}

/** Exists for each booked or completed appointment. Its document id is `start`. */
export interface Reservation {
  start: string;
  userId: string;
  appointmentId: string;
}

export function getAppointmentRecords(
  firestore: Firestore,
  userId: string,
): CollectionReference<AppointmentRecord> {
  return firestore.collection(
    `users/${userId}/appointments`,
  ) as CollectionReference<AppointmentRecord>;
}

export async function readAppointmentRecord(
  transaction: Transaction,
  reference: DocumentReference<AppointmentRecord>,
): Promise<AppointmentRecord> {
  const record = (await transaction.get(reference)).data();
  if (!record) throw createNotFoundError('appointmentId', reference.id);
  return record;
}

/**
 * A transaction reads and writes this empty document to serialize changes to the set of a user's
 * appointments. A query inside the transaction would lock an index range instead of one document.
 */
export function getBookingLock(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`users/${userId}/locks/booking`);
}

export function getReservations(
  firestore: Firestore,
  officeId: string,
): CollectionReference<Reservation> {
  return firestore.collection(
    `offices/${officeId}/reservations`,
  ) as CollectionReference<Reservation>;
}

export function getReservationReference(
  firestore: Firestore,
  { officeId, start }: AppointmentRecord,
): DocumentReference<Reservation> {
  return getReservations(firestore, officeId).doc(start);
}

/** Drops every field that is not part of the summary. */
export function toLocationSummary(location: LocationSummary): LocationSummary {
  return locationSummarySchema.parse(location);
}

/** Uses the office's current name, address and phone while the directory lists it. */
export function toAppointment(
  dataDirectory: string,
  { timeZone, ...record }: AppointmentRecord,
): Appointment {
  const office = toLocationSummary(findOffice(dataDirectory, record.officeId) ?? record.office);
  return { ...record, ...toSlotTime(record.start, timeZone), office };
}
