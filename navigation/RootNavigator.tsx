import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useSyncExternalStore } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { UserServicesProvider } from '@/contexts/UserServicesContext';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

/** Selects the stack from the session's state. */
export function RootNavigator(): ReactElement {
  const session = useSession();
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { colors, colorScheme } = useTheme();
  const isDark = colorScheme === 'dark';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {state.status === 'active' ? (
        <UserServicesProvider services={state.services}>
          <MainNavigator />
        </UserServicesProvider>
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}
