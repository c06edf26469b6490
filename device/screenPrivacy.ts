import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { ActionSheetIOS, Appearance, Platform } from 'react-native';

import type { ColorScheme } from '@/constants/colors';

const MAX_BLUR_INTENSITY = 1;

/** Controls what the operating system draws for the app, outside React's views. */
export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  protectAppSwitcher(): Promise<void>;
  /** Closes the iOS action sheet, which outlives the screen that opened it. */
  dismissActionSheet(): void;
  /** Applies `appearance` to native controls such as pickers, sheets and the keyboard. */
  setAppearance(appearance: ColorScheme | 'system'): void;
}

export const screenPrivacy: ScreenPrivacy = {
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),

  dismissActionSheet() {
    if (Platform.OS === 'ios') ActionSheetIOS.dismissActionSheet();
  },

  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
