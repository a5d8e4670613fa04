import { putRecord, removeRecord } from '@/lib/domain/change';
import type { ClientProfile } from '@/lib/domain/client-form';
import { findRecord } from '@/lib/domain/collection';
import { markContacted } from '@/lib/domain/contact';
import type { VisitDetails } from '@/lib/domain/visit-form';

import type { AppStore, CommitResult } from './app-store';

/**
 * The caller chooses the id of a new record, so that it can open or select the record afterwards and so that
 * a repeated save replaces it.
 */

export function saveClient(store: AppStore, id: string, profile: ClientProfile): Promise<CommitResult> {
  return store.commit(({ clients }, { now }) => [
    putRecord('clients', { id, createdAt: now.toISOString(), ...findRecord(clients, id), ...profile }),
  ]);
}

/** Also deletes the client's memos and visits, and unlinks their appointments and earnings. */
export function deleteClient(store: AppStore, id: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('clients', id)]);
}

export function logContact(store: AppStore, clientId: string): Promise<CommitResult> {
  return store.commit(({ clients }, { now }) => {
    const client = findRecord(clients, clientId);
    return client ? [putRecord('clients', markContacted(client, now))] : [];
  });
}

/** A new memo is dated now; an edited one keeps its date. */
export function saveMemo(
  store: AppStore,
  memo: { id: string; clientId: string; text: string },
): Promise<CommitResult> {
  return store.commit(({ memos }, { now }) => [
    putRecord('memos', { at: now.toISOString(), ...findRecord(memos, memo.id), ...memo }),
  ]);
}

export function deleteMemo(store: AppStore, id: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('memos', id)]);
}

export function saveVisit(
  store: AppStore,
  visit: VisitDetails & { id: string; clientId: string },
): Promise<CommitResult> {
  return store.commit(({ visits }) => [putRecord('visits', { ...findRecord(visits, visit.id), ...visit })]);
}

export function deleteVisit(store: AppStore, id: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('visits', id)]);
}
