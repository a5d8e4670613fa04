import { z } from 'zod';

import { MAX_INTERVAL_WEEKS } from '@/constants/limits';
import type { EarningKind } from '@/constants/record-kinds';

import { createOptionalAmountInputSchema, toAmountInput } from './amount-input';
import { findRecord } from './collection';
import type { Dataset } from './dataset';
import { getDatePart, getTimePart, toLocalDateTime } from './dates';
import { listEntries, sortEntries } from './earnings';
import { noteSchema, timeSchema } from './field-schemas';
import type { DecimalSeparator } from './money';
import { createTimeSpan, type Occurrence } from './occurrences';
import type { EarningEntry, Memo, Visit } from './records';
import { listByReference } from './references';
import { isAtOtherVenue } from './venues';

/** What the user records when an appointment is over. `sales` is the amount that the client spent. */
export interface VisitCompletion extends Partial<Record<EarningKind, string>> {
  memo: string;
  endTime: string;
  rebookingWeeks: number | null;
}

interface VisitCompletionInput extends Record<EarningKind, string>, Omit<VisitCompletion, EarningKind> {}

/** The records of an earlier completion, which completing again edits. */
export interface CompletionRecords {
  visit: Visit | undefined;
  memo: Memo | undefined;
  entries: Partial<Record<EarningKind, EarningEntry>>;
}

export function createVisitCompletionSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<VisitCompletion, VisitCompletionInput> {
  const amountSchema = createOptionalAmountInputSchema(decimalSeparator);
  return z.object({
    sales: amountSchema,
    tip: amountSchema,
    commission: amountSchema,
    memo: noteSchema,
    endTime: timeSchema,
    rebookingWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS).nullable(),
  });
}

/** `now` is a local date-time. A day off has nothing to record. */
export function canComplete({ appointment, startAt }: Occurrence, now: string): boolean {
  return startAt <= now && appointment.status !== 'cancelled' && appointment.type !== 'off';
}

export function findCompletionRecords(dataset: Dataset, appointmentId: string): CompletionRecords {
  const entries: CompletionRecords['entries'] = {};
  for (const entry of sortEntries(listByReference(dataset.earnings, 'appointmentId', appointmentId))) {
    entries[entry.kind] ??= entry;
  }
  return {
    visit: listByReference(dataset.visits, 'appointmentId', appointmentId).at(0),
    memo: listByReference(dataset.memos, 'appointmentId', appointmentId).at(0),
    entries,
  };
}

/** Returns what is recorded for `occurrence` so far. */
export function getRecordedCompletion(dataset: Dataset, occurrence: Occurrence): VisitCompletion {
  const { visit, memo, entries } = findCompletionRecords(dataset, occurrence.appointment.id);
  return {
    sales: entries.sales?.amount ?? visit?.spent,
    tip: entries.tip?.amount,
    commission: entries.commission?.amount,
    memo: memo?.text ?? '',
    endTime: getTimePart(occurrence.endAt),
    rebookingWeeks: null,
  };
}

export function createCompletionInput(
  dataset: Dataset,
  occurrence: Occurrence,
  decimalSeparator: DecimalSeparator,
): VisitCompletionInput {
  const { sales, tip, commission, ...otherValues } = getRecordedCompletion(dataset, occurrence);
  return {
    ...otherValues,
    sales: toAmountInput(sales, decimalSeparator),
    tip: toAmountInput(tip, decimalSeparator),
    commission: toAmountInput(commission, decimalSeparator),
  };
}

/** Tells whether the local date-time `endAt` is within the 24 hours after the start of `occurrence`. */
export function canEndAt({ date, startAt }: Occurrence, endAt: string): boolean {
  return createTimeSpan(date, getTimePart(startAt), getTimePart(endAt)).endAt === endAt;
}

/** Lists the entries of the night of `shift`, other than those that its own completion edits. */
export function listNightEntries(dataset: Dataset, shift: Occurrence): EarningEntry[] {
  const { id, venueId } = shift.appointment;
  const ownEntries = Object.values(findCompletionRecords(dataset, id).entries);

  // An entry has no time of day, so one dated after midnight is placed by its appointment or its creation.
  function isInNight(entry: EarningEntry): boolean {
    if (entry.date === shift.date) return true;
    const appointment = findRecord(dataset.appointments, entry.appointmentId);
    return (appointment?.startAt ?? toLocalDateTime(new Date(entry.createdAt))) <= shift.endAt;
  }

  return listEntries(dataset, { startDate: shift.date, endDate: getDatePart(shift.endAt) }).filter(
    (entry) => !isAtOtherVenue(entry.venueId, venueId) && !ownEntries.includes(entry) && isInNight(entry),
  );
}
