import { createCopyDraft } from '@/lib/domain/appointment-copies';
import type { AppointmentDraft } from '@/lib/domain/appointment-draft';
import { createAddChange, createEditChange } from '@/lib/domain/appointment-edits';
import { createCompletionChange } from '@/lib/domain/complete-visit';
import type { Occurrence, OccurrenceKey } from '@/lib/domain/occurrences';
import { createDeleteChange, type SeriesScope } from '@/lib/domain/series';
import type { VisitCompletion } from '@/lib/domain/visit-completion';

import type { AppStore, CommitResult } from './app-store';

export function addAppointment(store: AppStore, draft: AppointmentDraft): Promise<CommitResult> {
  return store.commit((_dataset, context) => createAddChange(draft, context));
}

export function editOccurrence(
  store: AppStore,
  key: OccurrenceKey,
  draft: AppointmentDraft,
  scope: SeriesScope,
): Promise<CommitResult> {
  return store.commit((dataset, context) => createEditChange(dataset, key, draft, scope, context));
}

export function deleteOccurrence(
  store: AppStore,
  key: OccurrenceKey,
  scope: SeriesScope,
): Promise<CommitResult> {
  return store.commit((dataset) => createDeleteChange(dataset, key, scope));
}

export function completeVisit(
  store: AppStore,
  key: OccurrenceKey,
  completion: VisitCompletion,
): Promise<CommitResult> {
  return store.commit((dataset, context) => createCompletionChange(dataset, key, completion, context));
}

export function copyOccurrence(
  store: AppStore,
  occurrence: Occurrence,
  dates: string[],
): Promise<CommitResult> {
  return store.commit((_dataset, context) =>
    dates.flatMap((date) => createAddChange(createCopyDraft(occurrence, date), context)),
  );
}
