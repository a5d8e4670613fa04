import { z } from 'zod';

import { MAX_INTERVAL_WEEKS, REMINDER_MINUTE_OPTIONS } from '@/constants/limits';
import { APPOINTMENT_STATUSES, APPOINTMENT_TYPES } from '@/constants/record-kinds';

import { countWallClockMinutes, getTimePart, getWeekday, MINUTE_MS } from './dates';
import { dateSchema, idSchema, noteSchema, timeSchema, weekdaySchema } from './field-schemas';
import { createTimeSpan, type Occurrence } from './occurrences';
import type { Appointment, RepeatRule } from './records';
import { findFirstOccurrenceDate } from './recurrence';

/** The editor's values. An absent value is null, because a form library reads undefined as "use the default". */
const draftFieldsSchema = z.object({
  type: z.enum(APPOINTMENT_TYPES),
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  clientId: idSchema.nullable(),
  venueId: idSchema.nullable(),
  reminderMinutes: z.literal(REMINDER_MINUTE_OPTIONS).nullable(),
  note: noteSchema,
  status: z.enum(APPOINTMENT_STATUSES),
  /** Empty for an appointment that does not repeat. */
  weekdays: z.array(weekdaySchema).max(7),
  intervalWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS),
  untilDate: dateSchema.nullable(),
});
export type AppointmentDraft = z.infer<typeof draftFieldsSchema>;

type AppointmentFields = Omit<Appointment, 'id' | 'repeatRuleId' | 'createdAt' | 'updatedAt'>;

export function isRepeating(draft: AppointmentDraft): boolean {
  return draft.weekdays.length > 0;
}

/** Without `rule`, the draft does not repeat. */
export function createDraft(occurrence: Occurrence, rule?: RepeatRule): AppointmentDraft {
  const { appointment } = occurrence;
  return {
    type: appointment.type,
    date: occurrence.date,
    startTime: getTimePart(occurrence.startAt),
    endTime: getTimePart(occurrence.endAt),
    clientId: appointment.clientId ?? null,
    venueId: appointment.venueId ?? null,
    reminderMinutes: appointment.reminderMinutes ?? null,
    note: appointment.note,
    status: appointment.status,
    weekdays: rule?.weekdays ?? [],
    intervalWeeks: rule?.intervalWeeks ?? 1,
    untilDate: rule?.untilDate ?? null,
  };
}

export function getAppointmentFields(draft: AppointmentDraft): AppointmentFields {
  return {
    type: draft.type,
    ...createTimeSpan(draft.date, draft.startTime, draft.endTime),
    clientId: draft.clientId ?? undefined,
    venueId: draft.venueId ?? undefined,
    reminderMinutes: draft.reminderMinutes ?? undefined,
    note: draft.note,
    status: draft.status,
  };
}

/** Returns the rule of a repeating `draft`, starting on its date. It has a placeholder id until it is stored. */
export function createDraftRule(draft: AppointmentDraft, exceptions: string[] = []): RepeatRule {
  return {
    id: 'draft',
    weekdays: draft.weekdays,
    intervalWeeks: draft.intervalWeeks,
    startDate: draft.date,
    untilDate: draft.untilDate ?? undefined,
    exceptions,
  };
}

export function hasDates(draft: AppointmentDraft): boolean {
  return !isRepeating(draft) || findFirstOccurrenceDate(createDraftRule(draft)) !== undefined;
}

/** Returns the weekdays of `draft` once it moves to `date`: a repeat on only its own weekday moves with it. */
export function getWeekdaysAfterMove(draft: AppointmentDraft, date: string): number[] {
  const repeatsOnOwnWeekday = draft.weekdays.length === 1 && draft.weekdays[0] === getWeekday(draft.date);
  return repeatsOnOwnWeekday ? [getWeekday(date)] : draft.weekdays;
}

/** Returns the end of `draft` once it starts at `startTime`. A shift ends at closing time; the rest keep their length. */
export function getEndTimeAfterMove(draft: AppointmentDraft, startTime: string): string {
  if (draft.type === 'shift') return draft.endTime;
  const { startAt, endAt } = createTimeSpan(draft.date, draft.startTime, draft.endTime);
  const endMs =
    Date.parse(`${draft.date}T${startTime}:00Z`) + countWallClockMinutes(startAt, endAt) * MINUTE_MS;
  return getTimePart(new Date(endMs).toISOString());
}

/** Tells whether the repeat was edited, as opposed to only following a new date. */
export function isRepeatChanged(original: AppointmentDraft, draft: AppointmentDraft): boolean {
  const originalWeekdays = new Set(getWeekdaysAfterMove(original, draft.date));
  return (
    originalWeekdays.size !== new Set(draft.weekdays).size ||
    draft.weekdays.some((weekday) => !originalWeekdays.has(weekday)) ||
    draft.intervalWeeks !== original.intervalWeeks ||
    draft.untilDate !== original.untilDate
  );
}

/** An edited repeat must have a date. An unedited one need not: one occurrence may move past the series' end. */
export function createDraftSchema(original: AppointmentDraft): typeof draftFieldsSchema {
  return draftFieldsSchema.refine((draft) => hasDates(draft) || !isRepeatChanged(original, draft), {
    path: ['untilDate'],
    error: 'calendar.validation.repeatHasNoDates',
  });
}
