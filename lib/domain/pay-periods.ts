import {
  addDays,
  addMonths,
  type DateRange,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getWeekday,
  padTwoDigits,
} from './dates';
import type { PayPeriod, Venue } from './records';

const MID_MONTH_CLOSING_DAY = 15;
export const LAST_CLOSING_DAY = 31;

export const CALENDAR_MONTH_PERIOD: PayPeriod = { kind: 'monthly', closingDay: LAST_CLOSING_DAY };

/** The calendar month applies without a venue, and until a venue has a pay period of its own. */
export function getPayPeriod(venue: Venue | undefined): PayPeriod {
  return venue?.payPeriod ?? CALENDAR_MONTH_PERIOD;
}

/** A `closingDay` past the end of `month` means its last day. */
function getClosingDate(month: string, closingDay: number): string {
  const closingDate = `${month}-${padTwoDigits(closingDay)}`;
  const { endDate } = getMonthRange(month);
  return closingDate < endDate ? closingDate : endDate;
}

/** Returns the pay period that contains `date`. Twice-monthly periods close on the 15th and the last day. */
export function getPayPeriodRange(payPeriod: PayPeriod, date: string): DateRange {
  const month = getMonth(date);
  switch (payPeriod.kind) {
    case 'weekly': {
      const elapsedDayCount = (getWeekday(date) - payPeriod.startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      const startDate = addDays(date, -elapsedDayCount);
      return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
    }
    case 'twice_monthly': {
      const { startDate, endDate } = getMonthRange(month);
      const closingDate = getClosingDate(month, MID_MONTH_CLOSING_DAY);
      return date <= closingDate
        ? { startDate, endDate: closingDate }
        : { startDate: addDays(closingDate, 1), endDate };
    }
    case 'monthly': {
      const { closingDay } = payPeriod;
      const closingMonth = date <= getClosingDate(month, closingDay) ? month : addMonths(month, 1);
      return {
        startDate: addDays(getClosingDate(addMonths(closingMonth, -1), closingDay), 1),
        endDate: getClosingDate(closingMonth, closingDay),
      };
    }
  }
}
