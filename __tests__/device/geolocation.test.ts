import * as ExpoLocation from 'expo-location';

import { geolocation } from '@/device/geolocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40, longitude: -74 },
  });
});
afterEach(() => jest.useRealTimers());

test('returns the current position', async () => {
  expect(await geolocation.getPosition()).toEqual({
    status: 'located',
    coordinates: { lat: 40, lng: -74 },
    isApproximate: false,
  });
});

test('prefers a recent last known position', async () => {
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 41, longitude: -73 },
  });

  expect((await geolocation.getPosition()).coordinates).toEqual({ lat: 41, lng: -73 });
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'marks the position as approximate under the permission %j',
  async (details) => {
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect((await geolocation.getPosition()).isApproximate).toBe(true);
  },
);

test('does not request permission again after a grant of approximate access', async () => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    android: { accuracy: 'coarse' },
  });

  expect((await geolocation.getPosition()).status).toBe('located');
  expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns denied without permission', async () => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await geolocation.getPosition()).toEqual({ status: 'denied' });
});

test('returns servicesOff even though the permission then reads as denied', async () => {
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await geolocation.getPosition()).toEqual({ status: 'servicesOff' });
});

test('returns unavailable when the provider rejects', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await geolocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('returns unavailable after a timeout of 10 seconds', async () => {
  jest.useFakeTimers();
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = geolocation.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
