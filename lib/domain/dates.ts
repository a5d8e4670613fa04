import dayjs from 'dayjs';

/**
 * Calendar values are strings in local wall-clock time, so they compare with `<` and never pass through UTC:
 * a date is `YYYY-MM-DD`, a month `YYYY-MM`, a time `HH:mm` and a date-time `YYYY-MM-DDTHH:mm`.
 */

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;
/** Stands in for an unknown year, because it has every month and day. */
export const LEAP_YEAR = 2000;

/** Returns the number of days from 1970-01-01 to `date`. Date-only strings parse without a time zone. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the month of a date or date-time. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

export function joinDateTime(date: string, time: string): string {
  return `${date}T${time}`;
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Lists every month that overlaps `range`, in order. */
export function listMonths(range: DateRange): string[] {
  const months: string[] = [];
  for (let month = getMonth(range.startDate); month <= getMonth(range.endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `month` counts from 1. The parts are not validated. */
export function joinDate(year: number, month: number, day: number): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Returns the date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): string {
  return joinDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function toLocalDateTime(instant: Date): string {
  const time = `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
  return joinDateTime(toLocalDate(instant), time);
}

/** Returns the instant at which the phone's clock reads `dateTime`. */
export function toInstant(dateTime: string): Date {
  return new Date(`${dateTime}:00`);
}

/**
 * Returns elapsed minutes, which differ from wall-clock minutes across a daylight saving change. The result is
 * never negative, even when `startAt` is in the hour that the change skips.
 */
export function countElapsedMinutes(startAt: string, endAt: string): number {
  return Math.max(0, (toInstant(endAt).getTime() - toInstant(startAt).getTime()) / MINUTE_MS);
}

export function countWallClockMinutes(startAt: string, endAt: string): number {
  return (Date.parse(`${endAt}:00Z`) - Date.parse(`${startAt}:00Z`)) / MINUTE_MS;
}
