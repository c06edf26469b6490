import { randomUUID } from 'node:crypto';

import {
  type Appointment,
  type BookingRequest,
  isUpcoming,
  MAX_UPCOMING_APPOINTMENT_COUNT,
} from '@/domain/appointments/appointment';
import { SLOT_DURATION_MINUTES } from '@/domain/appointments/slot';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { getOffice } from '@/functions/src/locations/locationDirectory';

import {
  type AppointmentRecord,
  getAppointmentRecords,
  getBookingLock,
  toAppointment,
  toLocationSummary,
} from './records';
import { reserveSlot, runReservationTransaction } from './slots';

function assertBelowAppointmentLimit(upcomingCount: number): void {
  if (upcomingCount >= MAX_UPCOMING_APPOINTMENT_COUNT) {
    throw new HttpError(
      409,
      'appointment_limit_reached',
      `upcomingCount (${upcomingCount}) has reached the limit (${MAX_UPCOMING_APPOINTMENT_COUNT})`,
    );
  }
}

/**
 * If the user already holds the slot, returns that appointment with the request's service and note.
 * A retry after a lost response therefore needs no idempotency key.
 */
export function bookAppointment(
  dependencies: ServerDependencies,
  userId: string,
  request: BookingRequest,
): Promise<{ appointment: Appointment; isCreated: boolean }> {
  const { firestore, clock, dataDirectory } = dependencies;
  const office = getOffice(dataDirectory, request.officeId);
  const records = getAppointmentRecords(firestore, userId);
  const bookingLock = getBookingLock(firestore, userId);

  return runReservationTransaction(firestore, async (transaction) => {
    await transaction.get(bookingLock);
    const upcomingRecords = (await records.where('state', '==', 'booked').get()).docs
      .map((document) => document.data())
      .filter((record) => isUpcoming(record, clock.getTimeMs()));
    const existingRecord = upcomingRecords.find(
      ({ officeId, start }) => officeId === request.officeId && start === request.start,
    );
    const record: AppointmentRecord = {
      ...request,
      id: existingRecord?.id ?? randomUUID(),
      userId,
      office: toLocationSummary(office),
      timeZone: office.timeZone,
      durationMin: SLOT_DURATION_MINUTES,
      state: 'booked',
    };
    if (!existingRecord) {
      assertBelowAppointmentLimit(upcomingRecords.length);
      await reserveSlot(dependencies, transaction, record);
    }
    transaction.set(records.doc(record.id), record).set(bookingLock, {});
    return { appointment: toAppointment(dataDirectory, record), isCreated: !existingRecord };
  });
}
