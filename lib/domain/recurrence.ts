import { memoizeByIdentity } from './collection';
import { addDays, type DateRange, DAYS_PER_WEEK, fromDayNumber, toDayNumber } from './dates';
import type { RepeatRule } from './records';

/** Day number of Monday 29 December 1969, from which weeks are counted. */
const FIRST_MONDAY = -3;

const getExceptionSet = memoizeByIdentity((exceptions: string[]) => new Set(exceptions));

function getWeekNumber(dayNumber: number): number {
  return Math.floor((dayNumber - FIRST_MONDAY) / DAYS_PER_WEEK);
}

/** Returns the number of days by which `weekday` follows Monday, the first day of a rule's week. */
export function getOffsetFromMonday(weekday: number): number {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Lists the dates of `rule` within `range`, in order. The cost depends on the range, not on the rule's age. */
export function listOccurrenceDates(rule: RepeatRule, range: DateRange): string[] {
  const { intervalWeeks = 1, untilDate = range.endDate } = rule;
  if (untilDate < range.startDate || rule.startDate > range.endDate) return [];

  const ruleStartDay = toDayNumber(rule.startDate);
  const firstDay = Math.max(ruleStartDay, toDayNumber(range.startDate));
  const lastDay = Math.min(toDayNumber(untilDate), toDayNumber(range.endDate));
  const ruleStartWeek = getWeekNumber(ruleStartDay);
  const elapsedIntervalCount = Math.ceil((getWeekNumber(firstDay) - ruleStartWeek) / intervalWeeks);
  const firstWeek = ruleStartWeek + elapsedIntervalCount * intervalWeeks;
  const offsetsFromMonday = [...new Set(rule.weekdays.map(getOffsetFromMonday))].sort();
  const exceptions = getExceptionSet(rule.exceptions);

  const dates: string[] = [];
  for (let week = firstWeek; week <= getWeekNumber(lastDay); week += intervalWeeks) {
    for (const offset of offsetsFromMonday) {
      const day = FIRST_MONDAY + week * DAYS_PER_WEEK + offset;
      if (day >= firstDay && day <= lastDay) dates.push(fromDayNumber(day));
    }
  }
  return dates.filter((date) => !exceptions.has(date));
}

/** Returns undefined when the end date and the exceptions of `rule` leave it no occurrence. */
export function findFirstOccurrenceDate(rule: RepeatRule): string | undefined {
  // Every interval after the first has a date, and each exception removes at most one.
  const weekCount = (rule.exceptions.length + 2) * (rule.intervalWeeks ?? 1);
  const endDate = addDays(rule.startDate, weekCount * DAYS_PER_WEEK);
  return listOccurrenceDates(rule, { startDate: rule.startDate, endDate })[0];
}
