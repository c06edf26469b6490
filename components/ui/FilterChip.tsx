import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  /** Replaced by a check mark while the chip is checked. */
  icon: IconName;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function FilterChip({ label, icon, isChecked, onChange }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'primary' : 'textPrimary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={[styles.chip, isChecked && styles.checkedChip]}
    >
      <Icon name={isChecked ? 'check' : icon} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.full,
      backgroundColor: colors.surface,
    },
    label: { flexShrink: 1 },
    checkedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  }),
);
