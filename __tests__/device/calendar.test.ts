import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '@/device/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Tax preparation',
  location: '1 Sample St',
  startDate: new Date(0),
  endDate: new Date(1),
};

function setUpDevice(platform, version, isPermissionGranted) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: isPermissionGranted });
  createEventInCalendarAsync.mockReset();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 34],
  ['ios', '17.0'],
])('opens the editor on %s %s without requesting permission', async (platform, version) => {
  setUpDevice(platform, version, false);

  await calendar.openEventEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('opens the editor on iOS 16 with permission', async () => {
  setUpDevice('ios', '16.7', true);

  await calendar.openEventEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test('returns denied on iOS 16 without permission', async () => {
  setUpDevice('ios', '16.7', false);

  expect(await calendar.openEventEditor(EVENT)).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
