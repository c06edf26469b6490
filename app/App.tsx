import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { PreferencesContext } from '@/contexts/PreferencesContext';
import { createStylesHook, ThemeProvider } from '@/contexts/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/services/dependencies';
import { loadPreferences, type Preferences } from '@/services/preferences';
import type { Store } from '@/utils/store';

import { ErrorBoundary } from './ErrorBoundary';
import { SessionProvider } from './SessionProvider';
import { useNativeWindow } from './useNativeWindow';
import { useQueryManagers } from './useQueryManagers';

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_600SemiBold, ...MaterialIcons.font };

function RootView({ children }: PropsWithChildren): ReactElement {
  useNativeWindow();
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [preferences, setPreferences] = useState<Store<Preferences> | null>(null);
  useQueryManagers(dependencies.device);
  useEffect(() => {
    void loadPreferences(dependencies.device.keyValueStore).then(setPreferences);
  }, [dependencies]);

  // The splash screen stays until the first view renders.
  if (!preferences || (!areFontsLoaded && !fontError)) return null;
  return (
    <DependenciesContext value={dependencies}>
      <PreferencesContext value={preferences}>
        <ThemeProvider>
          <LanguageProvider>
            <RootView>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </RootView>
          </LanguageProvider>
        </ThemeProvider>
      </PreferencesContext>
    </DependenciesContext>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } }),
);
