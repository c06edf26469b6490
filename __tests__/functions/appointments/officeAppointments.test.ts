import { MONDAY_STARTS, startOfficeApi } from '@/__tests__/support/locationApi';
import { expectApiError } from '@/__tests__/support/testApi';

const [START] = MONDAY_STARTS;
const MONDAY_RANGE = 'from=2027-03-15T00:00:00-04:00&to=2027-03-16T00:00:00-04:00';

async function startApiWithAppointment() {
  const api = await startOfficeApi();
  const { body: appointment } = await api.bookSlot(START);
  const listPath = `/offices/${api.officeId}/appointments`;
  return { ...api, appointment, listPath, completePath: `${listPath}/${appointment.id}/complete` };
}

test("lists the appointments in the range with each user's name and e-mail", async () => {
  const { backOffice, bookSlot, listPath, appointment, user } = await startApiWithAppointment();
  await bookSlot('2027-03-16T13:00:00Z');

  const { body } = await backOffice.get(`${listPath}?${MONDAY_RANGE}`);

  expect(body.appointments).toEqual([
    { ...appointment, contact: { displayName: user.displayName, email: user.email } },
  ]);
});

test('omits a cancelled appointment', async () => {
  const { backOffice, client, listPath, appointment } = await startApiWithAppointment();
  await client.post(`/appointments/${appointment.id}/cancel`);

  expect((await backOffice.get(`${listPath}?${MONDAY_RANGE}`)).body.appointments).toEqual([]);
});

test.each([
  ['no range', ''],
  ['a reversed range', 'from=2027-03-16T00:00:00Z&to=2027-03-15T00:00:00Z'],
  ['a range of a year', 'from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z'],
])('returns 400 for %s', async (_description, query) => {
  const { backOffice, listPath } = await startApiWithAppointment();

  expectApiError(await backOffice.get(`${listPath}?${query}`), 400, 'invalid_request');
});

test('returns 404 for the appointments of an unknown office', async () => {
  const { backOffice } = await startOfficeApi();

  expectApiError(
    await backOffice.get(`/offices/unknown/appointments?${MONDAY_RANGE}`),
    404,
    'office_not_found',
  );
});

test('lists the appointments of an office that was removed from the directory', async () => {
  const { listPath } = await startApiWithAppointment();
  const { backOffice } = await startOfficeApi();

  expect((await backOffice.get(`${listPath}?${MONDAY_RANGE}`)).body.appointments).toHaveLength(1);
});

test('completes an appointment that has started', async () => {
  const { backOffice, clock, completePath, listAppointments } = await startApiWithAppointment();
  clock.setTime(START);

  await backOffice.post(completePath);

  expect(await listAppointments()).toMatchObject([{ state: 'completed' }]);
});

test('returns 409 when completing an appointment before its start', async () => {
  const { backOffice, completePath } = await startApiWithAppointment();

  expectApiError(await backOffice.post(completePath), 409, 'appointment_not_started');
});

test('returns 404 when completing a cancelled appointment', async () => {
  const { backOffice, client, completePath, appointment } = await startApiWithAppointment();
  await client.post(`/appointments/${appointment.id}/cancel`);

  expectApiError(await backOffice.post(completePath), 404, 'not_found');
});
