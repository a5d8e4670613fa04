import { type Change, type ChangeContext, putRecord } from './change';
import type { Dataset } from './dataset';
import { getEarningDate } from './entry-defaults';
import type { Appointment, EarningEntry } from './records';
import { listByReference } from './references';
import { findCompletionRecords } from './visit-completion';

/** Returns `next` for a value that equalled `previous`. A value that the user set separately stays. */
function propagateValue<Value>(value: Value, previous: Value, next: Value): Value {
  return value === previous ? next : value;
}

/** Carries a corrected date, client or venue over to the visit, memo and earnings recorded for an appointment. */
export function createLinkUpdates(dataset: Dataset, before: Appointment, after: Appointment): Change {
  const propagateVenueId = (venueId?: string): string | undefined =>
    propagateValue(venueId, before.venueId, after.venueId);
  const visitUpdates = listByReference(dataset.visits, 'appointmentId', before.id).map((visit) =>
    putRecord('visits', {
      ...visit,
      at: propagateValue(visit.at, before.startAt, after.startAt),
      clientId: after.clientId ?? visit.clientId,
      venueId: propagateVenueId(visit.venueId),
    }),
  );
  const memoUpdates = listByReference(dataset.memos, 'appointmentId', before.id).map((memo) =>
    putRecord('memos', { ...memo, clientId: after.clientId ?? memo.clientId }),
  );
  const entryUpdates = listByReference(dataset.earnings, 'appointmentId', before.id).map((entry) =>
    putRecord('earnings', {
      ...entry,
      date: propagateValue(entry.date, getEarningDate(dataset, before), getEarningDate(dataset, after)),
      clientId: propagateValue(entry.clientId, before.clientId, after.clientId),
      venueId: propagateVenueId(entry.venueId),
    }),
  );
  return [...visitUpdates, ...memoUpdates, ...entryUpdates];
}

function getSalesAmount({ kind, amount }: EarningEntry): string | undefined {
  return kind === 'sales' ? amount : undefined;
}

/** Carries a corrected amount or kind of an entry over to the amount spent on the visit that it came from. */
export function createSpentUpdates(dataset: Dataset, before: EarningEntry, after: EarningEntry): Change {
  if (before.appointmentId === undefined) return [];
  return listByReference(dataset.visits, 'appointmentId', before.appointmentId).map((visit) =>
    putRecord('visits', {
      ...visit,
      spent: propagateValue(visit.spent, getSalesAmount(before), getSalesAmount(after)),
    }),
  );
}

/** Returns the visit of an appointment that was completed before it had a client, once it has one. */
export function createMissingVisit(
  dataset: Dataset,
  appointment: Appointment,
  context: ChangeContext,
): Change {
  const { id: appointmentId, clientId, startAt: at, venueId } = appointment;
  const { visit, entries } = findCompletionRecords(dataset, appointmentId);
  if (visit || !entries.sales || clientId === undefined) return [];
  const spent = entries.sales.amount;
  return [putRecord('visits', { id: context.createId(), appointmentId, clientId, at, venueId, spent })];
}
