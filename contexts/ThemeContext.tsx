import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from '@/constants/colors';

import { usePreferences } from './PreferencesContext';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = usePreferences().preferences;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ColorSchemeContext>
  );
}

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS_BY_SCHEME[colorScheme] };
}

/** Builds a style sheet once per colour scheme, and returns the hook that selects between them. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: createStyles(COLORS_BY_SCHEME.light),
    dark: createStyles(COLORS_BY_SCHEME.dark),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
