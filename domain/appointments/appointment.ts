import { HOUR_MS, MINUTE_MS } from '@/domain/clock';
import { locationSummarySchema } from '@/domain/locations/location';
import { idSchema, trimToNull } from '@/domain/validation';
import { z } from '@/domain/zod';

import { slotTimeSchema } from './slot';

export const APPOINTMENT_SERVICES = ['prep', 'review', 'question'] as const;
export type AppointmentService = (typeof APPOINTMENT_SERVICES)[number];

export const MAX_UPCOMING_APPOINTMENT_COUNT = 3;
export const MAX_APPOINTMENT_NOTE_LENGTH = 500;
const MIN_CHANGE_NOTICE_MS = HOUR_MS;

/** What a user chooses when booking or rescheduling. */
export const appointmentDetailsSchema = z.object({
  service: z.enum(APPOINTMENT_SERVICES),
  start: z.pipe(
    z.iso.datetime({ offset: true }),
    z.transform((text) => new Date(text).toISOString()),
  ),
  note: z.pipe(
    z._default(
      z.nullable(z.string().check(z.trim(), z.maxLength(MAX_APPOINTMENT_NOTE_LENGTH))),
      null,
    ),
    z.transform((text) => trimToNull(text ?? '')),
  ),
});
export type AppointmentDetails = z.infer<typeof appointmentDetailsSchema>;

export const bookingRequestSchema = z.extend(appointmentDetailsSchema, { officeId: idSchema });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const appointmentSchema = z.extend(slotTimeSchema, {
  id: z.string(),
  userId: z.string(),
  officeId: z.string(),
  office: locationSummarySchema,
  service: z.enum(APPOINTMENT_SERVICES),
  durationMin: z.int(),
  note: z.nullable(z.string()),
  state: z.enum(['booked', 'cancelled', 'completed']),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const appointmentListSchema = z.object({ appointments: z.array(appointmentSchema) });

type AppointmentTiming = Pick<Appointment, 'start' | 'durationMin' | 'state'>;

export function getEndTimeMs({ start, durationMin }: AppointmentTiming): number {
  return Date.parse(start) + durationMin * MINUTE_MS;
}

/** An appointment stays upcoming until it ends, so a user who is late still finds it. */
export function isUpcoming(appointment: AppointmentTiming, timeMs: number): boolean {
  return appointment.state === 'booked' && timeMs < getEndTimeMs(appointment);
}

/** Returns true if the user can cancel or reschedule the appointment at `timeMs`. */
export function isChangeable({ start, state }: AppointmentTiming, timeMs: number): boolean {
  return state === 'booked' && Date.parse(start) - timeMs >= MIN_CHANGE_NOTICE_MS;
}

/** `upcoming` is ordered earliest first, and `past` latest first. */
export function partitionAppointments(
  appointments: readonly Appointment[],
  timeMs: number,
): { upcoming: Appointment[]; past: Appointment[] } {
  const sortedAppointments = [...appointments].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  return {
    upcoming: sortedAppointments.filter((appointment) => isUpcoming(appointment, timeMs)),
    past: sortedAppointments.filter((appointment) => !isUpcoming(appointment, timeMs)).reverse(),
  };
}
