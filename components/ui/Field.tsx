import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useFieldScrolling } from './useFieldScrolling';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: PropsWithChildren<FieldProps & { isFocused?: boolean }>): ReactElement {
  const styles = useStyles();
  const scrollingProps = useFieldScrolling({ isFocused, isInvalid: Boolean(error) });
  return (
    <View {...scrollingProps} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <View style={styles.error}>
          <Announcement key={error} message={`${label}: ${error}`} />
          <Icon name="error-outline" size={18} color="error" />
          <AppText role="alert" variant="secondary" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The bordered box around an input. */
export function FieldBox({
  isFocused,
  hasError,
  children,
}: PropsWithChildren<{ isFocused?: boolean; hasError?: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    error: { flexDirection: 'row', gap: SPACING.xs },
    errorText: { flex: 1 },
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.field,
      backgroundColor: colors.surfaceVariant,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.error },
  }),
);
