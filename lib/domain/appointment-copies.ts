import { type Change, type ChangeContext, putRecord } from './change';
import type { Dataset } from './dataset';
import { addDays, countDaysBetween, getDatePart } from './dates';
import { createOccurrence, expandAppointment, type Occurrence } from './occurrences';
import type { Appointment } from './records';
import { DAYS_PER_WEEK } from './recurrence';
import { listByReference } from './references';

/** Creates a planned, standalone copy of `appointment` on each of `dates`. */
export function createCopyChange(appointment: Appointment, dates: string[], context: ChangeContext): Change {
  const createdAt = context.now.toISOString();
  return dates.map((date) => {
    const { startAt, endAt } = createOccurrence(appointment, date);
    return putRecord('appointments', {
      ...appointment,
      id: context.createId(),
      startAt,
      endAt,
      repeatRuleId: undefined,
      status: 'planned',
      createdAt,
      updatedAt: createdAt,
    });
  });
}

/** Returns the date on the weekday of `date`, `weekCount` weeks on. An old date counts from its latest weekday. */
export function getRebookingDate(date: string, weekCount: number, today: string): string {
  const elapsedWeekCount = Math.max(0, Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK));
  return addDays(date, (elapsedWeekCount + weekCount) * DAYS_PER_WEEK);
}

/** Books the same type, times, client and venue on `date`. The note concerned the earlier visit, so it is left out. */
export function createRebookingChange(
  appointment: Appointment,
  date: string,
  context: ChangeContext,
): Change {
  return createCopyChange({ ...appointment, note: '' }, [date], context);
}

/** Returns the client's latest occurrence that started on or before `today` and was not cancelled. */
export function findLatestClientOccurrence(
  dataset: Dataset,
  clientId: string,
  today: string,
): Occurrence | undefined {
  return listByReference(dataset.appointments, 'clientId', clientId)
    .filter(({ status }) => status !== 'cancelled')
    .flatMap((appointment) =>
      expandAppointment(dataset, appointment, {
        startDate: getDatePart(appointment.startAt),
        endDate: today,
      }),
    )
    .reduce<Occurrence | undefined>(
      (latest, occurrence) => (latest && latest.startAt >= occurrence.startAt ? latest : occurrence),
      undefined,
    );
}
