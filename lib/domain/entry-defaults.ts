import type { Dataset } from './dataset';
import { addDays, countElapsedMinutes, getDatePart } from './dates';
import { listOccurrences, type Occurrence } from './occurrences';
import { getDefaultVenueId } from './venues';

const LATE_ENTRY_WINDOW_MINUTES = 180;

export interface EntryDefaults {
  date: string;
  venueId: string | undefined;
  /** The overnight occurrence that supplied the defaults, if one did. */
  occurrence: Occurrence | undefined;
}

function isCurrentOvernightWork({ appointment, date, startAt, endAt }: Occurrence, now: string): boolean {
  return (
    appointment.status !== 'cancelled' &&
    appointment.type !== 'off' &&
    getDatePart(endAt) > date &&
    startAt <= now &&
    countElapsedMinutes(endAt, now) <= LATE_ENTRY_WINDOW_MINUTES
  );
}

/**
 * Returns the date and venue of a new entry at the local date-time `now`. During an overnight appointment, and
 * for three hours after it, they are that appointment's. Of several, the latest shift takes precedence.
 */
export function getEntryDefaults(dataset: Dataset, now: string): EntryDefaults {
  const today = getDatePart(now);
  // A 24-hour appointment that ended late yesterday started two days ago.
  const candidates = listOccurrences(dataset, { startDate: addDays(today, -2), endDate: today })
    .filter((candidate) => isCurrentOvernightWork(candidate, now))
    .reverse();
  const occurrence = candidates.find(({ appointment }) => appointment.type === 'shift') ?? candidates.at(0);
  return {
    date: occurrence?.date ?? today,
    venueId: occurrence?.appointment.venueId ?? getDefaultVenueId(dataset),
    occurrence,
  };
}
