import { ActionSheetIOS, Appearance, Platform } from 'react-native';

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

afterEach(() => jest.restoreAllMocks());

test("protects the app switcher by the platform's own mechanism", async () => {
  await screenPrivacy.protectAppSwitcher();

  expect(mockProtection).toEqual(
    Platform.select({ ios: { blurIntensity: 1 }, android: { isWindowSecure: true } }),
  );
});

test('dismisses the native action sheet only on iOS', () => {
  const dismissActionSheet = jest.spyOn(ActionSheetIOS, 'dismissActionSheet').mockImplementation();

  screenPrivacy.dismissActionSheet();

  expect(dismissActionSheet).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  screenPrivacy.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
