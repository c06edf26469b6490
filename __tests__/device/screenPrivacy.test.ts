import { Platform } from 'react-native';

import { screenPrivacy } from '@/device/screenPrivacy';

const EXPECTED_PROTECTION = Platform.select({
  ios: { blurIntensity: 1 },
  android: { isWindowSecure: true },
});

let mockProtection;
let mockIsKeyActive = false;

jest.mock('expo-screen-capture', () => ({
  async enableAppSwitcherProtectionAsync(blurIntensity) {
    if (jest.requireActual('react-native').Platform.OS !== 'ios') throw new Error('Unavailable');
    mockProtection = { blurIntensity };
  },
  async allowScreenCaptureAsync() {
    mockIsKeyActive = false;
    mockProtection = null;
  },
  async preventScreenCaptureAsync() {
    if (mockIsKeyActive) return;
    mockIsKeyActive = true;
    mockProtection = { isWindowSecure: true };
  },
}));

test("protects the app switcher by the platform's own mechanism", async () => {
  await screenPrivacy.protectAppSwitcher();

  expect(mockProtection).toEqual(EXPECTED_PROTECTION);
});

test('protects a recreated window', async () => {
  await screenPrivacy.protectAppSwitcher();
  mockProtection = null;

  await screenPrivacy.protectAppSwitcher();

  expect(mockProtection).toEqual(EXPECTED_PROTECTION);
});
