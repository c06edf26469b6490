import type { Appointment } from '@/domain/appointments/appointment';
import { DAY_MS } from '@/domain/clock';
import type { Profile } from '@/domain/profile';
import { z } from '@/domain/zod';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';
import { getOffice } from '@/functions/src/locations/locationDirectory';

import {
  getAppointmentRecords,
  getReservations,
  readAppointmentRecord,
  type Reservation,
  toAppointment,
} from './records';

const MAX_RANGE_DAYS = 92;

/** `from` is included and `to` is excluded. */
export const timeRangeSchema = z
  .object({ from: z.iso.datetime({ offset: true }), to: z.iso.datetime({ offset: true }) })
  .check(
    z.refine(({ from, to }) => {
      const durationMs = Date.parse(to) - Date.parse(from);
      return durationMs > 0 && durationMs <= MAX_RANGE_DAYS * DAY_MS;
    }, `to must be after from, by at most ${MAX_RANGE_DAYS} days`),
  );

interface OfficeAppointment extends Appointment {
  /** Null if the user has no profile. */
  contact: Pick<Profile, 'displayName' | 'email'> | null;
}

/** Returns null if the user's account was deleted after the reservation was read. */
async function findOfficeAppointment(
  { firestore, dataDirectory }: ServerDependencies,
  { userId, appointmentId }: Reservation,
): Promise<OfficeAppointment | null> {
  const [recordSnapshot, profileSnapshot] = await Promise.all([
    getAppointmentRecords(firestore, userId).doc(appointmentId).get(),
    firestore.collection('users').doc(userId).get(),
  ]);
  const record = recordSnapshot.data();
  if (!record) return null;
  const profile = profileSnapshot.data() as Profile | undefined;
  const contact = profile ? { displayName: profile.displayName, email: profile.email } : null;
  return { ...toAppointment(dataDirectory, record), contact };
}

/** Returns the booked and completed appointments that start in the range, earliest first. */
export async function listOfficeAppointments(
  dependencies: ServerDependencies,
  officeId: string,
  { from, to }: z.infer<typeof timeRangeSchema>,
): Promise<OfficeAppointment[]> {
  const { docs } = await getReservations(dependencies.firestore, officeId)
    .where('start', '>=', new Date(from).toISOString())
    .where('start', '<', new Date(to).toISOString())
    .orderBy('start')
    .get();
  // Throws for a mistyped officeId. An office that left the directory still lists its appointments.
  if (docs.length === 0) getOffice(dependencies.dataDirectory, officeId);
  const appointments = await Promise.all(
    docs.map((document) => findOfficeAppointment(dependencies, document.data())),
  );
  return appointments.filter((appointment) => appointment !== null);
}

/** Completing a completed appointment changes nothing. */
export async function completeAppointment(
  { firestore, clock }: ServerDependencies,
  officeId: string,
  appointmentId: string,
): Promise<void> {
  const { docs } = await getReservations(firestore, officeId)
    .where('appointmentId', '==', appointmentId)
    .get();
  const reservation = docs[0]?.data();
  if (!reservation) throw createNotFoundError('appointmentId', appointmentId);

  const reference = getAppointmentRecords(firestore, reservation.userId).doc(appointmentId);
  await firestore.runTransaction(async (transaction) => {
    const { state, start } = await readAppointmentRecord(transaction, reference);
    if (state === 'cancelled') throw createNotFoundError('appointmentId', appointmentId);
    if (Date.parse(start) > clock.getTimeMs()) {
      throw new HttpError(409, 'appointment_not_started', `start (${start}) is in the future`);
    }
    transaction.update(reference, { state: 'completed' });
  });
}
