import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import { Field, FieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textTertiary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
          ]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    // FieldBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  // Longer text scrolls inside the input, so the caret stays above the keyboard.
  multilineInput: { minHeight: 76, maxHeight: 132, textAlignVertical: 'top' },
});
