import type { EarningKind } from '@/constants/record-kinds';

import { createIndex } from './collection';
import type { Dataset } from './dataset';
import { type DateRange, getMonth, isDateInRange, listMonths } from './dates';
import { groupByKey } from './group-by-key';
import { sumAmounts, toHundredths } from './money';
import type { EarningEntry } from './records';
import { sortByKey } from './sort-by-key';

/** Totals are in hundredths. */
interface EarningDay {
  date: string;
  total: number;
  entries: EarningEntry[];
}

const listByMonth = createIndex((entry: EarningEntry) => getMonth(entry.date));

/** Returns the entries in no particular order. */
export function listMonthEntries({ earnings }: Pick<Dataset, 'earnings'>, month: string): EarningEntry[] {
  return listByMonth(earnings, month);
}

/** Orders entries by date, then by when they were logged. */
export function sortEntries(entries: readonly EarningEntry[]): EarningEntry[] {
  return sortByKey(entries, ({ date, createdAt, id }) => date + createdAt + id);
}

/** Lists the entries dated in `range`, oldest first. */
export function listEntries(dataset: Pick<Dataset, 'earnings'>, range: DateRange): EarningEntry[] {
  const monthEntries = listMonths(range).flatMap((month) => listMonthEntries(dataset, month));
  return sortEntries(monthEntries.filter((entry) => isDateInRange(entry.date, range)));
}

/** Returns the days and each day's entries newest first. */
export function groupEntriesByDay(entries: readonly EarningEntry[]): EarningDay[] {
  const entriesByDate = groupByKey(sortEntries(entries).reverse(), ({ date }) => date);
  return Array.from(entriesByDate, ([date, dayEntries]) => ({
    date,
    total: sumAmounts(dayEntries),
    entries: dayEntries,
  }));
}

export function sumByKind(entries: readonly EarningEntry[]): Record<EarningKind, number> {
  const totals = { sales: 0, tip: 0, commission: 0 };
  for (const entry of entries) totals[entry.kind] += toHundredths(entry.amount);
  return totals;
}
