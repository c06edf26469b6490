import type { ScreenMap } from '@/navigation/types';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { LinkAccountScreen } from '@/screens/settings/LinkAccountScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  LinkAccount: undefined;
  DeleteAccount: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<keyof SettingsParamList> = {
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  LinkAccount: LinkAccountScreen,
  DeleteAccount: DeleteAccountScreen,
};
