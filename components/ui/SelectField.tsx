import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

/** A dropdown without a visible label. It opens the platform's picker. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const box = (
    <FieldBox>
      <AppText style={styles.value}>{selectedLabel}</AppText>
      <Icon name="arrow-drop-down" />
    </FieldBox>
  );
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (_value: Value, index: number) => onChange(options[index]?.value ?? value),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  // The iOS picker is an inline wheel, so it goes in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable aria-label={`${label}, ${selectedLabel}`} onPress={() => setIsSheetOpen(true)}>
          {box}
        </Touchable>
        {isSheetOpen && (
          <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
            <Picker {...pickerProps} itemStyle={{ color: colors.textPrimary }} />
          </BottomSheet>
        )}
      </>
    );
  }
  // The Android picker opens its own dialog and cannot be styled, so it is a transparent overlay.
  return (
    <View>
      <View aria-hidden>{box}</View>
      <Picker {...pickerProps} prompt={label} style={styles.overlay} />
    </View>
  );
}

export function SelectField<Value extends string | number>({
  hint,
  error,
  ...selectionProps
}: SelectionProps<Value> & FieldProps): ReactElement {
  return (
    <Field label={selectionProps.label} hint={hint} error={error}>
      <Select {...selectionProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
