import { type AppointmentDraft, createDraft } from './appointment-draft';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from './dates';
import type { Occurrence } from './occurrences';

/** Returns a planned copy of `occurrence` on `date`, which does not repeat. */
export function createCopyDraft(occurrence: Occurrence, date: string): AppointmentDraft {
  return { ...createDraft(occurrence), date, status: 'planned' };
}

/** Returns the date on the weekday of `date`, `weekCount` weeks on. An old date counts from its latest weekday. */
export function getRebookingDate(date: string, weekCount: number, today: string): string {
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK));
  return addDays(date, (elapsedWeekCount + weekCount) * DAYS_PER_WEEK);
}

/** Books the same type, times, client and venue. The note concerned the earlier visit, so it is left out. */
export function createRebookingDraft(
  occurrence: Occurrence,
  weekCount: number,
  today: string,
): AppointmentDraft {
  return { ...createCopyDraft(occurrence, getRebookingDate(occurrence.date, weekCount, today)), note: '' };
}
