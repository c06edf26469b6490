import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  protectAppSwitcher(): Promise<void>;
}

/**
 * Android recreates the activity, and so its window, when a setting such as the font size changes.
 * The library ignores a repeated call of preventScreenCaptureAsync, so its state is reset first.
 */
async function setSecureWindowFlag(): Promise<void> {
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

export const screenPrivacy: ScreenPrivacy = {
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : setSecureWindowFlag(),
};
