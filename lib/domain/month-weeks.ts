import { addDays, countDaysBetween, getMonthRange, getWeekday } from './dates';

/** Lists the seven weekdays from `firstWeekday`, where 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Lists the rows of a month's grid. A cell outside the month is null. */
export function listMonthWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const { startDate, endDate } = getMonthRange(month);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const leadingCellCount = (getWeekday(startDate) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCellCount + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, columnIndex) => {
      const dayIndex = weekIndex * 7 + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addDays(startDate, dayIndex) : null;
    }),
  );
}
