import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useSessionState } from '@/contexts/SessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { UserServicesProvider } from '@/contexts/UserServicesContext';

import { ActiveSessionNavigator } from './ActiveSessionNavigator';
import { AuthNavigator } from './AuthNavigator';

/** Selects the stack from the session's state. A lock unmounts every signed-in screen. */
export function RootNavigator(): ReactElement {
  const state = useSessionState();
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
          <ActiveSessionNavigator isBiometricOfferOpen={state.isBiometricOfferOpen} />
        </UserServicesProvider>
      ) : (
        <AuthNavigator state={state} />
      )}
    </NavigationContainer>
  );
}
