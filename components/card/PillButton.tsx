import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

interface PillButtonProps {
  text: string;
  label?: string;
  icon?: IconName;
  onPress(): void;
}

/** A link on a blue background. */
export function PillButton({ text, label = text, icon, onPress }: PillButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
      {icon && <Icon name={icon} size={16} color="onHeader" />}
      <AppText variant="label" color="onHeader" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={20} color="onHeader" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.sm,
      paddingRight: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.headerInset,
    },
    text: { flexShrink: 1, marginLeft: SPACING.xs },
  }),
);
