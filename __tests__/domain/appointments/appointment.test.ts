import {
  isChangeable,
  MAX_UPCOMING_APPOINTMENT_COUNT,
  partitionAppointments,
} from '@/domain/appointments/appointment';
import { groupOpenSlots } from '@/domain/appointments/slot';
import { MINUTE_MS } from '@/domain/clock';
import { buildTranslation } from '@/locales/i18n';

const TIME_MS = Date.parse('2027-03-15T13:00:00Z');

function buildAppointment(minutesUntilStart, state = 'booked') {
  const start = new Date(TIME_MS + minutesUntilStart * MINUTE_MS).toISOString();
  return { start, state, durationMin: 60 };
}

test.each([
  [61, true],
  [60, true],
  [59, false],
])('isChangeable %i minutes before the start is %s', (minutesUntilStart, expected) => {
  expect(isChangeable(buildAppointment(minutesUntilStart), TIME_MS)).toBe(expected);
});

test('upcoming appointments include one in progress and are ordered earliest first', () => {
  const [later, inProgress] = [buildAppointment(500), buildAppointment(-59)];

  expect(partitionAppointments([later, inProgress], TIME_MS).upcoming).toEqual([inProgress, later]);
});

test('past appointments include cancelled ones and are ordered latest first', () => {
  const [ended, cancelled] = [buildAppointment(-60), buildAppointment(500, 'cancelled')];

  expect(partitionAppointments([ended, cancelled], TIME_MS).past).toEqual([cancelled, ended]);
});

test("groupOpenSlots keeps future available slots under the office's date", () => {
  const slots = [
    { start: '2027-03-15T13:00:00Z', localStart: '2027-03-15T09:00', available: true },
    { start: '2027-03-16T13:00:00Z', localStart: '2027-03-16T09:00', available: false },
    { start: '2027-03-18T00:00:00Z', localStart: '2027-03-17T20:00', available: true },
  ];

  expect([...groupOpenSlots(slots, TIME_MS)]).toEqual([['2027-03-17', [slots[2]]]]);
});

test.each(['en', 'es'])('the %s limit message states the configured limit', (language) => {
  expect(buildTranslation(language).errors.appointment_limit_reached).toContain(
    ` ${MAX_UPCOMING_APPOINTMENT_COUNT} `,
  );
});
