import { addDays, type DateRange, getDatePart, getTimePart } from './dates';
import { endsOnNextDay, listOccurrences, type Occurrence, type Schedule } from './occurrences';

export interface AgendaItem {
  occurrence: Occurrence;
  /** True on the second day of an overnight occurrence. */
  isContinuation: boolean;
}

/** The items of each non-empty date: continuations first, then by start time. */
export type Agenda = ReadonlyMap<string, AgendaItem[]>;

/** An occurrence that ends at midnight takes no time on the next day. */
function continuesIntoNextDay(occurrence: Occurrence): boolean {
  return endsOnNextDay(occurrence) && getTimePart(occurrence.endAt) !== '00:00';
}

export function createAgenda(schedule: Schedule, { startDate, endDate }: DateRange): Agenda {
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

export function omitCancelled(items: AgendaItem[]): AgendaItem[] {
  return items.filter(({ occurrence }) => occurrence.appointment.status !== 'cancelled');
}

/** Counts the appointments that start on a day and are not cancelled. */
export function countAppointments(items: AgendaItem[]): number {
  return omitCancelled(items).filter((item) => !item.isContinuation).length;
}
