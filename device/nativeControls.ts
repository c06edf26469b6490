import { ActionSheetIOS, Appearance, Platform } from 'react-native';

import type { ColorScheme } from '@/constants/colors';

/** The pickers, sheets and keyboard that the operating system draws outside React's views. */
export interface NativeControls {
  /** Closes the iOS action sheet, which outlives the screen that opened it. */
  dismissActionSheet(): void;
  setAppearance(appearance: ColorScheme | 'system'): void;
}

export const nativeControls: NativeControls = {
  dismissActionSheet() {
    if (Platform.OS === 'ios') ActionSheetIOS.dismissActionSheet();
  },

  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
