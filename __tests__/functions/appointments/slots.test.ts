import { MONDAY_STARTS, startOfficeApi } from '@/__tests__/support/locationApi';
import { expectApiError } from '@/__tests__/support/testApi';

function listLocalTimes(slots, localDate) {
  return slots
    .filter((slot) => slot.localStart.startsWith(localDate))
    .map((slot) => slot.localStart.slice(11));
}

test('offers the full hours within each opening period', async () => {
  const { listSlots } = await startOfficeApi({ hours: 'Mon 08:30-11:00, Mon 13:00-15:00' });

  expect(listLocalTimes(await listSlots(), '2027-03-15')).toEqual([
    '08:30',
    '09:30',
    '13:00',
    '14:00',
  ]);
});

test('starts with the first slot after the current time', async () => {
  const { listSlots } = await startOfficeApi();

  expect((await listSlots())[0]).toEqual({
    start: '2027-03-12T16:00:00.000Z',
    localStart: '2027-03-12T11:00',
    zoneName: 'EST',
    available: true,
  });
});

test('ends on the 60th day', async () => {
  const { listSlots } = await startOfficeApi({ hours: 'Daily 09:00-10:00' });

  expect((await listSlots()).at(-1).localStart).toBe('2027-05-10T09:00');
});

test("offers the office's evening when the UTC date is already the next day", async () => {
  const { listSlots, clock } = await startOfficeApi({ time_zone: 'Pacific/Honolulu' });
  clock.setTime('2027-03-13T01:30:00Z');

  expect((await listSlots())[0].localStart).toBe('2027-03-12T16:00');
});

test.each([
  ['America/New_York', '2027-03-13T14:00:00.000Z EST', '2027-03-14T13:00:00.000Z EDT'],
  ['America/Phoenix', '2027-03-13T16:00:00.000Z MST', '2027-03-14T16:00:00.000Z MST'],
])(
  'resolves 09:00 in %s across the start of daylight saving time',
  async (timeZone, ...expectedStarts) => {
    const { listSlots } = await startOfficeApi({
      time_zone: timeZone,
      hours: 'Sat-Sun 09:00-10:00',
    });

    const weekendSlots = (await listSlots()).slice(0, 2);

    expect(weekendSlots.map(({ start, zoneName }) => `${start} ${zoneName}`)).toEqual(
      expectedStarts,
    );
  },
);

test.each([
  ['America/New_York', ['01:00', '03:00', '04:00']],
  ['America/Phoenix', ['01:00', '02:00', '03:00', '04:00']],
])(
  'offers only the hours that exist in %s on the transition day',
  async (timeZone, expectedTimes) => {
    const { listSlots } = await startOfficeApi({ time_zone: timeZone, hours: 'Sun 01:00-05:00' });

    expect(listLocalTimes(await listSlots(), '2027-03-14')).toEqual(expectedTimes);
  },
);

test('marks a reserved slot as unavailable', async () => {
  const { bookSlotAsNewUser, listUnavailableStarts } = await startOfficeApi();

  await bookSlotAsNewUser(MONDAY_STARTS[1]);

  expect(await listUnavailableStarts()).toEqual([MONDAY_STARTS[1]]);
});

describe('after the opening time moves by half an hour', () => {
  async function startApiWithMovedHours() {
    const { officeId, bookSlot } = await startOfficeApi();
    await bookSlot(MONDAY_STARTS[1]);
    return startOfficeApi({ id: officeId, hours: 'Mon-Fri 09:30-17:30' });
  }

  test('marks both slots that overlap a reservation as unavailable', async () => {
    const { listUnavailableStarts } = await startApiWithMovedHours();

    expect(await listUnavailableStarts()).toEqual([
      '2027-03-15T13:30:00.000Z',
      '2027-03-15T14:30:00.000Z',
    ]);
  });

  test('returns 409 for a slot that overlaps a reservation', async () => {
    const { bookSlot } = await startApiWithMovedHours();

    expectApiError(await bookSlot('2027-03-15T14:30:00.000Z'), 409, 'slot_unavailable');
  });
});

test('returns 404 for the slots of a location that is not an office', async () => {
  const { client, officeId } = await startOfficeApi({ kind: 'atm' });

  expectApiError(await client.get(`/offices/${officeId}/slots`), 404, 'office_not_found');
});
