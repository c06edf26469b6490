import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Android only. React Native's Text ignores this prop, so it is passed under its native name. */
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      accessibilityLiveRegion={liveRegion}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
