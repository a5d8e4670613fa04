import { type Change, putRecord } from './change';
import type { Dataset } from './dataset';
import { getEarningDate } from './entry-defaults';
import type { Appointment } from './records';
import { listByReference } from './references';

/** Returns `next` for a value that equalled `previous`. A value that the user set separately stays. */
function followValue<Value>(value: Value, previous: Value, next: Value): Value {
  return value === previous ? next : value;
}

/** Carries a corrected date, client or venue over to the visit, memo and earnings recorded for an appointment. */
export function createLinkUpdates(dataset: Dataset, before: Appointment, after: Appointment): Change {
  const followVenue = (venueId?: string): string | undefined =>
    followValue(venueId, before.venueId, after.venueId);
  const visitUpdates = listByReference(dataset.visits, 'appointmentId', before.id).map((visit) =>
    putRecord('visits', {
      ...visit,
      at: followValue(visit.at, before.startAt, after.startAt),
      clientId: after.clientId ?? visit.clientId,
      venueId: followVenue(visit.venueId),
    }),
  );
  const memoUpdates = listByReference(dataset.memos, 'appointmentId', before.id).map((memo) =>
    putRecord('memos', { ...memo, clientId: after.clientId ?? memo.clientId }),
  );
  const entryUpdates = listByReference(dataset.earnings, 'appointmentId', before.id).map((entry) =>
    putRecord('earnings', {
      ...entry,
      date: followValue(entry.date, getEarningDate(dataset, before), getEarningDate(dataset, after)),
      clientId: followValue(entry.clientId, before.clientId, after.clientId),
      venueId: followVenue(entry.venueId),
    }),
  );
  return [...visitUpdates, ...memoUpdates, ...entryUpdates];
}
