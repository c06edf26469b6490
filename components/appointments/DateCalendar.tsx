import { addMonths } from 'date-fns/addMonths';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index also bundles its agenda and timeline, and with them all of lodash and moment.
import Calendar from 'react-native-calendars/src/calendar';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { type CalendarDate, toCalendarDate, toLocalDate } from '@/domain/calendarDate';

const WEEKDAYS_FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6] as const;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Seven columns cannot wrap, so their text scales only as far as two digits fit. */
const MAX_FONT_SCALE = 1.6;

interface DateCalendarProps {
  /** The dates that can be selected. The user can page through their months. */
  openDates: readonly CalendarDate[];
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

interface DayCellProps {
  date?: DateData;
  /** Undefined for a date that is not open. */
  marking?: { selected?: boolean };
  onPress?(date: DateData): void;
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function WeekdayHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAYS_FROM_SUNDAY.map((weekday) => (
        <AppText
          key={weekday}
          variant="captionStrong"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.flexible}
        >
          {t(`locations.weekdays.${weekday}`).slice(0, 3)}
        </AppText>
      ))}
    </View>
  );
}

/** Replaces the library's day, whose target is 32 points and whose label is always English. */
function DayCell({ date, marking, onPress }: DayCellProps): ReactElement | null {
  const styles = useStyles();
  const { formatDateWithWeekday } = useDateFormatter();
  if (!date) return null;
  const isOpen = marking !== undefined;
  const isSelected = marking?.selected ?? false;
  const openColor = isSelected ? 'onAccent' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-label={formatDateWithWeekday(date.dateString)}
      aria-checked={isSelected}
      disabled={!isOpen}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View
        style={[styles.circle, isOpen && styles.openCircle, isSelected && styles.selectedCircle]}
      >
        <AppText
          variant={isOpen ? 'bodyStrong' : 'body'}
          color={isOpen ? openColor : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

export function DateCalendar({ openDates, value, onChange }: DateCalendarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [pagedMonthStart, setPagedMonthStart] = useState<CalendarDate | null>(null);
  const monthStart = pagedMonthStart ?? getMonthStart(value);

  function changeMonth(monthCount: number): void {
    setPagedMonthStart(toCalendarDate(addMonths(toLocalDate(monthStart), monthCount)));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('appointments.form.previousMonth')}
          isDisabled={!openDates.some((date) => date < monthStart)}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          align="center"
          style={styles.flexible}
        >
          {toLocalDate(monthStart).toLocaleDateString(`${i18n.language}-US`, {
            month: 'long',
            year: 'numeric',
          })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('appointments.form.nextMonth')}
          isDisabled={!openDates.some((date) => getMonthStart(date) > monthStart)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <Calendar
        // The library reads `current` only when it mounts.
        key={monthStart}
        current={monthStart}
        markedDates={Object.fromEntries(
          openDates.map((date) => [date, { selected: date === value }]),
        )}
        onDayPress={({ dateString }) => onChange(dateString)}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        disableMonthChange
        hideExtraDays
        theme={CALENDAR_THEME}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    // Extends into the panel's padding, so that the days are as wide as possible.
    calendar: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
    flexible: { flex: 1 },
    day: { minWidth: 0, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
    circle: {
      minWidth: 36,
      minHeight: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    openCircle: { backgroundColor: colors.primaryTint },
    selectedCircle: { backgroundColor: colors.primary },
  }),
);
