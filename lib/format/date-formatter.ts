import type { TFunction } from 'i18next';

import { addDays } from '@/lib/domain/dates';

/** The examples are British English. A date outside the current year also shows its year. */
export interface DateFormatter {
  /** `Fri 5 Feb` */
  formatDay(date: string): string;
  /** `5 Feb` */
  formatDate(date: string): string;
  /** `5 Feb`, never with a year. */
  formatMonthAndDay(date: string): string;
  /** `5 Feb 2027` */
  formatDateWithYear(date: string): string;
  /** `Friday 5 February 2027` */
  formatFullDate(date: string): string;
  /** `February 2027` */
  formatMonth(month: string): string;
  /** `Feb` */
  formatShortMonth(month: string): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** `20:00` or `8:00 PM` */
  formatTime(time: string): string;
  /** `20` or `8 PM` */
  formatHour(hour: number): string;
  /** `6 h 30 min` */
  formatDuration(minuteCount: number): string;
}

interface DateFormatterOptions {
  t: TFunction;
  localeTag: string;
  uses24HourClock: boolean;
  currentYear: number;
}

const REFERENCE_SUNDAY = '2023-01-01';

/** Intl calls cross into native code on Hermes, so the format is created at first use and results are cached. */
function createCachedFormat(
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): (date: string) => string {
  const texts = new Map<string, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    const text = texts.get(date) ?? format.format(new Date(date));
    texts.set(date, text);
    return text;
  };
}

export function createDateFormatter({
  t,
  localeTag,
  uses24HourClock,
  currentYear,
}: DateFormatterOptions): DateFormatter {
  const monthAndDay = { month: 'short', day: 'numeric' } as const;
  const formatMonthAndDay = createCachedFormat(localeTag, monthAndDay);
  const formatDateWithYear = createCachedFormat(localeTag, { ...monthAndDay, year: 'numeric' });
  const formatDay = createCachedFormat(localeTag, { ...monthAndDay, weekday: 'short' });
  const formatDayWithYear = createCachedFormat(localeTag, {
    ...monthAndDay,
    weekday: 'short',
    year: 'numeric',
  });
  const formatMonth = createCachedFormat(localeTag, { month: 'long', year: 'numeric' });
  const formatShortMonth = createCachedFormat(localeTag, { month: 'short' });
  const weekdayFormats = {
    narrow: createCachedFormat(localeTag, { weekday: 'narrow' }),
    short: createCachedFormat(localeTag, { weekday: 'short' }),
    long: createCachedFormat(localeTag, { weekday: 'long' }),
  };
  const isInCurrentYear = (date: string): boolean => date.startsWith(String(currentYear));
  const format12HourTime = (hour: number, minuteSuffix: string): string =>
    t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${minuteSuffix}` });

  return {
    formatMonthAndDay,
    formatDateWithYear,
    formatDay: (date) => (isInCurrentYear(date) ? formatDay(date) : formatDayWithYear(date)),
    formatDate: (date) => (isInCurrentYear(date) ? formatMonthAndDay(date) : formatDateWithYear(date)),
    formatFullDate: createCachedFormat(localeTag, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      year: 'numeric',
    }),
    formatMonth: (month) => formatMonth(`${month}-01`),
    formatShortMonth: (month) => formatShortMonth(`${month}-01`),
    formatWeekday: (weekday, width) => weekdayFormats[width](addDays(REFERENCE_SUNDAY, weekday)),
    formatTime: (time) =>
      uses24HourClock ? time : format12HourTime(Number(time.slice(0, 2)), time.slice(2)),
    formatHour: (hour) => (uses24HourClock ? String(hour) : format12HourTime(hour, '')),
    formatDuration(minuteCount) {
      const hours = Math.floor(minuteCount / 60);
      const minutes = minuteCount % 60;
      if (minutes === 0) return t('time.hours', { hours });
      return hours === 0 ? t('time.minutes', { minutes }) : t('time.hoursAndMinutes', { hours, minutes });
    },
  };
}
