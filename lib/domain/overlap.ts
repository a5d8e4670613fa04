import { MAX_INTERVAL_WEEKS } from '@/constants/limits';
import type { AppointmentType } from '@/constants/record-kinds';

import {
  type AppointmentDraft,
  createDraftRule,
  getAppointmentFields,
  isRepeating,
} from './appointment-draft';
import { findRecord } from './collection';
import type { Dataset } from './dataset';
import { addDays, DAYS_PER_WEEK } from './dates';
import { listOccurrences, type Occurrence, type OccurrenceKey } from './occurrences';
import type { Appointment } from './records';
import { listOccurrenceDates } from './recurrence';

type Booking = Pick<Appointment, 'type' | 'clientId' | 'startAt' | 'endAt'>;

const CLIENT_TYPES: readonly AppointmentType[] = ['reservation', 'dohan', 'after', 'visit'];
/** Two rules that ever share a week do so within the product of their intervals. */
const SEARCH_DAY_COUNT = MAX_INTERVAL_WEEKS * MAX_INTERVAL_WEEKS * DAYS_PER_WEEK;

function isClientInsideShift(inner: Booking, outer: Booking): boolean {
  const isWithClient =
    inner.type !== 'shift' && (inner.clientId !== undefined || CLIENT_TYPES.includes(inner.type));
  return (
    isWithClient && outer.type === 'shift' && inner.startAt >= outer.startAt && inner.endAt <= outer.endAt
  );
}

function isConflict(first: Booking, second: Booking): boolean {
  const intersects = first.startAt < second.endAt && second.startAt < first.endAt;
  return intersects && !isClientInsideShift(first, second) && !isClientInsideShift(second, first);
}

function listDraftDates(dataset: Dataset, draft: AppointmentDraft, editedKey?: OccurrenceKey): string[] {
  if (!isRepeating(draft)) return [draft.date];
  const ruleId = findRecord(dataset.appointments, editedKey?.appointmentId)?.repeatRuleId;
  const exceptions = findRecord(dataset.repeatRules, ruleId)?.exceptions.filter((date) => date > draft.date);
  const range = { startDate: draft.date, endDate: addDays(draft.date, SEARCH_DAY_COUNT) };
  return listOccurrenceDates(createDraftRule(draft, exceptions), range);
}

/**
 * Returns the earliest occurrence that conflicts with `draft` or one of its repeats. Cancelled and back-to-back
 * appointments do not conflict, nor does a client appointment inside a shift. `editedKey` is what `draft` replaces.
 */
export function findOverlap(
  dataset: Dataset,
  draft: AppointmentDraft,
  editedKey?: OccurrenceKey,
): Occurrence | undefined {
  const dates = draft.status === 'cancelled' ? [] : listDraftDates(dataset, draft, editedKey);
  if (dates.length === 0) return undefined;

  // No appointment is longer than a day, so only those that start within a day of a date can reach it.
  const range = { startDate: addDays(dates[0], -1), endDate: addDays(dates[dates.length - 1], 1) };
  const others = listOccurrences(dataset, range).filter(
    ({ appointment }) => appointment.status !== 'cancelled',
  );
  let firstIndex = 0;
  for (const date of dates) {
    const booking = getAppointmentFields({ ...draft, date });
    // The draft's repeats replace those of its series, but its own date may land on another occurrence of it.
    const isReplaced = (other: Occurrence): boolean =>
      other.appointment.id === editedKey?.appointmentId &&
      (date !== draft.date || other.date === editedKey.date);

    while (firstIndex < others.length && others[firstIndex].endAt <= booking.startAt) firstIndex++;
    for (let index = firstIndex; index < others.length && others[index].startAt < booking.endAt; index++) {
      const other = others[index];
      if (!isReplaced(other) && isConflict(booking, { ...other.appointment, ...other })) return other;
    }
  }
  return undefined;
}
