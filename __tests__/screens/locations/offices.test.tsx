import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { findLocationLabels, setPosition } from '@/__tests__/support/locationInteractions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestUser } from '@/dev/seed/users';
import { MINUTE_MS } from '@/domain/clock';

const CENTER = { lat: 40.748, lng: -73.997 };
const OFFICE = {
  ...CENTER,
  id: 'office-1',
  kind: 'office',
  name: 'Chelsea Tax Office',
  address: '1 Sample St, New York, NY 10001',
  phone: '+12125550100',
  feeFree: false,
  isSample: false,
  hours: [
    { weekday: 1, openMinute: 540, closeMinute: 720 },
    { weekday: 1, openMinute: 780, closeMinute: 1050 },
    { weekday: 2, openMinute: 0, closeMinute: 1440 },
  ],
  timeZone: 'America/New_York',
  utcOffsetMinutes: -240,
  distanceMiles: 1.26,
};

async function openOffices({ time = '2027-03-15T09:00:00-04:00', locations = [OFFICE] } = {}) {
  const result = { center: CENTER, areaName: null, coverage: 'complete', locations };
  const app = await renderSignedInApp(await createTestUser(), {
    clock: createFakeClock(time),
    fetch: async (url, init) =>
      url.endsWith('/locations/search') ? Response.json(result) : fetch(url, init),
  });
  setPosition(app, CENTER);
  await pressButton('Book');
  return app;
}

test("shows today's hours and the open status in the office's time zone", async () => {
  await openOffices();

  expect((await findLocationLabels())[0]).toContain(
    'Today: 9:00 AM – 12:00 PM, 1:00 PM – 5:30 PM, 1.3 mi, Open now',
  );
});

test('updates the open status when the app returns to the foreground', async () => {
  const { clock, device } = await openOffices({ time: '2027-03-15T17:25:00-04:00' });
  await screen.findByText('Open now');

  await act(async () => device.appState.setStatus('background'));
  clock.advanceTime(5 * MINUTE_MS);
  await act(async () => device.appState.setStatus('active'));

  expect(await screen.findByText('Closed now')).toBeOnTheScreen();
});

test('dials the office from its row', async () => {
  const { device } = await openOffices();

  await pressButton('Call Chelsea Tax Office');

  expect(device.linking.openedUrls).toEqual(['tel:+12125550100']);
});

test("shows the week's hours on the detail screen", async () => {
  await openOffices();

  await pressButton(/^Chelsea Tax Office, /);

  expect(
    await screen.findByLabelText('Monday, 9:00 AM – 12:00 PM, 1:00 PM – 5:30 PM'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, Open 24 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday, Closed')).toBeOnTheScreen();
});

test.each([
  [/^Get directions/, 'https://maps.apple.com/?daddr=40.748,-73.997'],
  ['Call the office, (212) 555-0100', 'tel:+12125550100'],
])('the detail row %s opens %s', async (name, expectedUrl) => {
  const { device } = await openOffices();
  await pressButton(/^Chelsea Tax Office, /);

  await pressButton(name);

  expect(device.linking.openedUrls).toEqual([expectedUrl]);
});

test('shows an empty state when the directory has no office', async () => {
  await openOffices({ locations: [] });

  expect(await screen.findByText('No locations found')).toBeOnTheScreen();
});
