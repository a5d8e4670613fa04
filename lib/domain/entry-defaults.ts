import type { Dataset } from './dataset';
import { addDays, countElapsedMinutes, getDatePart } from './dates';
import { listOccurrences, type Occurrence } from './occurrences';
import type { Appointment } from './records';
import { getDefaultVenueId, isAtOtherVenue } from './venues';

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

/** Lists the overnight occurrences that are running at `now` or ended within three hours, latest first. */
function listCurrentOvernightWork(dataset: Dataset, now: string): Occurrence[] {
  const today = getDatePart(now);
  // A 24-hour appointment that ended late yesterday started two days ago.
  return listOccurrences(dataset, { startDate: addDays(today, -2), endDate: today })
    .filter((candidate) => isCurrentOvernightWork(candidate, now))
    .reverse();
}

/**
 * Returns the date and venue of a new entry at the local date-time `now`. During an overnight appointment, and
 * for three hours after it, they are that appointment's. Of several, the latest shift takes precedence.
 */
export function getEntryDefaults(dataset: Dataset, now: string): EntryDefaults {
  const candidates = listCurrentOvernightWork(dataset, now);
  const occurrence = candidates.find(({ appointment }) => appointment.type === 'shift') ?? candidates.at(0);
  return {
    date: occurrence?.date ?? getDatePart(now),
    venueId: occurrence?.appointment.venueId ?? getDefaultVenueId(dataset),
    occurrence,
  };
}

type AppointmentStart = Pick<Appointment, 'type' | 'venueId' | 'startAt'>;

/** Returns the previous day's shift whose night includes the start of an appointment, unless their venues differ. */
export function findPreviousDayShift(
  dataset: Dataset,
  { type, venueId, startAt }: AppointmentStart,
): Occurrence | undefined {
  if (type === 'shift') return undefined;
  return listCurrentOvernightWork(dataset, startAt).find(
    ({ appointment, date }) =>
      appointment.type === 'shift' &&
      date < getDatePart(startAt) &&
      !isAtOtherVenue(venueId, appointment.venueId),
  );
}

/** Returns the date of the entries that completing `appointment` records. */
export function getEarningDate(dataset: Dataset, appointment: AppointmentStart): string {
  return findPreviousDayShift(dataset, appointment)?.date ?? getDatePart(appointment.startAt);
}
