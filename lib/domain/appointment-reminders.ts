import { memoizeByIdentity, type Shard } from './collection';
import type { Dataset } from './dataset';
import {
  addDays,
  DAY_MS,
  getDatePart,
  getTimePart,
  joinDateTime,
  MINUTE_MS,
  toInstant,
  toLocalDateTime,
} from './dates';
import { expandAppointment, type Occurrence } from './occurrences';
import type { Appointment } from './records';
import { sortByKey } from './sort-by-key';

export interface AppointmentReminder {
  kind: 'appointment';
  fireAt: string;
  occurrence: Occurrence;
}

/** Series never end, so they are expanded over a range that grows only while it holds too few reminders. */
const RANGE_DAY_COUNTS = [14, 45, 135, 430, 1300, 3660];
const SERIES_SORT_KEY = '9999';

function getSortKey({ repeatRuleId, startAt }: Appointment): string {
  return repeatRuleId === undefined ? startAt : SERIES_SORT_KEY;
}

/** Series come first, then the latest start, so that a search stops at the first past appointment. */
const sortAppointmentsWithReminder = memoizeByIdentity((shard: Shard<Appointment>) =>
  sortByKey(
    shard.filter(({ reminderMinutes, status }) => reminderMinutes !== undefined && status === 'planned'),
    getSortKey,
  ).reverse(),
);

function listCandidates({ appointments }: Dataset, today: string): Appointment[] {
  return appointments.flatMap((shard) => {
    const sortedAppointments = sortAppointmentsWithReminder(shard);
    const pastIndex = sortedAppointments.findIndex((appointment) => getSortKey(appointment) < today);
    return pastIndex === -1 ? sortedAppointments : sortedAppointments.slice(0, pastIndex);
  });
}

/** Minutes and hours are elapsed time. One day is the same wall-clock time on the previous date. */
export function getReminderInstant({ appointment, date, startAt }: Occurrence): Date {
  const offsetMs = (appointment.reminderMinutes ?? 0) * MINUTE_MS;
  return offsetMs === DAY_MS
    ? toInstant(joinDateTime(addDays(date, -1), getTimePart(startAt)))
    : new Date(toInstant(startAt).getTime() - offsetMs);
}

function createReminder(occurrence: Occurrence): AppointmentReminder {
  return { kind: 'appointment', fireAt: toLocalDateTime(getReminderInstant(occurrence)), occurrence };
}

/**
 * Lists, in no particular order, every appointment reminder from the start of today through `endDate`.
 * `endDate` is far enough to include `upcomingCount` reminders after `nowAt`, or else ten years away.
 */
export function listAppointmentReminders(
  dataset: Dataset,
  nowAt: string,
  upcomingCount: number,
): { reminders: AppointmentReminder[]; endDate: string } {
  const today = getDatePart(nowAt);
  const candidates = listCandidates(dataset, today);
  let reminders: AppointmentReminder[] = [];
  let endDate = today;
  for (const dayCount of RANGE_DAY_COUNTS) {
    endDate = addDays(today, dayCount);
    // A reminder on `endDate` can belong to an occurrence on the day after it.
    const range = { startDate: today, endDate: addDays(endDate, 1) };
    reminders = candidates
      .flatMap((appointment) => expandAppointment(dataset, appointment, range))
      .map(createReminder)
      .filter(({ fireAt }) => fireAt >= today && fireAt < range.endDate);
    if (reminders.filter(({ fireAt }) => fireAt > nowAt).length >= upcomingCount) break;
  }
  return { reminders, endDate };
}
