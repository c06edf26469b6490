import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/device/DatePicker';

export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
    />
  );
}
