import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';

import { type CalendarDate, getYear, toCalendarDate, toLocalDate } from './calendarDate';

const RESUBMISSION_PERIOD_DAYS = 5;
const SUNDAY = 0;
const SATURDAY = 6;

/** The deadlines of one tax year under the standing rules. A disaster declaration can move them. */
export interface FederalDeadlines {
  /** Employers and payers send Forms W-2 and 1099-NEC. */
  wageStatements: CalendarDate;
  /** The return or an extension is filed, and the tax is paid. */
  filing: CalendarDate;
  /** A return that was e-filed on time and rejected is sent again. */
  resubmission: CalendarDate;
  extendedFiling: CalendarDate;
  /** The usual last day to claim the year's refund. */
  refundClaim: CalendarDate;
  /** The four instalments, in order. The last is in January of the next year. */
  estimatedPayments: CalendarDate[];
}

function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns the third Monday of January. */
function getMartinLutherKingDay(year: number): CalendarDate {
  return toCalendarDate(nextMonday(toLocalDate(`${year}-01-14`)));
}

/** Returns the weekday nearest to April 16. A District of Columbia holiday counts nationwide. */
function getObservedEmancipationDay(year: number): CalendarDate {
  const holiday = `${year}-04-16`;
  const weekdayIndex = toLocalDate(holiday).getDay();
  if (weekdayIndex === SATURDAY) return addCalendarDays(holiday, -1);
  return weekdayIndex === SUNDAY ? addCalendarDays(holiday, 1) : holiday;
}

/** No other legal holiday can fall on a date in `FederalDeadlines`. */
function isBusinessDay(date: CalendarDate): boolean {
  const year = getYear(date);
  const holidays = [getMartinLutherKingDay(year), getObservedEmancipationDay(year)];
  return !isWeekend(toLocalDate(date)) && !holidays.includes(date);
}

function advanceToBusinessDay(date: CalendarDate): CalendarDate {
  return isBusinessDay(date) ? date : advanceToBusinessDay(addCalendarDays(date, 1));
}

export function getFederalDeadlines(taxYear: number): FederalDeadlines {
  const filingYear = taxYear + 1;
  const filing = advanceToBusinessDay(`${filingYear}-04-15`);
  return {
    wageStatements: advanceToBusinessDay(`${filingYear}-01-31`),
    filing,
    // This period is in calendar days, so it can end on a weekend.
    resubmission: addCalendarDays(filing, RESUBMISSION_PERIOD_DAYS),
    extendedFiling: advanceToBusinessDay(`${filingYear}-10-15`),
    refundClaim: advanceToBusinessDay(`${filingYear + 3}-04-15`),
    estimatedPayments: [
      `${taxYear}-04-15`,
      `${taxYear}-06-15`,
      `${taxYear}-09-15`,
      `${filingYear}-01-15`,
    ].map(advanceToBusinessDay),
  };
}
