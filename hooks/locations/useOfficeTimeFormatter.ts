import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/contexts/LanguageContext';
import { getLocalDate, getLocalMinuteOfDay, type SlotTime } from '@/domain/appointments/slot';
import { isAllDay, type OpeningPeriod } from '@/domain/locations/openingHours';

interface OfficeTimeFormatter {
  /** Returns "9:00 AM". */
  formatMinuteOfDay(minuteOfDay: number): string;
  /** Returns "9:00 AM – 6:00 PM", "Open 24 hours" or "Closed". */
  formatDayHours(hours: readonly OpeningPeriod[], weekday: number): string;
  /** Returns "Mon, Mar 15, 2027". */
  formatSlotDate(slot: SlotTime): string;
  /** Returns "9:00 AM EDT". */
  formatSlotTime(slot: SlotTime): string;
  /** Returns "Mon, Mar 15, 2027 · 9:00 AM EDT". */
  formatSlot(slot: SlotTime): string;
}

/** Formats a location's local times. The phone's time zone has no effect. */
export function useOfficeTimeFormatter(): OfficeTimeFormatter {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();

  function formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / 60) % 24;
    const time = `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`;
    return t(hour < 12 ? 'locations.time.am' : 'locations.time.pm', { time });
  }

  function formatPeriod(period: OpeningPeriod): string {
    return isAllDay(period)
      ? t('locations.status.alwaysOpen')
      : `${formatMinuteOfDay(period.openMinute)} – ${formatMinuteOfDay(period.closeMinute)}`;
  }

  function formatDayHours(hours: readonly OpeningPeriod[], weekday: number): string {
    const periods = hours.filter((period) => period.weekday === weekday);
    return periods.length === 0
      ? t('locations.hours.closed')
      : periods.map(formatPeriod).join(', ');
  }

  const formatSlotDate = (slot: SlotTime): string => formatDateWithWeekday(getLocalDate(slot));
  const formatSlotTime = (slot: SlotTime): string =>
    `${formatMinuteOfDay(getLocalMinuteOfDay(slot))} ${slot.zoneName}`;

  return {
    formatMinuteOfDay,
    formatDayHours,
    formatSlotDate,
    formatSlotTime,
    formatSlot: (slot) => `${formatSlotDate(slot)} · ${formatSlotTime(slot)}`,
  };
}
