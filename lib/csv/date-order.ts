import type { DateOrder } from '@/constants/csv';

/** Returns the order in which the locale `languageTag` writes a date in digits. */
export function getDateOrder(languageTag: string): DateOrder {
  const firstType = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  })
    .formatToParts(0)
    .find(({ type }) => type === 'year' || type === 'month' || type === 'day')?.type;
  if (firstType === 'year') return 'YMD';
  return firstType === 'month' ? 'MDY' : 'DMY';
}
