import { createIndex, findRecord } from './collection';
import type { Dataset } from './dataset';
import {
  addDays,
  type DateRange,
  getDatePart,
  getMonth,
  getTimePart,
  isDateInRange,
  joinDateTime,
  listMonths,
} from './dates';
import type { Appointment } from './records';
import { listOccurrenceDates } from './recurrence';

/** An appointment on one date. Occurrences are calculated for a range and never stored. */
export interface Occurrence {
  appointment: Appointment;
  /** The start date, on which the occurrence is counted. */
  date: string;
  startAt: string;
  endAt: string;
}

/** Identifies an occurrence across edits of its appointment. */
export interface OccurrenceKey {
  appointmentId: string;
  date: string;
}

export type TimeSpan = Pick<Occurrence, 'startAt' | 'endAt'>;
export type Schedule = Pick<Dataset, 'appointments' | 'repeatRules'>;

const SERIES_INDEX_KEY = 'series';
const listByStartMonth = createIndex(({ repeatRuleId, startAt }: Appointment) =>
  repeatRuleId === undefined ? getMonth(startAt) : SERIES_INDEX_KEY,
);

/** An `endTime` at or before `startTime` falls on the next day. */
export function createTimeSpan(date: string, startTime: string, endTime: string): TimeSpan {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  return { startAt: joinDateTime(date, startTime), endAt: joinDateTime(endDate, endTime) };
}

export function endsOnNextDay({ startAt, endAt }: TimeSpan): boolean {
  return getDatePart(endAt) !== getDatePart(startAt);
}

export function createOccurrence(appointment: Appointment, date: string): Occurrence {
  const span = createTimeSpan(date, getTimePart(appointment.startAt), getTimePart(appointment.endAt));
  return { appointment, date, ...span };
}

export function getOccurrenceKey({ appointment, date }: Occurrence): OccurrenceKey {
  return { appointmentId: appointment.id, date };
}

/** Lists the occurrences of `appointment` that start in `range`, in order. */
export function expandAppointment(
  dataset: Schedule,
  appointment: Appointment,
  range: DateRange,
): Occurrence[] {
  const rule = findRecord(dataset.repeatRules, appointment.repeatRuleId);
  if (rule) return listOccurrenceDates(rule, range).map((date) => createOccurrence(appointment, date));

  const { startAt, endAt } = appointment;
  const date = getDatePart(startAt);
  return isDateInRange(date, range) ? [{ appointment, date, startAt, endAt }] : [];
}

/** Returns undefined when the appointment no longer exists or no longer takes place on that date. */
export function findOccurrence(
  dataset: Schedule,
  { appointmentId, date }: OccurrenceKey,
): Occurrence | undefined {
  const appointment = findRecord(dataset.appointments, appointmentId);
  return appointment && expandAppointment(dataset, appointment, { startDate: date, endDate: date })[0];
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  if (first.startAt !== second.startAt) return first.startAt < second.startAt ? -1 : 1;
  if (first.endAt !== second.endAt) return first.endAt < second.endAt ? -1 : 1;
  return first.appointment.id < second.appointment.id ? -1 : 1;
}

/** Lists every occurrence that starts in `range`, cancelled ones included, by start time. */
export function listOccurrences(dataset: Schedule, range: DateRange): Occurrence[] {
  return [SERIES_INDEX_KEY, ...listMonths(range)]
    .flatMap((indexKey) => listByStartMonth(dataset.appointments, indexKey))
    .flatMap((appointment) => expandAppointment(dataset, appointment, range))
    .sort(compareOccurrences);
}
