import type { EarningKind } from '@/constants/record-kinds';

import type { Dataset } from './dataset';
import { addMonths } from './dates';
import { listMonthEntries, sortEntries, sumByKind } from './earnings';
import { sumAmounts, toHundredths } from './money';
import type { EarningEntry } from './records';

const TOP_CLIENT_COUNT = 5;

/** The `monthCount` months that end with `endMonth`. */
export interface AnalyticsPeriod {
  endMonth: string;
  monthCount: number;
}

export interface MonthTotal {
  month: string;
  total: number;
}

/** `id` is undefined for the entries that refer to no record. */
interface ReferenceTotal {
  id: string | undefined;
  total: number;
}

/** Totals are in hundredths. */
export interface Analytics {
  entryCount: number;
  total: number;
  /** Oldest first, with the months that have no entry. */
  byMonth: MonthTotal[];
  byKind: Record<EarningKind, number>;
  /** Largest first, as is `topClients`. */
  byVenue: ReferenceTotal[];
  topClients: ReferenceTotal[];
  paidTotal: number;
  pendingTotal: number;
  /** Oldest first. */
  pendingEntries: EarningEntry[];
}

function sumByReference(entries: EarningEntry[], field: 'venueId' | 'clientId'): ReferenceTotal[] {
  const totals = new Map<string | undefined, number>();
  for (const entry of entries) {
    totals.set(entry[field], (totals.get(entry[field]) ?? 0) + toHundredths(entry.amount));
  }
  return Array.from(totals, ([id, total]) => ({ id, total })).sort(
    (first, second) => second.total - first.total,
  );
}

export function calculateAnalytics(dataset: Pick<Dataset, 'earnings'>, period: AnalyticsPeriod): Analytics {
  const { endMonth, monthCount } = period;
  const months = Array.from({ length: monthCount }, (_, index) =>
    addMonths(endMonth, index + 1 - monthCount),
  );
  const entriesByMonth = months.map((month) => listMonthEntries(dataset, month));
  const entries = entriesByMonth.flat();
  const byKind = sumByKind(entries);
  const pendingEntries = sortEntries(entries.filter((entry) => entry.payoutStatus === 'pending'));
  const pendingTotal = sumAmounts(pendingEntries);
  return {
    entryCount: entries.length,
    total: byKind.sales + byKind.tip + byKind.commission,
    byMonth: months.map((month, index) => ({ month, total: sumAmounts(entriesByMonth[index]) })),
    byKind,
    byVenue: sumByReference(entries, 'venueId'),
    topClients: sumByReference(entries, 'clientId')
      .filter(({ id }) => id !== undefined)
      .slice(0, TOP_CLIENT_COUNT),
    paidTotal: byKind.commission - pendingTotal,
    pendingTotal,
    pendingEntries,
  };
}
