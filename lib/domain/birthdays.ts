import { countDaysBetween, joinDate } from './dates';
import type { Birthday } from './records';

const BADGE_DAY_COUNT = 7;

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function getBirthdayInYear({ month, day }: Birthday, year: number): string {
  const observedDay = month === 2 && day === 29 && !isLeapYear(year) ? 28 : day;
  return joinDate(year, month, observedDay);
}

/** Returns the first birthday on or after `referenceDate`. 29 February falls on the 28th in a common year. */
export function getNextBirthday(birthday: Birthday, referenceDate: string): string {
  const year = Number(referenceDate.slice(0, 4));
  const date = getBirthdayInYear(birthday, year);
  return date >= referenceDate ? date : getBirthdayInYear(birthday, year + 1);
}

/** Returns 0 on the birthday itself. */
export function countDaysUntilBirthday(birthday: Birthday, today: string): number {
  return countDaysBetween(today, getNextBirthday(birthday, today));
}

export function isBirthdayNear(birthday: Birthday, today: string): boolean {
  return countDaysUntilBirthday(birthday, today) <= BADGE_DAY_COUNT;
}

/** Returns the age at the first birthday on or after `today`, or undefined without a past birth year. */
export function getNextAge(birthday: Birthday, today: string): number | undefined {
  if (birthday.year === undefined) return undefined;
  const age = Number(getNextBirthday(birthday, today).slice(0, 4)) - birthday.year;
  return age > 0 ? age : undefined;
}
