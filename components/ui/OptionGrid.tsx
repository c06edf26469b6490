import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { Touchable } from './Touchable';

const MIN_CELL_WIDTH = 92;
const MAX_COLUMN_COUNT = 4;

interface OptionGridProps<Value> {
  label: string;
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** Has fewer columns on a narrow screen and with large text. */
export function OptionGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.max(1, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  const columnCount = Math.min(MAX_COLUMN_COUNT, fittingColumnCount, Math.max(2, options.length));
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.value}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              {option.icon && (
                <Icon name={option.icon} color={isSelected ? 'primary' : 'textSecondary'} />
              )}
              <AppText
                variant={option.icon ? 'captionStrong' : 'label'}
                align="center"
                color={isSelected ? 'primary' : 'textPrimary'}
              >
                {option.label}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { padding: SPACING.xs },
    option: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm + 1,
      paddingHorizontal: 1,
      borderWidth: 1,
      borderColor: colors.skeleton,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
    selectedOption: {
      paddingVertical: SPACING.sm,
      paddingHorizontal: 0,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  }),
);
