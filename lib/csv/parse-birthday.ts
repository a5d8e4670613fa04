import type { DateOrder } from '@/constants/csv';
import { addDays } from '@/lib/domain/dates';
import { type Birthday, birthdaySchema } from '@/lib/domain/records';

export interface BirthdayReading {
  birthday: Birthday;
  /** Whether the date order chose between valid dates, or had to be overruled to get a valid one. */
  orderUse: 'none' | 'decided' | 'overruled';
}

/** The digits of one possible reading. */
type DateParts = [year: string | undefined, month: string, day: string];

const MAX_TEXT_LENGTH = 60;
/** As in Excel, 00 to 29 are 2000 to 2029, and 30 to 99 are 1930 to 1999. */
const TWO_DIGIT_YEAR_PIVOT = 30;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
/** The Gregorian year before the first year of each Japanese era, by its name and its initial. */
const ERA_OFFSETS: Record<string, number> = {
  大正: 1911,
  t: 1911,
  昭和: 1925,
  s: 1925,
  平成: 1988,
  h: 1988,
  令和: 2018,
  r: 2018,
};

/** A spreadsheet saves a date cell that has lost its format as a count of days from this date. */
const SERIAL_EPOCH = '1899-12-30';

const SERIAL_PATTERN = /^[1-4]\d{4}$/;
const ERA_YEAR_PATTERN = /^(大正|昭和|平成|令和|[tshr])\s*(\d{1,2}|元)/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\([日月火水木金土]\)|[日月火水木金土]曜日?/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of\b)?/;
const FIXED_ORDER_PATTERNS = [
  /^(?:(\d{2}|\d{4})\s*年)?\s*(\d{1,2})\s*月\s*(\d{1,2})\s*日?(?:生まれ|生)?$/,
  /^(\d{4})(\d{2})(\d{2})$/,
  /^(?:--|(\d{4})-)(\d{2})-?(\d{2})$/,
];
const SEPARATOR_PATTERN = /[\s/.,'\-‐–—−ー]+/;

/** Removes what does not affect the date, and converts an era year or a serial number. */
function simplifyText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(ERA_YEAR_PATTERN, (_match, era: string, year: string) =>
      String(ERA_OFFSETS[era] + (year === '元' ? 1 : Number(year))),
    )
    .replace(SERIAL_PATTERN, (dayCount) => addDays(SERIAL_EPOCH, Number(dayCount)))
    .trim();
}

function findMonthNumber(token: string): number {
  return token.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

function splitTokens(text: string): string[] {
  return text.split(SEPARATOR_PATTERN).filter((token) => token !== '');
}

/** The reading that agrees with `dateOrder` comes first. `YMD` puts the month before the day. */
function listYearLastReadings([first, second, year]: string[], dateOrder: DateOrder): DateParts[] {
  const dayFirst: DateParts = [year, second, first];
  const monthFirst: DateParts = [year, first, second];
  return dateOrder === 'DMY' ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
}

/** Lists every reading of `text`, the most likely first. A reading need not be a valid date. */
function listReadings(text: string, dateOrder: DateOrder): DateParts[] {
  const match = FIXED_ORDER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (match) return [[match[1], match[2], match[3]]];

  const tokens = splitTokens(text);
  if (tokens.length < 2 || tokens.length > 3) return [];

  const monthToken = tokens.find(findMonthNumber);
  if (monthToken) {
    const month = String(findMonthNumber(monthToken));
    const [first, second] = tokens.filter((token) => token !== monthToken);
    return [second && first.length === 4 ? [first, month, second] : [second, month, first]];
  }

  const yearLast = listYearLastReadings(tokens, dateOrder);
  if (tokens.length === 2) return yearLast;
  const yearFirst: DateParts = [tokens[0], tokens[1], tokens[2]];
  return dateOrder === 'YMD' ? [yearFirst, ...yearLast] : [...yearLast, yearFirst];
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function toBirthday([year, month, day]: DateParts): Birthday | undefined {
  if (!/^(\d{2}|\d{4})?-\d{1,2}-\d{1,2}$/.test(`${year ?? ''}-${month}-${day}`)) return undefined;
  const birthday = { month: Number(month), day: Number(day), ...(year && { year: expandYear(year) }) };
  return birthdaySchema.safeParse(birthday).data;
}

/** Returns undefined when `text` is no date. `dateOrder` decides only between valid readings. */
export function parseBirthday(text: string, dateOrder: DateOrder): BirthdayReading | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const simplifiedText = simplifyText(text);
  const [birthday, ...alternatives] = listReadings(simplifiedText, dateOrder).flatMap(
    (parts) => toBirthday(parts) ?? [],
  );
  if (!birthday) return undefined;

  if (alternatives.some((other) => JSON.stringify(other) !== JSON.stringify(birthday))) {
    return { birthday, orderUse: 'decided' };
  }
  const [preferred, swapped] = listYearLastReadings(splitTokens(simplifiedText), dateOrder).map(toBirthday);
  const isOverruled = !preferred && swapped !== undefined && !simplifiedText.startsWith('--');
  return { birthday, orderUse: isOverruled ? 'overruled' : 'none' };
}
