import { useMemo } from 'react';

import { type HistoryEntry, listVisitHistory } from '@/lib/domain/client-history';
import { findRecord } from '@/lib/domain/collection';
import { listMemos } from '@/lib/domain/memos';
import type { Client, Memo } from '@/lib/domain/records';

import { useAppState, useLocalNow } from './use-app-store';

export function useClient(clientId: string | undefined): Client | undefined {
  return useAppState((state) => findRecord(state.dataset.clients, clientId));
}

/** Newest first. */
export function useMemos(clientId: string): Memo[] {
  const memos = useAppState((state) => state.dataset.memos);
  return useMemo(() => listMemos(memos, clientId), [memos, clientId]);
}

/** Newest first. */
export function useVisitHistory(clientId: string): HistoryEntry[] {
  const appointments = useAppState((state) => state.dataset.appointments);
  const repeatRules = useAppState((state) => state.dataset.repeatRules);
  const visits = useAppState((state) => state.dataset.visits);
  const now = useLocalNow();
  return useMemo(
    () => listVisitHistory({ appointments, repeatRules, visits }, clientId, now),
    [appointments, repeatRules, visits, clientId, now],
  );
}
