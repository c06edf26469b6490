import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Divider } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import {
  BOOKING_WINDOW_DAYS,
  getLocalMinuteOfDay,
  groupOpenSlots,
  type SlotTime,
} from '@/domain/appointments/slot';
import type { CalendarDate } from '@/domain/calendarDate';
import { useSlots } from '@/hooks/appointments/useSlots';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';

import { DateCalendar } from './DateCalendar';

interface SlotPickerProps {
  officeId: string;
  value: SlotTime | null;
  error?: string;
  /** Called with null when the user selects another date. */
  onChange(slot: SlotTime | null): void;
}

/** A date and a time from the office's open slots. It starts on the first date that has one. */
export function SlotPicker({ officeId, value, error, onChange }: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinuteOfDay, formatSlotDate } = useOfficeTimeFormatter();
  const query = useSlots(officeId);
  const timeMs = useCurrentTimeMs();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const slotsByDate = useMemo(() => groupOpenSlots(query.data ?? [], timeMs), [query.data, timeMs]);
  if (!query.data) return <QueryFallback query={query} />;

  const openDates = [...slotsByDate.keys()];
  const date = openDates.find((openDate) => openDate === selectedDate) ?? openDates[0];
  const slots = date ? slotsByDate.get(date) : undefined;
  if (!date || !slots?.[0]) {
    return (
      <EmptyState
        icon="event-busy"
        title={t('appointments.form.noSlots.title')}
        message={t('appointments.form.noSlots.message', { dayCount: BOOKING_WINDOW_DAYS })}
      />
    );
  }

  function selectDate(nextDate: CalendarDate): void {
    if (nextDate !== date) onChange(null);
    setSelectedDate(nextDate);
  }

  const timeLabel = t('appointments.form.timesOn', { date: formatSlotDate(slots[0]) });
  return (
    <>
      <DateCalendar openDates={openDates} value={date} onChange={selectDate} />
      <Divider />
      <Field
        label={timeLabel}
        hint={t('appointments.form.zoneHint', { zoneName: slots[0].zoneName })}
        error={error}
      >
        <OptionGrid
          label={timeLabel}
          options={slots.map((slot) => ({
            value: slot.start,
            label: formatMinuteOfDay(getLocalMinuteOfDay(slot)),
          }))}
          value={value?.start ?? null}
          onChange={(start) => onChange(slots.find((slot) => slot.start === start) ?? null)}
        />
      </Field>
    </>
  );
}
