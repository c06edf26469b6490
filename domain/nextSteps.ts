import { type Appointment, partitionAppointments } from './appointments/appointment';
import { getLocalDate } from './appointments/slot';
import { type CalendarDate, getYear, toCalendarDate } from './calendarDate';
import { DAY_MS } from './clock';
import { type CreditLine, getMinimumPaymentCents } from './credit/creditLine';
import { lacksAcknowledgment } from './items/donationRecords';
import type { CapturedItem } from './items/item';
import type { TaxReturn } from './returns/taxReturn';
import {
  type DeadlineSources,
  isReturnFiled,
  listUserDeadlines,
  type UserDeadline,
} from './userDeadlines';

const MAX_STEP_COUNT = 3;
const PAYMENT_NOTICE_DAYS = 14;
const DEADLINE_NOTICE_DAYS = 30;
const URGENT_NOTICE_DAYS = 1;

export type NextStep =
  | { kind: 'rejectedReturn'; taxReturn: TaxReturn }
  | { kind: 'paymentDue'; date: CalendarDate; isOverdue: boolean }
  | { kind: 'failedUpload'; item: CapturedItem; itemCount: number }
  | { kind: 'appointment'; date: CalendarDate; appointment: Appointment }
  | { kind: 'missingAcknowledgment'; item: CapturedItem }
  | { kind: 'federalDeadline'; date: CalendarDate; deadline: UserDeadline };

/** A source that has not loaded is undefined and yields no step. */
export interface NextStepSources extends DeadlineSources {
  line?: CreditLine | null;
  items?: readonly CapturedItem[];
  appointments?: readonly Appointment[];
}

function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return (Date.parse(date) - Date.parse(today)) / DAY_MS;
}

function findRejectedReturn({ returns }: NextStepSources): NextStep | undefined {
  const taxReturn = returns?.find(({ status }) => status === 'rejected');
  return taxReturn && { kind: 'rejectedReturn', taxReturn };
}

/** Pending payments count, so that the step does not invite a second payment. */
function findPaymentDue({ line }: NextStepSources, today: CalendarDate): NextStep | undefined {
  if (!line || countDaysUntil(line.dueDate, today) > PAYMENT_NOTICE_DAYS) return undefined;
  if (getMinimumPaymentCents(line) === 0) return undefined;
  return { kind: 'paymentDue', date: line.dueDate, isOverdue: line.dueDate < today };
}

function findFailedUpload({ items = [] }: NextStepSources): NextStep | undefined {
  const failedItems = items.filter(({ state }) => state === 'failed');
  const [item] = failedItems;
  return item && { kind: 'failedUpload', item, itemCount: failedItems.length };
}

function findAppointment(
  { appointments = [] }: NextStepSources,
  nowMs: number,
): NextStep | undefined {
  const [appointment] = partitionAppointments(appointments, nowMs).upcoming;
  return appointment && { kind: 'appointment', date: getLocalDate(appointment), appointment };
}

/** An acknowledgment counts only if the donor has it before the year's return is filed. */
function findMissingAcknowledgment(
  { items = [], returns }: NextStepSources,
  today: CalendarDate,
): NextStep | undefined {
  if (returns === undefined) return undefined;
  const item = items
    .filter(lacksAcknowledgment)
    .find(({ taxYear }) => taxYear >= getYear(today) - 1 && !isReturnFiled(returns, taxYear));
  return item && { kind: 'missingAcknowledgment', item };
}

function listDeadlineSteps(sources: NextStepSources, today: CalendarDate): NextStep[] {
  return listUserDeadlines(sources, today)
    .filter(({ date }) => countDaysUntil(date, today) <= DEADLINE_NOTICE_DAYS)
    .map((deadline) => ({ kind: 'federalDeadline', date: deadline.date, deadline }));
}

function isUrgent(step: NextStep, today: CalendarDate): boolean {
  if (step.kind === 'rejectedReturn') return true;
  return 'date' in step && countDaysUntil(step.date, today) <= URGENT_NOTICE_DAYS;
}

/** Orders the steps by kind, except that a step due by tomorrow precedes those that can wait. */
export function listNextSteps(sources: NextStepSources, nowMs: number): NextStep[] {
  const today = toCalendarDate(new Date(nowMs));
  const steps = [
    findRejectedReturn(sources),
    findPaymentDue(sources, today),
    findFailedUpload(sources),
    findAppointment(sources, nowMs),
    findMissingAcknowledgment(sources, today),
    ...listDeadlineSteps(sources, today),
  ].filter((step) => step !== undefined);
  return [
    ...steps.filter((step) => isUrgent(step, today)),
    ...steps.filter((step) => !isUrgent(step, today)),
  ].slice(0, MAX_STEP_COUNT);
}
