import { Platform } from 'react-native';

import { screenPrivacy } from '@/device/screenPrivacy';

let mockProtection;

jest.mock('expo-screen-capture', () => ({
  async enableAppSwitcherProtectionAsync(blurIntensity) {
    if (jest.requireActual('react-native').Platform.OS !== 'ios') throw new Error('Unavailable');
    mockProtection = { blurIntensity };
  },
  async preventScreenCaptureAsync() {
    mockProtection = { isWindowSecure: true };
  },
}));

test("protects the app switcher by the platform's own mechanism", async () => {
  await screenPrivacy.protectAppSwitcher();

  expect(mockProtection).toEqual(
    Platform.select({ ios: { blurIntensity: 1 }, android: { isWindowSecure: true } }),
  );
});
