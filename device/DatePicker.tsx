import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, toCalendarDate, toLocalDate } from '@/domain/calendarDate';

/** The picker is open while it is mounted: a dialog on Android, an inline calendar on iOS. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  locale: string;
  colorScheme: 'light' | 'dark';
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

interface NativePickerOptions {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange(event: unknown, date: Date): void;
}

function toNativeOptions(props: DatePickerProps): NativePickerOptions {
  return {
    value: toLocalDate(props.value),
    minimumDate: toLocalDate(props.minimumDate),
    maximumDate: toLocalDate(props.maximumDate),
    onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
  };
}

/** The library's Android component reopens its dialog whenever a callback's identity changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const options = toNativeOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      onValueChange(event, date) {
        options.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Stays open after a selection, because turning the month and year wheels selects a date too. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toNativeOptions(props)}
      mode="date"
      display="inline"
      locale={props.locale}
      themeVariant={props.colorScheme}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
