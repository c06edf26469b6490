import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import { CAPTURE_SCREENS } from './routes/captureRoutes';
import { CARD_SCREENS } from './routes/cardRoutes';
import { CREDIT_SCREENS } from './routes/creditRoutes';
import { ESTIMATE_SCREENS } from './routes/estimateRoutes';
import { LOCATION_SCREENS } from './routes/locationRoutes';
import { RETURN_SCREENS } from './routes/returnRoutes';
import { SETTINGS_SCREENS } from './routes/settingsRoutes';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import type { MainParamList, ScreenMap } from './types';

const Stack = createStackNavigator<MainParamList>();

const SCREENS: Partial<ScreenMap<keyof MainParamList>> = {
  Tabs: TabNavigator,
  ...CAPTURE_SCREENS,
  ...CARD_SCREENS,
  ...CREDIT_SCREENS,
  ...ESTIMATE_SCREENS,
  ...LOCATION_SCREENS,
  ...RETURN_SCREENS,
  ...SETTINGS_SCREENS,
};

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={STACK_OPTIONS}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof MainParamList}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
