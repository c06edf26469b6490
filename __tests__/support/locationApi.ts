import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createUniqueId } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';

import { buildLocationCsv } from './locationCsv';
import { startTestApi } from './testApi';

/** Friday at 10:30 in New York, two days before daylight saving time starts. */
export const BOOKING_TIME = '2027-03-12T15:30:00.000Z';
/** The first four slots of the next Monday in New York, from 09:00 local time. */
export const MONDAY_STARTS = [13, 14, 15, 16].map((hour) => `2027-03-15T${hour}:00:00.000Z`);

const dataDirectories = [];
afterAll(() => dataDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Hosts the API at BOOKING_TIME over a directory built by `buildLocationCsv(rowOverrides)`. */
export async function startLocationApi(rowOverrides) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'taxwren-data-'));
  dataDirectories.push(dataDirectory);
  writeFileSync(path.join(dataDirectory, 'locations.csv'), buildLocationCsv(rowOverrides));
  copyFileSync(
    'functions/data/zip-coordinates.csv',
    path.join(dataDirectory, 'zip-coordinates.csv'),
  );
  const api = await startTestApi({ dataDirectory, clock: createFakeClock(BOOKING_TIME) });
  const user = await createTestUser();
  return { ...api, user, client: api.createUserClient(user) };
}

/** Hosts the API with one office, whose unique id keeps its slots apart from other tests'. */
export async function startOfficeApi(officeOverrides = {}) {
  const office = { id: createUniqueId('office'), ...officeOverrides };
  const api = await startLocationApi([office]);
  const listSlots = async () => (await api.client.get(`/offices/${office.id}/slots`)).body.slots;
  const bookSlotAs = (client, start, fields = {}) =>
    client.post('/appointments', { officeId: office.id, service: 'prep', start, ...fields });
  return {
    ...api,
    officeId: office.id,
    listSlots,
    bookSlotAs,
    bookSlot: (start, fields?) => bookSlotAs(api.client, start, fields),
    bookSlotAsNewUser: async (start) =>
      bookSlotAs(api.createUserClient(await createTestUser()), start),
    listAppointments: async () => (await api.client.get('/appointments')).body.appointments,
    listUnavailableStarts: async () =>
      (await listSlots()).filter((slot) => !slot.available).map((slot) => slot.start),
  };
}
