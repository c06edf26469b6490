import type { ScreenMap } from '@/navigation/types';
import { LinkAccountScreen } from '@/screens/settings/LinkAccountScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  LinkAccount: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<keyof SettingsParamList> = {
  Settings: SettingsScreen,
  LinkAccount: LinkAccountScreen,
};
