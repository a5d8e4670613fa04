import { listRecords } from './collection';
import type { Dataset } from './dataset';
import { addDays, countDaysBetween, getDatePart, getMonthRange } from './dates';
import { listOccurrences, type Schedule } from './occurrences';
import type { MonthlyGoal } from './records';
import { sortByKey } from './sort-by-key';

/** Amounts are in hundredths. */
type GoalPace =
  | { kind: 'reached' }
  | { kind: 'missed'; amount: number }
  | { kind: 'perShift' | 'perDay'; amount: number; count: number };

/** What is left of a month in which to earn. */
interface RemainingTime {
  shiftCount: number;
  /** Includes today. */
  dayCount: number;
}

/** Returns the goal of `month` or, when it has none, the latest earlier goal. */
export function findGoal({ goals }: Pick<Dataset, 'goals'>, month: string): MonthlyGoal | undefined {
  const applicableGoals = listRecords(goals).filter((goal) => goal.month <= month);
  return sortByKey(applicableGoals, (goal) => goal.month).at(-1);
}

/** Returns a whole percentage, rounded down so that it is 100 only when `total` has reached `goalAmount`. */
export function getGoalPercent(total: number, goalAmount: number): number {
  return total >= goalAmount ? 100 : Math.floor((total * 100) / goalAmount);
}

/** A planned shift remains until it ends, and belongs to the month in which it starts. `now` is a local date-time. */
export function getRemainingTime(dataset: Schedule, month: string, now: string): RemainingTime {
  const { startDate, endDate } = getMonthRange(month);
  const today = getDatePart(now);
  if (endDate < addDays(today, -1)) return { shiftCount: 0, dayCount: 0 };

  const shifts = listOccurrences(dataset, { startDate, endDate }).filter(
    ({ appointment, endAt }) =>
      appointment.type === 'shift' && appointment.status === 'planned' && endAt > now,
  );
  return {
    shiftCount: shifts.length,
    dayCount: countDaysBetween(today > startDate ? today : startDate, endDate) + 1,
  };
}

/** Rounds up to a whole currency unit, so that earning the result `count` times is always enough. */
function divideRoundingUp(hundredths: number, count: number): number {
  return Math.ceil(hundredths / (count * 100)) * 100;
}

/** Spreads what the goal still needs over the remaining shifts or, when there is none, the remaining days. */
export function getGoalPace(total: number, goalAmount: number, remainingTime: RemainingTime): GoalPace {
  const { shiftCount, dayCount } = remainingTime;
  const shortfall = goalAmount - total;
  if (shortfall <= 0) return { kind: 'reached' };
  if (shiftCount > 0)
    return { kind: 'perShift', amount: divideRoundingUp(shortfall, shiftCount), count: shiftCount };
  if (dayCount > 0) return { kind: 'perDay', amount: divideRoundingUp(shortfall, dayCount), count: dayCount };
  return { kind: 'missed', amount: shortfall };
}
