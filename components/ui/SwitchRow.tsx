import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** A row of a `RowGroup` with the platform's switch. */
export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessible
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          thumbColor={colors.onHeader}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
