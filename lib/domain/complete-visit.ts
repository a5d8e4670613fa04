import { EARNING_KINDS, type EarningKind } from '@/constants/record-kinds';

import { createRebookingDraft } from './appointment-copies';
import { createAddChange } from './appointment-edits';
import { type Change, type ChangeContext, putRecord, removeRecord } from './change';
import { findRecord } from './collection';
import { markContacted } from './contact';
import type { Dataset } from './dataset';
import { getTimePart, toInstant, toLocalDate } from './dates';
import { getEarningDate } from './entry-defaults';
import { createTimeSpan, findOccurrence, type OccurrenceKey } from './occurrences';
import type { Appointment, Client, EarningEntry } from './records';
import { detachOccurrence } from './series';
import {
  type CompletionRecords,
  findCompletionRecords,
  getRecordedCompletion,
  type VisitCompletion,
} from './visit-completion';

function createEntry(
  dataset: Dataset,
  appointment: Appointment,
  kind: EarningKind,
  context: ChangeContext,
): Omit<EarningEntry, 'amount'> {
  return {
    id: context.createId(),
    date: getEarningDate(dataset, appointment),
    kind,
    venueId: appointment.venueId,
    clientId: appointment.clientId,
    appointmentId: appointment.id,
    payoutStatus: kind === 'commission' ? 'pending' : undefined,
    note: '',
    createdAt: context.now.toISOString(),
  };
}

function recordClientVisit(
  appointment: Appointment,
  client: Client,
  completion: VisitCompletion,
  { visit, memo }: CompletionRecords,
  context: ChangeContext,
): Change {
  // Completing an old appointment dates the contact at its end, and never moves the last contact backwards.
  const contactTime = new Date(Math.min(context.now.getTime(), toInstant(appointment.endAt).getTime()));
  const link = { clientId: client.id, appointmentId: appointment.id };
  const newVisit = { id: context.createId(), at: appointment.startAt, venueId: appointment.venueId, ...link };
  const change = [putRecord('visits', { ...(visit ?? newVisit), spent: completion.sales })];

  if (completion.memo !== '') {
    const newMemo = { id: context.createId(), at: contactTime.toISOString(), ...link };
    change.push(putRecord('memos', { ...(memo ?? newMemo), text: completion.memo }));
  } else if (memo) {
    change.push(removeRecord('memos', memo.id));
  }
  if (client.lastContactAt === undefined || new Date(client.lastContactAt) < contactTime) {
    change.push(putRecord('clients', markContacted(client, contactTime)));
  }
  return change;
}

/**
 * Marks an occurrence done and records its visit, earnings, memo, contact and next booking. Completing it again edits
 * those records, and a cleared amount removes its entry. Throws when the occurrence no longer exists.
 */
export function createCompletionChange(
  dataset: Dataset,
  key: OccurrenceKey,
  completion: VisitCompletion,
  context: ChangeContext,
): Change {
  const occurrence = findOccurrence(dataset, key);
  if (!occurrence) throw new Error(`appointment ${key.appointmentId} has no occurrence on ${key.date}`);

  const detached = detachOccurrence(dataset, occurrence, context);
  const appointment: Appointment = {
    ...detached.appointment,
    ...createTimeSpan(occurrence.date, getTimePart(occurrence.startAt), completion.endTime),
    status: 'done',
    updatedAt: context.now.toISOString(),
  };
  const records = findCompletionRecords(dataset, appointment.id);
  const recorded = getRecordedCompletion(dataset, occurrence);
  const change = [...detached.change, putRecord('appointments', appointment)];

  for (const kind of EARNING_KINDS.filter((kind) => completion[kind] !== recorded[kind])) {
    const amount = completion[kind];
    const entry = records.entries[kind];
    if (amount)
      change.push(
        putRecord('earnings', { ...(entry ?? createEntry(dataset, appointment, kind, context)), amount }),
      );
    else if (entry) change.push(removeRecord('earnings', entry.id));
  }

  const client = findRecord(dataset.clients, appointment.clientId);
  if (client) change.push(...recordClientVisit(appointment, client, completion, records, context));

  if (completion.rebookingWeeks !== null) {
    const draft = createRebookingDraft(occurrence, completion.rebookingWeeks, toLocalDate(context.now));
    change.push(...createAddChange(draft, context));
  }
  return change;
}
