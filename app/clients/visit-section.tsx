import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import type { HistoryEntry } from '@/lib/domain/client-history';

import { DetailSection, PagedCard } from './detail-section';
import { HistoryRow } from './history-row';

interface VisitSectionProps {
  clientId: string;
  history: HistoryEntry[];
}

export function VisitSection({ clientId, history }: VisitSectionProps): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <DetailSection
      title={t('clients.visits.title')}
      emptyMessage={t('clients.visits.empty')}
      isEmpty={history.length === 0}
      action={{ label: t('clients.visits.add'), onPress: () => openSheet('VisitEditor', { clientId }) }}
    >
      <PagedCard items={history} renderRow={(entry) => <HistoryRow key={entry.key} entry={entry} />} />
    </DetailSection>
  );
}
