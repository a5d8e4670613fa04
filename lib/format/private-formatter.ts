import { joinDate, LEAP_YEAR } from '@/lib/domain/dates';
import type { Birthday } from '@/lib/domain/records';

import type { DateFormatter } from './date-formatter';

export const MASK = '•••••';
const NAME_MASK = '•••';

/** A flag, or one character with its marks, modifiers and joined emoji. Hermes has no Intl.Segmenter. */
const FIRST_CHARACTER_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

/** The only way that a private value becomes visible text. In discreet mode each function returns a mask. */
export interface PrivateFormatter {
  /** Shows minor units only when the amount has them: `$2,400`, `$57.50`. */
  formatAmount(hundredths: number): string;
  formatClientName(name: string): string;
  /** For an avatar: two initials, or one in discreet mode. */
  formatInitials(name: string): string;
  /** For venue names, notes, memos, drinks, topics and every other private text. Empty text stays empty. */
  formatPrivateText(text: string): string;
  formatBirthday(birthday: Birthday): string;
}

interface PrivateFormatterOptions {
  isDiscreet: boolean;
  localeTag: string;
  currency: string;
  dateFormatter: DateFormatter;
}

function getInitial(text: string): string {
  return FIRST_CHARACTER_PATTERN.exec(text.normalize('NFC'))?.[0] ?? '';
}

function createAmountFormat(localeTag: string, currency: string): (hundredths: number) => string {
  const formats: Record<number, Intl.NumberFormat> = {};
  return (hundredths) => {
    const digitCount = hundredths % 100 === 0 ? 0 : 2;
    formats[digitCount] ??= new Intl.NumberFormat(localeTag, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    return formats[digitCount].format(hundredths / 100);
  };
}

const MASKING_FORMATTER: PrivateFormatter = {
  formatAmount: () => MASK,
  formatClientName: (name) => `${getInitial(name)}${NAME_MASK}`,
  formatInitials: (name) => getInitial(name).toUpperCase(),
  formatPrivateText: (text) => (text === '' ? '' : MASK),
  formatBirthday: () => MASK,
};

export function createPrivateFormatter({
  isDiscreet,
  localeTag,
  currency,
  dateFormatter,
}: PrivateFormatterOptions): PrivateFormatter {
  if (isDiscreet) return MASKING_FORMATTER;
  return {
    formatAmount: createAmountFormat(localeTag, currency),
    formatClientName: (name) => name,
    formatInitials: (name) => name.split(/\s+/, 2).map(getInitial).join('').toUpperCase(),
    formatPrivateText: (text) => text,
    formatBirthday({ month, day, year }) {
      const date = joinDate(year ?? LEAP_YEAR, month, day);
      return year === undefined
        ? dateFormatter.formatMonthAndDay(date)
        : dateFormatter.formatDateWithYear(date);
    },
  };
}
