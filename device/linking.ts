import { openSettings, openURL } from 'expo-linking';

export interface Linking {
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openAppSettings(): Promise<void>;
}

export const linking: Linking = {
  openUrl: (url) => openURL(url),
  openAppSettings: () => openSettings(),
};
