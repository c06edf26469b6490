import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { CaptureParamList } from './routes/captureRoutes';
import type { CardParamList } from './routes/cardRoutes';
import type { CreditParamList } from './routes/creditRoutes';
import type { EstimateParamList } from './routes/estimateRoutes';
import type { LocationParamList } from './routes/locationRoutes';
import type { ReturnParamList } from './routes/returnRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { AuthParamList } from './AuthNavigator';
import type { TabParamList } from './TabNavigator';

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CaptureParamList &
  CardParamList &
  CreditParamList &
  EstimateParamList &
  LocationParamList &
  ReturnParamList &
  SettingsParamList;

export type MainScreenProps<Name extends keyof MainParamList> = StackScreenProps<
  MainParamList,
  Name
>;
export type AuthScreenProps<Name extends keyof AuthParamList> = StackScreenProps<
  AuthParamList,
  Name
>;

/** One screen component for each of the route names. */
export type ScreenMap<Names extends keyof MainParamList> = {
  [Name in Names]: ComponentType<MainScreenProps<Name>>;
};

declare global {
  // Types `useNavigation` in every component.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MainParamList {}
  }
}
