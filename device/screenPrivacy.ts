import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  protectAppSwitcher(): Promise<void>;
}

export const screenPrivacy: ScreenPrivacy = {
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
};
