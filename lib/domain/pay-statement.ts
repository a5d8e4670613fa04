import type { EarningKind } from '@/constants/record-kinds';

import type { Dataset } from './dataset';
import { addDays, countElapsedMinutes, type DateRange, toLocalDateTime } from './dates';
import { listDeductions } from './deductions';
import { listEntries, sumByKind } from './earnings';
import { findHourlyRate } from './hourly-rates';
import { sumAmounts, toHundredths } from './money';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Deduction, EarningEntry, Venue } from './records';
import { listVenues } from './venues';

const MINUTES_PER_HOUR = 60;
const RECENT_DAY_COUNT = 31;

/** The time worked at one hourly rate. `hourlyRate` is undefined for time before the venue's first rate. */
export interface WageLine {
  hourlyRate: number | undefined;
  minuteCount: number;
  amount: number;
}

/** Amounts are in hundredths. `takeHome` is negative when deductions exceed `grossPay`. */
export interface PayStatement {
  wageLines: WageLine[];
  workedMinuteCount: number;
  totalsByKind: Record<EarningKind, number>;
  salesAreOwnIncome: boolean;
  pendingCommissions: EarningEntry[];
  deductions: Deduction[];
  grossPay: number;
  deductionTotal: number;
  takeHome: number;
  /** Undefined when no time was worked. */
  takeHomePerHour: number | undefined;
}

export interface PayStatementQuery {
  /** Undefined selects the records that have no venue, which are the user's own business. */
  venue: Venue | undefined;
  range: DateRange;
  now: Date;
  /** The currency's smallest unit in hundredths, to which wages and the hourly figure round: 100 for yen. */
  roundingUnit: number;
}

/** Work is shifts. Someone who has neither a venue nor shifts works by appointment with clients. */
function listWorkedOccurrences(dataset: Dataset, { venue, range, now }: PayStatementQuery): Occurrence[] {
  const nowAt = toLocalDateTime(now);
  const endedOccurrences = listOccurrences(dataset, range).filter(
    ({ appointment, endAt }) =>
      appointment.venueId === venue?.id && appointment.status !== 'cancelled' && endAt <= nowAt,
  );
  const shifts = endedOccurrences.filter(({ appointment }) => appointment.type === 'shift');
  return venue || shifts.length > 0
    ? shifts
    : endedOccurrences.filter(({ appointment }) => appointment.clientId !== undefined);
}

function divideAndRound(dividend: number, divisor: number, roundingUnit: number): number {
  return Math.round(dividend / (divisor * roundingUnit)) * roundingUnit;
}

/** Rounds once for each rate, so that a line equals its hours times its rate. */
function listWageLines(occurrences: Occurrence[], { venue, roundingUnit }: PayStatementQuery): WageLine[] {
  const minuteCountsByRate = new Map<number | undefined, number>();
  for (const { date, startAt, endAt } of occurrences) {
    const rate = findHourlyRate(venue, date);
    const hourlyRate = rate && toHundredths(rate.amount);
    const minuteCount = (minuteCountsByRate.get(hourlyRate) ?? 0) + countElapsedMinutes(startAt, endAt);
    minuteCountsByRate.set(hourlyRate, minuteCount);
  }
  return Array.from(minuteCountsByRate, ([hourlyRate, minuteCount]) => ({
    hourlyRate,
    minuteCount,
    amount: divideAndRound((hourlyRate ?? 0) * minuteCount, MINUTES_PER_HOUR, roundingUnit),
  }));
}

/** A shift belongs wholly to the period of its start date, and is paid at the rate of that date. */
export function calculatePayStatement(dataset: Dataset, query: PayStatementQuery): PayStatement {
  const { venue, range, roundingUnit } = query;
  const entries = listEntries(dataset, range).filter(({ venueId }) => venueId === venue?.id);
  const deductions = listDeductions(dataset, range).filter(({ venueId }) => venueId === venue?.id);
  const wageLines = listWageLines(listWorkedOccurrences(dataset, query), query);

  const totalsByKind = sumByKind(entries);
  const salesAreOwnIncome = venue ? (venue.salesAreOwnIncome ?? false) : true;
  const wages = wageLines.reduce((total, line) => total + line.amount, 0);
  const grossPay =
    wages + totalsByKind.tip + totalsByKind.commission + (salesAreOwnIncome ? totalsByKind.sales : 0);
  const deductionTotal = sumAmounts(deductions);
  const takeHome = grossPay - deductionTotal;
  const workedMinuteCount = wageLines.reduce((total, line) => total + line.minuteCount, 0);

  return {
    wageLines,
    workedMinuteCount,
    totalsByKind,
    salesAreOwnIncome,
    pendingCommissions: entries.filter(({ payoutStatus }) => payoutStatus === 'pending'),
    deductions,
    grossPay,
    deductionTotal,
    takeHome,
    takeHomePerHour:
      workedMinuteCount > 0
        ? divideAndRound(takeHome * MINUTES_PER_HOUR, workedMinuteCount, roundingUnit)
        : undefined,
  };
}

/** Returns the venue whose statement opens first: where money was last logged, or else the first active one. */
export function getInitialStatementVenueId(dataset: Dataset, today: string): string | undefined {
  const recentEntries = listEntries(dataset, {
    startDate: addDays(today, -RECENT_DAY_COUNT),
    endDate: today,
  });
  return (
    recentEntries.findLast(({ venueId }) => venueId !== undefined)?.venueId ??
    listVenues(dataset).find(({ archived }) => !archived)?.id
  );
}
