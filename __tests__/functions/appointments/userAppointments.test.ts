import { MONDAY_STARTS, startOfficeApi } from '@/__tests__/support/locationApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { MINUTE_MS } from '@/domain/clock';
import { deleteUserAppointments } from '@/functions/src/appointments/userAppointments';

const [START, NEXT_START] = MONDAY_STARTS;

async function startApiWithAppointment() {
  const api = await startOfficeApi();
  const { body: appointment } = await api.bookSlot(START);
  const path = `/appointments/${appointment.id}`;
  return {
    ...api,
    appointment,
    cancelAppointment: () => api.client.post(`${path}/cancel`),
    rescheduleAppointment: (start) => api.client.put(path, { service: 'prep', start }),
    setMinutesBeforeStart: (minutes) => api.clock.setTime(Date.parse(START) - minutes * MINUTE_MS),
  };
}

describe('listing', () => {
  test("gives the office's current address", async () => {
    const { officeId, user } = await startApiWithAppointment();
    const redeployedApi = await startOfficeApi({ id: officeId, address: '2 Example Ave' });

    const { body } = await redeployedApi.createUserClient(user).get('/appointments');

    expect(body.appointments[0].office.address).toBe('2 Example Ave');
  });

  test('keeps an appointment whose office was removed from the directory', async () => {
    const { appointment, user } = await startApiWithAppointment();
    const redeployedApi = await startOfficeApi();

    const { body } = await redeployedApi.createUserClient(user).get('/appointments');

    expect(body.appointments).toEqual([appointment]);
  });
});

describe('cancelling', () => {
  test('succeeds 61 minutes before the start', async () => {
    const api = await startApiWithAppointment();
    api.setMinutesBeforeStart(61);

    await api.cancelAppointment();

    expect(await api.listAppointments()).toMatchObject([{ state: 'cancelled' }]);
  });

  test('returns 409 at 59 minutes before the start', async () => {
    const api = await startApiWithAppointment();
    api.setMinutesBeforeStart(59);

    expectApiError(await api.cancelAppointment(), 409, 'appointment_change_too_late');
  });

  test('lets another user book the slot', async () => {
    const api = await startApiWithAppointment();

    await api.cancelAppointment();

    expect((await api.bookSlotAsNewUser(START)).status).toBe(201);
  });

  test("a second time keeps the next user's reservation", async () => {
    const api = await startApiWithAppointment();
    await api.cancelAppointment();
    await api.bookSlotAsNewUser(START);

    expect((await api.cancelAppointment()).status).toBe(200);

    expect(await api.listUnavailableStarts()).toEqual([START]);
  });
});

describe('rescheduling', () => {
  test('moves the appointment and its reservation', async () => {
    const api = await startApiWithAppointment();

    await api.rescheduleAppointment(NEXT_START);

    expect(await api.listAppointments()).toMatchObject([
      { id: api.appointment.id, start: NEXT_START },
    ]);
    expect(await api.listUnavailableStarts()).toEqual([NEXT_START]);
  });

  test('keeps the old slot when the new one is already reserved', async () => {
    const api = await startApiWithAppointment();
    await api.bookSlotAsNewUser(NEXT_START);

    expectApiError(await api.rescheduleAppointment(NEXT_START), 409, 'slot_unavailable');

    expect(await api.listAppointments()).toEqual([api.appointment]);
    expect(await api.listUnavailableStarts()).toEqual([START, NEXT_START]);
  });

  test('returns the same appointment for a repeated request', async () => {
    const api = await startApiWithAppointment();
    const { body } = await api.rescheduleAppointment(NEXT_START);

    expect(await api.rescheduleAppointment(NEXT_START)).toMatchObject({ status: 200, body });
  });

  test('returns 409 at 59 minutes before the start', async () => {
    const api = await startApiWithAppointment();
    api.setMinutesBeforeStart(59);

    expectApiError(await api.rescheduleAppointment(NEXT_START), 409, 'appointment_change_too_late');
  });

  test('returns 409 for a cancelled appointment', async () => {
    const api = await startApiWithAppointment();
    await api.cancelAppointment();

    expectApiError(await api.rescheduleAppointment(START), 409, 'appointment_not_booked');
  });
});

describe('deleteUserAppointments', () => {
  test('removes the appointments and frees their slots', async () => {
    const api = await startApiWithAppointment();

    await deleteUserAppointments(api.dependencies.firestore, api.user.id);

    expect(await api.listAppointments()).toEqual([]);
    expect(await api.listUnavailableStarts()).toEqual([]);
  });

  test.each([
    ['a cancellation', (api) => api.cancelAppointment()],
    ['an earlier run', (api) => deleteUserAppointments(api.dependencies.firestore, api.user.id)],
  ])('keeps the reservation that another user made after %s', async (_description, freeSlot) => {
    const api = await startApiWithAppointment();
    await freeSlot(api);
    await api.bookSlotAsNewUser(START);

    await deleteUserAppointments(api.dependencies.firestore, api.user.id);

    expect(await api.listUnavailableStarts()).toEqual([START]);
  });
});
