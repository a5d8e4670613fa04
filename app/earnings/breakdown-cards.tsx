import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EARNING_KIND_STYLES } from '@/constants/earning-kinds';
import { EARNING_KINDS } from '@/constants/record-kinds';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import type { Analytics } from '@/lib/domain/analytics';
import { findRecord } from '@/lib/domain/collection';

import { BarList } from './bar-list';
import { ChartCard } from './chart-card';
import { MonthChart } from './month-chart';

interface BreakdownCardProps {
  analytics: Analytics;
}

export function MonthCard({ analytics: { byMonth, total } }: BreakdownCardProps): ReactElement {
  const { t, formatAmount, formatMonth } = useFormatter();
  const [isListShown, setIsListShown] = useState(false);
  return (
    <ChartCard title={t('analytics.byMonth')} figure={formatAmount(total)}>
      {isListShown ? (
        <BarList
          bars={byMonth.map(({ month, total }) => ({ key: month, label: formatMonth(month), total }))}
          fullAmount={Math.max(...byMonth.map((monthTotal) => monthTotal.total))}
        />
      ) : (
        <MonthChart monthTotals={byMonth} />
      )}
      <Button
        variant="link"
        size="inline"
        label={t(isListShown ? 'analytics.showChart' : 'analytics.showAmounts')}
        onPress={() => setIsListShown(!isListShown)}
        className="-mb-2.5 -mt-1"
      />
    </ChartCard>
  );
}

export function KindCard({ analytics: { byKind, total } }: BreakdownCardProps): ReactElement {
  const { t } = useFormatter();
  const bars = EARNING_KINDS.map((kind) => ({
    key: kind,
    label: t(`earnings.kindTotals.${kind}`),
    total: byKind[kind],
    color: EARNING_KIND_STYLES[kind].hue,
  }));
  return (
    <ChartCard title={t('analytics.byKind')}>
      <BarList bars={bars} fullAmount={total} />
    </ChartCard>
  );
}

export function VenueCard({ analytics }: BreakdownCardProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const venues = useAppState((state) => state.dataset.venues);
  const hasVenues = analytics.byVenue.some(({ id }) => id !== undefined);
  const bars = analytics.byVenue.map(({ id, total }) => {
    const venue = findRecord(venues, id);
    return {
      key: id ?? '',
      label: venue ? formatPrivateText(venue.name) : t('analytics.noVenue'),
      total,
      color: venue?.colour ?? ('muted' as const),
    };
  });
  return (
    <ChartCard title={t('analytics.byVenue')} emptyMessage={hasVenues ? undefined : t('analytics.noVenues')}>
      <BarList bars={bars} fullAmount={analytics.total} />
    </ChartCard>
  );
}

export function TopClientsCard({ analytics: { topClients } }: BreakdownCardProps): ReactElement {
  const { t, formatClientName } = useFormatter();
  const navigation = useNavigation();
  const clients = useAppState((state) => state.dataset.clients);
  const bars = topClients.flatMap(({ id, total }) => {
    const client = findRecord(clients, id);
    if (!client) return [];
    const openClient = (): void => navigation.navigate('ClientDetail', { clientId: client.id });
    return { key: client.id, label: formatClientName(client.name), total, onPress: openClient };
  });
  return (
    <ChartCard
      title={t('analytics.topClients')}
      emptyMessage={bars.length > 0 ? undefined : t('analytics.noClients')}
    >
      <BarList bars={bars} fullAmount={bars.at(0)?.total ?? 0} />
    </ChartCard>
  );
}
