import { type ReactElement, useMemo } from 'react';

import { useAppState, useFormatter, useLocalNow } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { listUpcomingEntries } from '@/lib/domain/client-history';

import { DetailSection, PagedCard } from './detail-section';
import { HistoryRow } from './history-row';

export function UpcomingSection({ clientId }: { clientId: string }): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const appointments = useAppState((state) => state.dataset.appointments);
  const repeatRules = useAppState((state) => state.dataset.repeatRules);
  const now = useLocalNow();
  const entries = useMemo(
    () => listUpcomingEntries({ appointments, repeatRules }, clientId, now),
    [appointments, repeatRules, clientId, now],
  );
  return (
    <DetailSection
      title={t('clients.upcoming.title')}
      emptyMessage={t('clients.upcoming.empty')}
      isEmpty={entries.length === 0}
      action={{ label: t('clients.upcoming.bookAgain'), onPress: () => openSheet('BookAgain', { clientId }) }}
    >
      <PagedCard items={entries} renderRow={(entry) => <HistoryRow key={entry.key} entry={entry} />} />
    </DetailSection>
  );
}
