/** Every text and accent colour has a contrast of at least 4.5 on every surface and tint. */
const LIGHT_COLORS = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F8F9FA',
  textPrimary: '#333333',
  textSecondary: '#666666',
  textTertiary: '#6D6D6D',
  primary: '#006CD5',
  success: '#367C39',
  error: '#DA1313',
  warning: '#A05E00',
  primaryTint: '#E6F2FF',
  successTint: '#F0FDF4',
  errorTint: '#FEF2F2',
  warningTint: '#FFFBEB',
  onAccent: '#FFFFFF',
  headerBackground: '#006CD5',
  onHeader: '#FFFFFF',
  headerInset: 'rgba(0, 0, 0, 0.18)',
  inputBorder: '#868E9D',
  divider: '#F0F0F0',
  skeleton: '#E4E6E9',
  scrim: 'rgba(0, 0, 0, 0.5)',
  mediaBackground: '#000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

/** An accent colour. Each has a background named `${tone}Tint`. */
export type Tone = 'primary' | 'success' | 'error' | 'warning';

const DARK_COLORS: Colors = {
  background: '#151718',
  surface: '#1F2326',
  surfaceVariant: '#292E32',
  textPrimary: '#ECEDEE',
  textSecondary: '#B4BABF',
  textTertiary: '#9BA1A6',
  primary: '#2D98FF',
  success: '#4CAF50',
  error: '#F26A6A',
  warning: '#FF9500',
  primaryTint: '#12304D',
  successTint: '#16301E',
  errorTint: '#3B1C1C',
  warningTint: '#38290F',
  onAccent: '#151718',
  headerBackground: '#004A91',
  onHeader: '#FFFFFF',
  headerInset: 'rgba(0, 0, 0, 0.25)',
  inputBorder: '#6C7881',
  divider: '#3A4045',
  skeleton: '#3A4045',
  scrim: 'rgba(0, 0, 0, 0.65)',
  mediaBackground: '#000000',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
