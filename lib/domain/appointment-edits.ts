import {
  type AppointmentDraft,
  createDraftRule,
  getAppointmentFields,
  isRepeating,
} from './appointment-draft';
import { createLinkUpdates, createMissingVisit } from './appointment-links';
import { type Change, type ChangeContext, putRecord, removeRecord } from './change';
import { findRecord } from './collection';
import type { Dataset } from './dataset';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday } from './dates';
import { findOccurrence, type Occurrence, type OccurrenceKey } from './occurrences';
import type { Appointment, RepeatRule } from './records';
import { findFirstOccurrenceDate, getOffsetFromMonday } from './recurrence';
import { isReferenced } from './references';
import { deleteFollowingOccurrences, detachOccurrence, type SeriesScope } from './series';

interface Edit {
  dataset: Dataset;
  occurrence: Occurrence;
  draft: AppointmentDraft;
  context: ChangeContext;
}

/** Keeps the identity of `existing`, if there is one. */
function createStandalone(
  draft: AppointmentDraft,
  context: ChangeContext,
  existing?: Appointment,
): Appointment {
  const updatedAt = context.now.toISOString();
  const { id = context.createId(), createdAt = updatedAt } = existing ?? {};
  return { id, ...getAppointmentFields(draft), createdAt, updatedAt };
}

function putSeries(
  draft: AppointmentDraft,
  rule: RepeatRule,
  context: ChangeContext,
  existing?: Appointment,
): Change {
  if (findFirstOccurrenceDate(rule) === undefined)
    return existing ? [removeRecord('appointments', existing.id), removeRecord('repeatRules', rule.id)] : [];
  const appointment = createStandalone(
    { ...draft, date: rule.startDate, status: 'planned' },
    context,
    existing,
  );
  return [
    putRecord('repeatRules', rule),
    putRecord('appointments', { ...appointment, repeatRuleId: rule.id }),
  ];
}

/** Stores a series. A status other than planned belongs to the draft's date alone, which is stored standalone. */
function putSeriesWithStatus(
  draft: AppointmentDraft,
  rule: RepeatRule,
  context: ChangeContext,
  existing?: Appointment,
): Change {
  if (draft.status === 'planned') return putSeries(draft, rule, context, existing);
  return [
    ...putSeries(draft, { ...rule, exceptions: [...rule.exceptions, draft.date] }, context, existing),
    putRecord('appointments', createStandalone(draft, context)),
  ];
}

export function createAddChange(
  draft: AppointmentDraft,
  context: ChangeContext,
  exceptions: string[] = [],
): Change {
  if (!isRepeating(draft)) return [putRecord('appointments', createStandalone(draft, context))];
  return putSeriesWithStatus(
    draft,
    { ...createDraftRule(draft, exceptions), id: context.createId() },
    context,
  );
}

function editStandalone({ dataset, occurrence: { appointment }, draft, context }: Edit): Change {
  const edited = createStandalone(draft, context, appointment);
  const change = [
    putRecord('appointments', edited),
    ...createLinkUpdates(dataset, appointment, edited),
    ...(appointment.clientId === undefined ? createMissingVisit(dataset, edited, context) : []),
  ];
  if (!isRepeating(draft)) return change;

  // An appointment with a visit or earnings stays standalone, and its repeats become a separate series.
  if (isReferenced(dataset, 'appointments', appointment.id)) {
    return [...change, ...createAddChange({ ...draft, status: 'planned' }, context, [draft.date])];
  }
  return putSeriesWithStatus(
    draft,
    { ...createDraftRule(draft), id: context.createId() },
    context,
    appointment,
  );
}

/**
 * When a series with one weekday moves, by its date or by its weekday, its exceptions move with it. A week
 * that was completed would otherwise gain a second occurrence.
 */
function moveExceptions(rule: RepeatRule, draft: AppointmentDraft, dayOffset: number): string[] {
  if (rule.weekdays.length > 1) return rule.exceptions;
  const dateOffset = dayOffset % ((rule.intervalWeeks ?? 1) * DAYS_PER_WEEK);
  const weekdayOffset =
    draft.weekdays.length === 1
      ? getOffsetFromMonday(draft.weekdays[0]) - getOffsetFromMonday(getWeekday(draft.date))
      : 0;
  return rule.exceptions.map((exception) => addDays(exception, dateOffset + weekdayOffset));
}

function editThisOccurrence({ dataset, occurrence, draft, context }: Edit): Change {
  const { appointment, change } = detachOccurrence(dataset, occurrence, context);
  return [...change, putRecord('appointments', createStandalone(draft, context, appointment))];
}

function editFollowingOccurrences({ occurrence: { date }, draft, context }: Edit, rule: RepeatRule): Change {
  const laterExceptions = rule.exceptions.filter((exception) => exception > date);
  const exceptions = moveExceptions(
    { ...rule, exceptions: laterExceptions },
    draft,
    countDaysBetween(date, draft.date),
  );
  return [...deleteFollowingOccurrences(rule, date), ...createAddChange(draft, context, exceptions)];
}

/** Returns the rule of a series once the repeating `draft`, opened on `date`, applies to all of it. */
function createEditedRule(rule: RepeatRule, date: string, draft: AppointmentDraft): RepeatRule {
  // A move is measured from the first date of the pattern, so that a longer interval keeps its phase.
  const dayOffset = countDaysBetween(date, draft.date);
  const firstDate = findFirstOccurrenceDate({ ...rule, exceptions: [] }) ?? rule.startDate;
  return {
    ...createDraftRule(draft, moveExceptions(rule, draft, dayOffset)),
    id: rule.id,
    startDate: dayOffset === 0 ? rule.startDate : addDays(firstDate, dayOffset),
  };
}

function editAllOccurrences(
  { occurrence: { appointment, date }, draft, context }: Edit,
  rule: RepeatRule,
): Change {
  if (!isRepeating(draft)) {
    return [
      putRecord('appointments', createStandalone(draft, context, appointment)),
      removeRecord('repeatRules', rule.id),
    ];
  }
  return putSeriesWithStatus(draft, createEditedRule(rule, date, draft), context, appointment);
}

const EDIT_OPERATIONS: Record<SeriesScope, (edit: Edit, rule: RepeatRule) => Change> = {
  this: editThisOccurrence,
  following: editFollowingOccurrences,
  all: editAllOccurrences,
};

/** `scope` applies only to a series. If the occurrence was removed meanwhile, `draft` is saved as a new one. */
export function createEditChange(
  dataset: Dataset,
  key: OccurrenceKey,
  draft: AppointmentDraft,
  scope: SeriesScope,
  context: ChangeContext,
): Change {
  const occurrence = findOccurrence(dataset, key);
  if (!occurrence) return createAddChange(draft, context);

  const edit = { dataset, occurrence, draft, context };
  const rule = findRecord(dataset.repeatRules, occurrence.appointment.repeatRuleId);
  return rule ? EDIT_OPERATIONS[scope](edit, rule) : editStandalone(edit);
}

/**
 * Tells whether the scope `all` changes, removes or adds an occurrence before `today`. Omit `draft` for a
 * deletion.
 */
export function changesPastOccurrences(
  dataset: Dataset,
  { appointment, date }: Occurrence,
  today: string,
  draft?: AppointmentDraft,
): boolean {
  const rule = findRecord(dataset.repeatRules, appointment.repeatRuleId);
  if (!rule) return false;
  const rules = draft && isRepeating(draft) ? [rule, createEditedRule(rule, date, draft)] : [rule];
  return rules.map(findFirstOccurrenceDate).some((firstDate) => firstDate !== undefined && firstDate < today);
}
