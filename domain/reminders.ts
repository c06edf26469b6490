import type { Appointment } from './appointments/appointment';
import { type CalendarDate, toLocalDate } from './calendarDate';
import { HOUR_MS } from './clock';
import type { CreditLine } from './credit/creditLine';
import { getFederalDeadlines } from './federalDeadlines';
import type { TaxReturn } from './returns/taxReturn';
import { isReturnFiled } from './userDeadlines';
import { z } from './zod';

// Android can deliver an inexact alarm an hour late, and cancelling closes an hour before the start.
const APPOINTMENT_LEAD_HOURS = [24, 3];
const PAYMENT_LEAD_DAYS = [3, 0];
const FILING_LEAD_DAYS = [14, 1];
const DELIVERY_HOUR = 10;

export type Reminder = { timeMs: number } & (
  | { kind: 'appointment'; appointment: Appointment }
  | { kind: 'payment'; date: CalendarDate }
  | { kind: 'filing'; date: CalendarDate; taxYear: number }
);

/** What a notification stores, so that pressing it opens the right screen. */
export const reminderTargetSchema = z.union([
  z.object({ kind: z.literal('appointment'), appointmentId: z.string() }),
  z.object({ kind: z.enum(['payment', 'filing']) }),
]);
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

/** A source that has not loaded is undefined and yields no reminder. */
interface ReminderSources {
  appointments?: readonly Appointment[];
  line?: CreditLine | null;
  returns?: readonly TaxReturn[] | null;
}

/** Returns `DELIVERY_HOUR` in the device's time zone, `leadDays` before `date`. */
function getDeliveryTimeMs(date: CalendarDate, leadDays: number): number {
  const deliveryDate = toLocalDate(date);
  deliveryDate.setDate(deliveryDate.getDate() - leadDays);
  return deliveryDate.setHours(DELIVERY_HOUR);
}

function listAppointmentReminders(appointment: Appointment): Reminder[] {
  if (appointment.state !== 'booked') return [];
  return APPOINTMENT_LEAD_HOURS.map((leadHours) => ({
    kind: 'appointment',
    appointment,
    timeMs: Date.parse(appointment.start) - leadHours * HOUR_MS,
  }));
}

/** A pending payment keeps the reminders, because it can fail while the app is closed. */
function listPaymentReminders({ minDueCents, dueDate }: CreditLine): Reminder[] {
  if (minDueCents === 0) return [];
  return PAYMENT_LEAD_DAYS.map((leadDays) => ({
    kind: 'payment',
    date: dueDate,
    timeMs: getDeliveryTimeMs(dueDate, leadDays),
  }));
}

function listFilingReminders(taxYear: number): Reminder[] {
  const date = getFederalDeadlines(taxYear).filing;
  return FILING_LEAD_DAYS.map((leadDays) => ({
    kind: 'filing',
    date,
    taxYear,
    timeMs: getDeliveryTimeMs(date, leadDays),
  }));
}

/** Returns the reminders after `nowMs`, earliest first. */
export function listReminders(
  { appointments = [], line, returns }: ReminderSources,
  nowMs: number,
): Reminder[] {
  const year = new Date(nowMs).getFullYear();
  // The current year is included for a user who does not open the app again before next April.
  const unfiledYears = [year - 1, year].filter(
    (taxYear) => returns !== undefined && !isReturnFiled(returns, taxYear),
  );
  return [
    ...appointments.flatMap(listAppointmentReminders),
    ...(line ? listPaymentReminders(line) : []),
    ...unfiledYears.flatMap(listFilingReminders),
  ]
    .filter(({ timeMs }) => timeMs > nowMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

export function getReminderTarget(reminder: Reminder): ReminderTarget {
  return reminder.kind === 'appointment'
    ? { kind: reminder.kind, appointmentId: reminder.appointment.id }
    : { kind: reminder.kind };
}
