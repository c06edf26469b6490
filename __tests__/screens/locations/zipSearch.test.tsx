import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  findLocationLabels,
  searchZipCode,
  setPosition,
} from '@/__tests__/support/locationInteractions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createTestUser } from '@/dev/seed/users';

async function openZipSearch(status = 'denied') {
  const app = await renderSignedInApp(await createTestUser({ homeZip: '02108' }));
  app.device.geolocation.result = { status };
  await pressButton('ATMs');
  await screen.findByLabelText('ZIP code');
  return app;
}

test.each([
  ['denied', /doesn't have permission/],
  ['servicesOff', /Location is turned off/],
  ['unavailable', /couldn't find your location/],
])(
  'offers ZIP search with the home ZIP code when the position is %s',
  async (status, expectedReason) => {
    await openZipSearch(status);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('02108')).toBeOnTheScreen();
  },
);

test('searches around a ZIP+4 code', async () => {
  await openZipSearch();

  await searchZipCode('00901-1234');

  expect(
    await screen.findByRole('button', { name: 'San Juan, PR 00901, Change' }),
  ).toBeOnTheScreen();
});

test.each([
  ['6520', /A ZIP code has 5 digits/],
  ['00000', /We don't know that ZIP code/],
])('explains why the ZIP code %s is refused', async (zipCode, expectedMessage) => {
  await openZipSearch();

  await searchZipCode(zipCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a missing connection', async () => {
  await setNetworkState(await openZipSearch(), false);

  await searchZipCode('06520');

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});

test('searches around the position after the user grants permission', async () => {
  setPosition(await openZipSearch(), { lat: 42.358, lng: -71.068 });

  await pressButton('Use my location');

  expect((await findLocationLabels())[0]).toContain('Boston, MA');
});

test('does not request permission again when the app returns to the foreground', async () => {
  const { device } = await openZipSearch();
  const getPosition = jest.spyOn(device.geolocation, 'getPosition');

  await act(async () => device.appState.setStatus('background'));
  await act(async () => device.appState.setStatus('active'));

  expect(getPosition).not.toHaveBeenCalled();
});

test('offers ZIP search while the position is pending', async () => {
  const { device } = await renderSignedInApp(await createTestUser());
  device.geolocation.getPosition = () => new Promise(() => undefined);
  await pressButton('ATMs');

  await pressButton('Search by ZIP code');

  expect(await screen.findByLabelText('ZIP code')).toBeOnTheScreen();
});
