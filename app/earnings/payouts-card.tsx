import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import type { Analytics, AnalyticsPeriod } from '@/lib/domain/analytics';

import { ChartCard } from './chart-card';
import { PayoutTotals } from './payout-totals';

interface PayoutsCardProps {
  analytics: Analytics;
  period: AnalyticsPeriod;
}

export function PayoutsCard({ analytics, period }: PayoutsCardProps): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const { paidTotal, pendingEntries } = analytics;
  const hasPending = pendingEntries.length > 0;
  return (
    <ChartCard
      title={t('analytics.payouts.title')}
      emptyMessage={hasPending || paidTotal > 0 ? undefined : t('analytics.payouts.none')}
    >
      <PayoutTotals analytics={analytics} />
      {hasPending && (
        <View className="-mb-3 mt-1">
          <Divider />
          <ListRow
            variant="field"
            icon="clock-outline"
            iconColor="warning"
            title={t('analytics.payouts.review', { count: pendingEntries.length })}
            onPress={() => openSheet('PendingCommissions', period)}
          />
        </View>
      )}
    </ChartCard>
  );
}
