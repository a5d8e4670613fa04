import type { Dataset } from './dataset';
import { addDays, getDatePart, getMonthRange, getTimePart } from './dates';
import { endsOnNextDay, listOccurrences, type Occurrence } from './occurrences';

const MAX_DOT_COUNT = 4;

export interface AgendaItem {
  occurrence: Occurrence;
  /** True on the second day of an overnight occurrence. */
  isContinuation: boolean;
}

/** The items of each date that has any: continuations first, then by start time. */
export type MonthAgenda = ReadonlyMap<string, AgendaItem[]>;

/** An occurrence that ends at midnight takes no time on the next day. */
function continuesIntoNextDay(occurrence: Occurrence): boolean {
  return endsOnNextDay(occurrence) && getTimePart(occurrence.endAt) !== '00:00';
}

export function createMonthAgenda(
  schedule: Pick<Dataset, 'appointments' | 'repeatRules'>,
  month: string,
): MonthAgenda {
  const { startDate, endDate } = getMonthRange(month);
  const agenda = new Map<string, AgendaItem[]>();
  function addItem(date: string, item: AgendaItem): void {
    if (date < startDate || date > endDate) return;
    const items = agenda.get(date);
    if (items) items.push(item);
    else agenda.set(date, [item]);
  }

  for (const occurrence of listOccurrences(schedule, { startDate: addDays(startDate, -1), endDate })) {
    addItem(occurrence.date, { occurrence, isContinuation: false });
    if (continuesIntoNextDay(occurrence))
      addItem(getDatePart(occurrence.endAt), { occurrence, isContinuation: true });
  }
  return agenda;
}

function isActive({ occurrence }: AgendaItem): boolean {
  return occurrence.appointment.status !== 'cancelled';
}

/** Counts the appointments that start on a day and are not cancelled. */
export function countAppointments(items: AgendaItem[]): number {
  return items.filter((item) => !item.isContinuation && isActive(item)).length;
}

/** Lists the items that get a dot in the month grid. */
export function listDotItems(items: AgendaItem[]): AgendaItem[] {
  return items.filter(isActive).slice(0, MAX_DOT_COUNT);
}
