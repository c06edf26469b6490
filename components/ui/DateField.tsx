import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { CalendarDate } from '@/domain/calendarDate';

import { AppText } from './AppText';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies().device;
  const { i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const dateText = useDateFormatter().formatDateWithWeekday(value);
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field {...fieldProps} isFocused={isOpen}>
      <Touchable
        aria-label={`${fieldProps.label}, ${dateText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
      >
        <FieldBox isFocused={isOpen}>
          <Icon name="event" size={20} />
          <AppText style={styles.value}>{dateText}</AppText>
          <Icon name={isOpen ? 'arrow-drop-up' : 'arrow-drop-down'} />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          colorScheme={colorScheme}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
