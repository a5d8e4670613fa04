import { type Change, type ChangeContext, putRecord, removeRecord } from './change';
import { findRecord } from './collection';
import type { Dataset } from './dataset';
import { addDays } from './dates';
import { findOccurrence, type Occurrence, type OccurrenceKey } from './occurrences';
import type { Appointment, RepeatRule } from './records';
import { findFirstOccurrenceDate } from './recurrence';

/**
 * A series is one planned appointment plus its rule. An occurrence that differs from the series, or that has a
 * status, a visit or earnings, is a standalone appointment on one of the rule's exception dates.
 */

export const SERIES_SCOPES = ['this', 'following', 'all'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** Stores `rule`, or removes it, and its appointment with it, when it has no occurrence left. */
function putOrRemoveRule(rule: RepeatRule): Change {
  const hasOccurrence = findFirstOccurrenceDate(rule) !== undefined;
  return [hasOccurrence ? putRecord('repeatRules', rule) : removeRecord('repeatRules', rule.id)];
}

function deleteThisOccurrence(rule: RepeatRule, date: string): Change {
  return putOrRemoveRule({ ...rule, exceptions: [...rule.exceptions, date] });
}

export function deleteFollowingOccurrences(rule: RepeatRule, date: string): Change {
  const exceptions = rule.exceptions.filter((exception) => exception < date);
  return putOrRemoveRule({ ...rule, untilDate: addDays(date, -1), exceptions });
}

function deleteAllOccurrences(rule: RepeatRule): Change {
  return [removeRecord('repeatRules', rule.id)];
}

const DELETE_OPERATIONS: Record<SeriesScope, (rule: RepeatRule, date: string) => Change> = {
  this: deleteThisOccurrence,
  following: deleteFollowingOccurrences,
  all: deleteAllOccurrences,
};

/** `scope` applies only to a series. Visits, memos and earnings are kept and unlinked. */
export function createDeleteChange(dataset: Dataset, key: OccurrenceKey, scope: SeriesScope): Change {
  const occurrence = findOccurrence(dataset, key);
  if (!occurrence) return [];
  const rule = findRecord(dataset.repeatRules, occurrence.appointment.repeatRuleId);
  return rule ? DELETE_OPERATIONS[scope](rule, key.date) : [removeRecord('appointments', key.appointmentId)];
}

/**
 * Returns `occurrence` as a standalone appointment for the caller to store, and the change that takes it out of
 * its series. An appointment that is already standalone needs no change.
 */
export function detachOccurrence(
  dataset: Dataset,
  { appointment, date, startAt, endAt }: Occurrence,
  context: ChangeContext,
): { appointment: Appointment; change: Change } {
  const rule = findRecord(dataset.repeatRules, appointment.repeatRuleId);
  if (!rule) return { appointment, change: [] };
  return {
    appointment: { ...appointment, id: context.createId(), repeatRuleId: undefined, startAt, endAt },
    change: deleteThisOccurrence(rule, date),
  };
}
