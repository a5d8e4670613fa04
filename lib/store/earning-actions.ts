import { createSpentUpdates } from '@/lib/domain/appointment-links';
import { putRecord, removeRecord } from '@/lib/domain/change';
import { findRecord } from '@/lib/domain/collection';
import type { EntryFields } from '@/lib/domain/earning-form';

import type { AppStore, CommitResult } from './app-store';

/** Creates an entry, or updates the one with `entryId` and keeps its link to an appointment. */
export function saveEntry(store: AppStore, fields: EntryFields, entryId?: string): Promise<CommitResult> {
  return store.commit((dataset, { now, createId }) => {
    const stored = findRecord(dataset.earnings, entryId);
    const entry = {
      ...fields,
      id: stored?.id ?? createId(),
      venueId: fields.venueId ?? undefined,
      clientId: fields.clientId ?? undefined,
      appointmentId: stored?.appointmentId,
      payoutStatus: fields.kind === 'commission' ? fields.payoutStatus : undefined,
      createdAt: stored?.createdAt ?? now.toISOString(),
    };
    return [putRecord('earnings', entry), ...(stored ? createSpentUpdates(dataset, stored, entry) : [])];
  });
}

export function deleteEntry(store: AppStore, entryId: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('earnings', entryId)]);
}

/** Ignores an id that is not a pending commission, so an undo reverses only what this call changed. */
export function markCommissionsPaid(store: AppStore, entryIds: readonly string[]): Promise<CommitResult> {
  return store.commit((dataset) =>
    entryIds.flatMap((entryId) => {
      const entry = findRecord(dataset.earnings, entryId);
      return entry?.payoutStatus === 'pending'
        ? [putRecord('earnings', { ...entry, payoutStatus: 'paid' })]
        : [];
    }),
  );
}

export function saveGoal(store: AppStore, month: string, amount: string): Promise<CommitResult> {
  return store.commit(() => [putRecord('goals', { id: month, month, amount })]);
}

export function deleteGoal(store: AppStore, month: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('goals', month)]);
}
