import { useMemo } from 'react';

import { useAppState, useToday } from '@/hooks/use-app-store';
import { type ClientView, listClientsInView } from '@/lib/domain/client-views';
import type { Client } from '@/lib/domain/records';

export function useClientsInView(view: ClientView): readonly Client[] {
  const clients = useAppState((state) => state.dataset.clients);
  const noContactDays = useAppState((state) => state.dataset.settings.noContactDays);
  const today = useToday();
  return useMemo(
    () => listClientsInView(clients, view, { today, noContactDays }),
    [clients, view, today, noContactDays],
  );
}
