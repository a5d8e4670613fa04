import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { findRecord } from '@/lib/domain/collection';
import type { EarningEntry } from '@/lib/domain/records';

/** Returns the display names of an entry's client and venue on one line, or empty text when it has neither. */
export function useEntryNames({ clientId, venueId }: EarningEntry): string {
  const { formatClientName, formatPrivateText } = useFormatter();
  const clientName = useAppState(({ dataset }) => findRecord(dataset.clients, clientId)?.name);
  const venueName = useAppState(({ dataset }) => findRecord(dataset.venues, venueId)?.name);
  return [clientName && formatClientName(clientName), venueName && formatPrivateText(venueName)]
    .filter(Boolean)
    .join(' · ');
}
