import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CardScreen } from '@/screens/card/CardScreen';
import { CreditScreen } from '@/screens/credit/CreditScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { TaxesScreen } from '@/screens/home/TaxesScreen';

import { TabBar } from './TabBar';

export type TabParamList = {
  Home: undefined;
  Taxes: undefined;
  Card: undefined;
  Credit: undefined;
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Taxes" component={TaxesScreen} />
      <Tab.Screen name="Card" component={CardScreen} />
      <Tab.Screen name="Credit" component={CreditScreen} />
    </Tab.Navigator>
  );
}
