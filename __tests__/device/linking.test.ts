import { openSettings, openURL } from 'expo-linking';

import { linking } from '@/device/linking';

jest.mock('expo-linking', () => ({
  // On a phone this is false for every scheme that the app does not declare.
  canOpenURL: async () => false,
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

test('opens a URL whose scheme the app does not declare', async () => {
  await linking.openUrl('tel:+12125550100');

  expect(openURL).toHaveBeenCalledWith('tel:+12125550100');
});

test('rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linking.openUrl('tel:+12125550100')).rejects.toThrow('Unable to open URL');
});

test("opens the app's settings", async () => {
  await linking.openAppSettings();

  expect(openSettings).toHaveBeenCalled();
});
