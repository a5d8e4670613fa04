import type { EarningKind } from '@/constants/record-kinds';

import type { Dataset } from './dataset';
import { addMonths } from './dates';
import { listMonthEntries, sortEntries } from './earnings';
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

type TotalsById = Map<string | undefined, number>;

function addAmount(totals: TotalsById, id: string | undefined, amount: number): void {
  totals.set(id, (totals.get(id) ?? 0) + amount);
}

function listLargestFirst(totals: TotalsById): ReferenceTotal[] {
  return Array.from(totals, ([id, total]) => ({ id, total })).sort(
    (first, second) => second.total - first.total,
  );
}

/** A year can have thousands of entries, so every total comes from one pass over them. */
export function calculateAnalytics(dataset: Pick<Dataset, 'earnings'>, period: AnalyticsPeriod): Analytics {
  const { endMonth, monthCount } = period;
  const byMonth = Array.from({ length: monthCount }, (_, index) => ({
    month: addMonths(endMonth, index + 1 - monthCount),
    total: 0,
  }));
  const byKind = { sales: 0, tip: 0, commission: 0 };
  const totalsByVenueId: TotalsById = new Map();
  const totalsByClientId: TotalsById = new Map();
  const pendingEntries: EarningEntry[] = [];
  let entryCount = 0;

  for (const monthTotal of byMonth) {
    for (const entry of listMonthEntries(dataset, monthTotal.month)) {
      const amount = toHundredths(entry.amount);
      entryCount++;
      monthTotal.total += amount;
      byKind[entry.kind] += amount;
      addAmount(totalsByVenueId, entry.venueId, amount);
      if (entry.clientId !== undefined) addAmount(totalsByClientId, entry.clientId, amount);
      if (entry.payoutStatus === 'pending') pendingEntries.push(entry);
    }
  }

  const pendingTotal = sumAmounts(pendingEntries);
  return {
    entryCount,
    total: byKind.sales + byKind.tip + byKind.commission,
    byMonth,
    byKind,
    byVenue: listLargestFirst(totalsByVenueId),
    topClients: listLargestFirst(totalsByClientId).slice(0, TOP_CLIENT_COUNT),
    paidTotal: byKind.commission - pendingTotal,
    pendingTotal,
    pendingEntries: sortEntries(pendingEntries),
  };
}
