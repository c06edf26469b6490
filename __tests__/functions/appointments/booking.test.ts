import { MONDAY_STARTS, startOfficeApi } from '@/__tests__/support/locationApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { createTestUser } from '@/dev/seed/users';

const [START] = MONDAY_STARTS;

function listStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

test('creates a booked appointment', async () => {
  const { bookSlot, officeId, user } = await startOfficeApi();

  const { status, body } = await bookSlot(START, { service: 'review', note: ' Two W-2s ' });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    userId: user.id,
    officeId,
    office: { name: 'Oficina Peña', phone: '+12125550100' },
    service: 'review',
    start: START,
    localStart: '2027-03-15T09:00',
    zoneName: 'EDT',
    durationMin: 60,
    note: 'Two W-2s',
    state: 'booked',
  });
});

test.each([
  ['America/New_York', '2027-03-15T13:00:00.000Z'],
  ['America/Phoenix', '2027-03-15T16:00:00.000Z'],
])('on March 12, stores March 15 at 09:00 in %s as %s', async (timeZone, expectedStart) => {
  const { bookSlot, listSlots, dependencies, user } = await startOfficeApi({ time_zone: timeZone });
  const slot = (await listSlots()).find(({ localStart }) => localStart === '2027-03-15T09:00');

  const { body } = await bookSlot(slot.start);

  const document = await dependencies.firestore
    .doc(`users/${user.id}/appointments/${body.id}`)
    .get();
  expect(document.data().start).toBe(expectedStart);
});

test('gives one of 50 concurrent users the slot, and 409 to the others', async () => {
  const { bookSlotAs, createUserClient } = await startOfficeApi();
  const users = await Promise.all(Array.from({ length: 50 }, () => createTestUser()));

  const responses = await Promise.all(
    users.map((user) => bookSlotAs(createUserClient(user), START)),
  );

  expect(listStatuses(responses)).toEqual([201, ...Array(49).fill(409)]);
  expect(responses.flatMap(({ body }) => body.error?.message ?? [])).toEqual(
    Array(49).fill('Slot no longer available'),
  );
});

test('treats two notations of one instant as the same slot', async () => {
  const { bookSlot, bookSlotAsNewUser } = await startOfficeApi();
  await bookSlotAsNewUser(START);

  expectApiError(await bookSlot('2027-03-15T09:00:00-04:00'), 409, 'slot_unavailable');
});

test('returns the same appointment for a repeated request', async () => {
  const { bookSlot } = await startOfficeApi();
  const { body } = await bookSlot(START);

  expect(await bookSlot(START)).toMatchObject({ status: 200, body });
});

test('returns the same appointment for two concurrent requests of one user', async () => {
  const { bookSlot } = await startOfficeApi();

  const responses = await Promise.all([bookSlot(START), bookSlot(START)]);

  expect(listStatuses(responses)).toEqual([200, 201]);
  expect(responses[0].body).toEqual(responses[1].body);
});

test('keeps the note of a repeated request', async () => {
  const { bookSlot, listAppointments } = await startOfficeApi();
  await bookSlot(START);

  await bookSlot(START, { note: 'Edited' });

  expect(await listAppointments()).toMatchObject([{ note: 'Edited' }]);
});

test.each([
  ['a past slot', '2027-03-12T15:00:00Z', 'slot_in_past'],
  ['a time before opening', '2027-03-15T12:00:00Z', 'slot_not_offered'],
  ['the closing time', '2027-03-15T21:00:00Z', 'slot_not_offered'],
  ['a closed day', '2027-03-13T15:00:00Z', 'slot_not_offered'],
  ['a time between two slots', '2027-03-15T13:30:00Z', 'slot_not_offered'],
  ['a day beyond the booking window', '2027-05-11T13:00:00Z', 'slot_not_offered'],
  ['a time without an offset', '2027-03-15T09:00:00', 'invalid_request'],
])('returns 400 for %s', async (_description, start, expectedCode) => {
  const { bookSlot } = await startOfficeApi();

  expectApiError(await bookSlot(start), 400, expectedCode);
});

test.each([
  ['an unknown service', { service: 'audit' }],
  ['a note of 501 characters', { note: 'x'.repeat(501) }],
])('returns 400 for %s', async (_description, fields) => {
  const { bookSlot } = await startOfficeApi();

  expectApiError(await bookSlot(START, fields), 400, 'invalid_request');
});

describe('the limit of three upcoming appointments', () => {
  async function startApiWithAppointments(appointmentCount) {
    const api = await startOfficeApi();
    for (const start of MONDAY_STARTS.slice(0, appointmentCount)) await api.bookSlot(start);
    return api;
  }

  test('refuses a fourth appointment', async () => {
    const { bookSlot } = await startApiWithAppointments(3);

    expectApiError(await bookSlot(MONDAY_STARTS[3]), 409, 'appointment_limit_reached');
  });

  test('holds for concurrent requests', async () => {
    const { bookSlot } = await startApiWithAppointments(2);

    const responses = await Promise.all([bookSlot(MONDAY_STARTS[2]), bookSlot(MONDAY_STARTS[3])]);

    expect(listStatuses(responses)).toEqual([201, 409]);
  });

  test('allows the request for the third appointment to repeat', async () => {
    const { bookSlot } = await startApiWithAppointments(3);

    expect((await bookSlot(MONDAY_STARTS[2])).status).toBe(200);
  });

  test('does not count an appointment that has ended', async () => {
    const { bookSlot, clock } = await startApiWithAppointments(3);
    clock.setTime(MONDAY_STARTS[1]);

    expect((await bookSlot(MONDAY_STARTS[3])).status).toBe(201);
  });
});
