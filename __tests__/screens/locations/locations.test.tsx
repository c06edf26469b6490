import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openTab, pressButton, pressControl } from '@/__tests__/support/interactions';
import { findLocationLabels, setPosition } from '@/__tests__/support/locationInteractions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';
import { HomeScreen } from '@/screens/home/HomeScreen';

const MANHATTAN = { lat: 40.7484405, lng: -73.9856644 };

async function openLocations({ position = MANHATTAN, isApproximate = false, ...overrides } = {}) {
  const app = await renderSignedInApp(await createTestUser(), overrides);
  setPosition(app, position, isApproximate);
  await pressButton('ATMs');
  await findLocationLabels();
  return app;
}

/** Reduces each search result to its nearest location, with known fields. */
async function fetchOneLocation(url, init) {
  const response = await fetch(url, init);
  if (!url.endsWith('/locations/search')) return response;
  const result = await response.json();
  const fields = { name: 'Corner ATM', lat: 40.75, lng: -73.99, isSample: false };
  return Response.json({ ...result, locations: [{ ...result.locations[0], ...fields }] });
}

function parseDistances(labels) {
  return labels.map((label) => Number(/([\d.]+) mi, /.exec(label)[1]));
}

afterEach(() => jest.restoreAllMocks());

test('opens from the Card tab', async () => {
  await renderSignedInApp(await createLinkedTestUser());
  await openTab('Card');

  await pressButton(/^ATMs and reload points/);

  expect(await screen.findByLabelText('ZIP code')).toBeOnTheScreen();
});

test('lists the nearest location first', async () => {
  await openLocations();

  const distances = parseDistances(await findLocationLabels());

  expect(distances).toEqual([...distances].sort((first, second) => first - second));
});

test('sends the position rounded, and outside the URL', async () => {
  const fetchSpy = jest.fn(fetch);

  const { apiUrl } = await openLocations({ fetch: fetchSpy });

  const [url, { body }] = fetchSpy.mock.calls.find(([calledUrl]) =>
    calledUrl.includes('/locations'),
  );
  expect(url).toBe(`${apiUrl}/locations/search`);
  expect(JSON.parse(body).origin).toEqual({ lat: 40.748, lng: -73.986 });
});

test('adds pins when the radius grows', async () => {
  await openLocations();
  const initialPinCount = screen.getAllByLabelText(/^Pin: /).length;

  await pressControl('radio', '25 miles');
  await screen.findByText(/within 25 miles/i);

  expect(screen.getAllByLabelText(/^Pin: /).length).toBeGreaterThan(initialPinCount);
});

test.each(['Fee-free', 'Reload'])(
  'lists only matching locations under the %s filter',
  async (name) => {
    await openLocations();

    await pressControl('checkbox', name);

    expect((await findLocationLabels()).filter((label) => !label.includes(name))).toEqual([]);
  },
);

test('starts with the fee-free filter when the route asks for it', async () => {
  setPosition(await renderSignedInApp(await createTestUser()), MANHATTAN);
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;

  await act(async () => navigation.navigate('Locations', { isFeeFreeOnly: true }));

  expect(await screen.findByRole('checkbox', { name: 'Fee-free' })).toBeChecked();
});

test("does not list the previous filter's locations while offline", async () => {
  await setNetworkState(await openLocations(), false);

  await pressControl('checkbox', 'Fee-free');

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.queryAllByText(/Fee may apply/)).toEqual([]);
});

test('lists the nearest locations with their distance when none is in range', async () => {
  await openLocations({ position: { lat: 38.067, lng: -117.23 } });

  expect(screen.getByText('Nothing within 5 miles. These are the nearest.')).toBeOnTheScreen();
  expect(parseDistances(await findLocationLabels())[0]).toBeGreaterThan(5);
});

test('labels distances from an approximate position', async () => {
  await openLocations({ isApproximate: true });

  expect((await findLocationLabels())[0]).toMatch(/about [\d.]+ mi/);
});

test('warns that sample locations are not real', async () => {
  await openLocations();

  expect(screen.getByText(/Places marked Sample aren't real/)).toBeOnTheScreen();
});

test('shows no sample warning for real locations', async () => {
  await openLocations({ fetch: fetchOneLocation });

  expect(screen.queryByText(/n't real/)).not.toBeOnTheScreen();
});

test('selects the row of a pressed pin', async () => {
  await openLocations({ fetch: fetchOneLocation });

  await pressButton('Pin: Corner ATM');

  expect(await screen.findByLabelText('Corner ATM is selected on the map')).toBeOnTheScreen();
});

test('selects the pin of a row', async () => {
  await openLocations({ fetch: fetchOneLocation });

  await pressButton('Show Corner ATM on the map');

  expect(screen.getByRole('button', { name: 'Pin: Corner ATM' })).toBeSelected();
});

test("opens directions from a pin's callout", async () => {
  const { device } = await openLocations({ fetch: fetchOneLocation });
  await pressButton('Pin: Corner ATM');

  await pressButton('Pin: Corner ATM');

  expect(device.linking.openedUrls).toEqual(['https://maps.apple.com/?daddr=40.75,-73.99']);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=40.75,-73.99'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=40.75,-73.99'],
])('opens directions from a row on %s', async (platform, expectedUrl) => {
  const { device } = await openLocations({ fetch: fetchOneLocation });
  jest.replaceProperty(Platform, 'OS', platform);

  await pressButton(/^Corner ATM, /);

  expect(device.linking.openedUrls).toEqual([expectedUrl]);
});

test('reports that no maps app opened', async () => {
  const { device } = await openLocations({ fetch: fetchOneLocation });
  device.linking.openUrl = () => Promise.reject(new Error('No activity handles the URL'));

  await pressButton('Directions to Corner ATM');

  expect(await screen.findByText(/couldn't open a maps app/)).toBeOnTheScreen();
});

test('shows the list alone on a phone without a map', async () => {
  const app = await renderSignedInApp(await createTestUser());
  app.device.LocationMap = null;
  setPosition(app, MANHATTAN);

  await pressButton('ATMs');
  await findLocationLabels();

  expect(screen.queryAllByLabelText(/^Pin: |on the map$/)).toEqual([]);
});
