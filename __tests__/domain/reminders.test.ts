import { buildAppointment, buildLine, buildReturn } from '@/__tests__/support/homeSources';
import { listReminders } from '@/domain/reminders';

function listTimes(sources, time = '2027-03-01T12:00') {
  return listReminders(sources, Date.parse(time)).map(({ timeMs }) => new Date(timeMs));
}

function parseTimes(...localTimes) {
  return localTimes.map((localTime) => new Date(localTime));
}

test('schedules an appointment 24 and 3 hours ahead', () => {
  expect(listTimes({ appointments: [buildAppointment('2027-03-10T14:00')] })).toEqual(
    parseTimes('2027-03-09T14:00', '2027-03-10T11:00'),
  );
});

test('schedules a payment at 10 AM on both sides of a daylight saving transition', () => {
  expect(listTimes({ line: buildLine('2027-03-15') })).toEqual(
    parseTimes('2027-03-12T10:00', '2027-03-15T10:00'),
  );
});

test('keeps the payment reminders while a payment is pending', () => {
  expect(listTimes({ line: buildLine('2027-03-15', { pendingCents: 25_00 }) })).toHaveLength(2);
});

test("schedules this and next year's filing deadlines 14 days and 1 day ahead", () => {
  expect(listTimes({ returns: null })).toEqual(
    parseTimes('2027-04-01T10:00', '2027-04-14T10:00', '2028-04-04T10:00', '2028-04-17T10:00'),
  );
});

test('omits the deadline of a filed return', () => {
  expect(listTimes({ returns: [buildReturn('submitted')] })).toEqual(
    parseTimes('2028-04-04T10:00', '2028-04-17T10:00'),
  );
});

test('omits a reminder whose time has passed', () => {
  expect(listTimes({ line: buildLine('2027-03-02') })).toEqual(parseTimes('2027-03-02T10:00'));
});

test.each([
  ['a paid minimum', { line: buildLine('2027-03-15', { minDueCents: 0 }) }],
  [
    'a cancelled appointment',
    { appointments: [buildAppointment('2027-03-10T14:00', { state: 'cancelled' })] },
  ],
])('schedules nothing for %s', (_description, sources) => {
  expect(listTimes(sources)).toEqual([]);
});
