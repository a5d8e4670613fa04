import type { Dataset } from './dataset';
import { addDays, getDatePart } from './dates';
import { toHundredths } from './money';
import { expandAppointment, type Occurrence, type Schedule } from './occurrences';
import type { Visit } from './records';
import { listByReference } from './references';
import { sortByKey } from './sort-by-key';

/** One past or upcoming meeting with a client. It has an occurrence, a visit record, or both. */
export interface HistoryEntry {
  key: string;
  at: string;
  venueId: string | undefined;
  occurrence?: Occurrence;
  visit?: Visit;
}

const EARLIEST_DATE = '1900-01-01';
/** How far past its start, or past today, a series is expanded in search of upcoming occurrences. */
const UPCOMING_DAY_COUNT = 366;

/** Lists the client's occurrences that were not cancelled, in no particular order. */
function listClientOccurrences(
  dataset: Schedule,
  clientId: string,
  startDate: string,
  getEndDate: (appointmentDate: string) => string,
): Occurrence[] {
  return listByReference(dataset.appointments, 'clientId', clientId)
    .filter((appointment) => appointment.status !== 'cancelled')
    .flatMap((appointment) =>
      expandAppointment(dataset, appointment, {
        startDate,
        endDate: getEndDate(getDatePart(appointment.startAt)),
      }),
    );
}

function createAppointmentEntry(occurrence: Occurrence, visit?: Visit): HistoryEntry {
  const { appointment, date, startAt } = occurrence;
  const venueId = appointment.venueId ?? visit?.venueId;
  return { key: `${appointment.id}/${date}`, at: startAt, venueId, occurrence, visit };
}

/**
 * Lists the client's appointments that started by the local date-time `now` and their recorded visits, newest
 * first. A visit and the appointment that it records are one entry.
 */
export function listVisitHistory(
  dataset: Schedule & Pick<Dataset, 'visits'>,
  clientId: string,
  now: string,
): HistoryEntry[] {
  const visits = listByReference(dataset.visits, 'clientId', clientId);
  const visitByAppointmentId = new Map(visits.map((visit) => [visit.appointmentId, visit]));
  const appointmentEntries = listClientOccurrences(dataset, clientId, EARLIEST_DATE, () => getDatePart(now))
    .filter((occurrence) => occurrence.startAt <= now)
    .map((occurrence) =>
      createAppointmentEntry(occurrence, visitByAppointmentId.get(occurrence.appointment.id)),
    );

  const joinedVisits = new Set(appointmentEntries.map(({ visit }) => visit));
  const visitEntries = visits
    .filter((visit) => !joinedVisits.has(visit))
    .map((visit): HistoryEntry => ({ key: visit.id, at: visit.at, venueId: visit.venueId, visit }));
  return sortByKey([...appointmentEntries, ...visitEntries], ({ at }) => at).reverse();
}

/** Returns the total in hundredths. */
export function sumSpent(history: readonly HistoryEntry[]): number {
  return history.reduce((total, { visit }) => total + (visit?.spent ? toHundredths(visit.spent) : 0), 0);
}

/** Lists the client's occurrences that start after the local date-time `now`, earliest first. */
export function listUpcomingEntries(dataset: Schedule, clientId: string, now: string): HistoryEntry[] {
  const today = getDatePart(now);
  const defaultEndDate = addDays(today, UPCOMING_DAY_COUNT);
  const occurrences = listClientOccurrences(dataset, clientId, today, (appointmentDate) =>
    appointmentDate > today ? addDays(appointmentDate, UPCOMING_DAY_COUNT) : defaultEndDate,
  );
  const entries = occurrences
    .filter(({ startAt }) => startAt > now)
    .map((occurrence) => createAppointmentEntry(occurrence));
  return sortByKey(entries, ({ at }) => at);
}

/** Returns the client's latest occurrence that started on or before `today` and was not cancelled. */
export function findLatestClientOccurrence(
  dataset: Schedule,
  clientId: string,
  today: string,
): Occurrence | undefined {
  const occurrences = listClientOccurrences(dataset, clientId, EARLIEST_DATE, () => today);
  return sortByKey(occurrences, ({ startAt }) => startAt).at(-1);
}
