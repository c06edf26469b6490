import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

/** Above this scale, four labels do not fit in one row of a 320-point screen. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

export function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : '20%';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <View style={styles.iconBox}>
        <Icon name={icon} color="onAccent" />
      </View>
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm },
    iconBox: {
      width: 50,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.primary,
    },
  }),
);
