import { ActionSheetIOS, Appearance, Platform } from 'react-native';

import { nativeControls } from '@/device/nativeControls';

afterEach(() => jest.restoreAllMocks());

test('dismisses the native action sheet only on iOS', () => {
  const dismissActionSheet = jest.spyOn(ActionSheetIOS, 'dismissActionSheet').mockImplementation();

  nativeControls.dismissActionSheet();

  expect(dismissActionSheet).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeControls.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
