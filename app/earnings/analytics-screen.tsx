import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter, useIsPremium, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { getMonth } from '@/lib/domain/dates';

import { KindCard, MonthCard, TopClientsCard, VenueCard } from './breakdown-cards';
import { PayoutsCard } from './payouts-card';
import { PeriodPicker } from './period-picker';
import { useAnalytics } from './use-analytics';

const DEFAULT_MONTH_COUNT = 6;

function AnalyticsContent(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState({ endMonth: getMonth(today), monthCount: DEFAULT_MONTH_COUNT });
  const analytics = useAnalytics(period);
  return (
    <>
      <PeriodPicker period={period} onChange={setPeriod} />
      {analytics.entryCount === 0 ? (
        <EmptyState
          icon="chart-bar"
          title={t('analytics.emptyTitle')}
          message={t('analytics.emptyMessage')}
        />
      ) : (
        <>
          <MonthCard analytics={analytics} />
          <KindCard analytics={analytics} />
          <PayoutsCard analytics={analytics} period={period} />
          <VenueCard analytics={analytics} />
          <TopClientsCard analytics={analytics} />
        </>
      )}
      <ListCard>
        <ListRow
          icon="receipt-text-outline"
          title={t('analytics.payStatements')}
          subtitle={t('analytics.payStatementsDetail')}
          onPress={() => navigation.navigate('PayStatement')}
        />
      </ListCard>
    </>
  );
}

/** Shown when Premium ends while the screen is open. */
function LockedAnalytics(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <EmptyState
      icon="crown"
      iconColor="warning"
      title={t('analytics.lockedTitle')}
      message={t('analytics.lockedMessage')}
    >
      <Button label={t('analytics.unlock')} onPress={() => openSheet('Paywall', { reason: 'analytics' })} />
    </EmptyState>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useFormatter();
  const isPremium = useIsPremium();
  return (
    <Screen title={t('analytics.title')}>{isPremium ? <AnalyticsContent /> : <LockedAnalytics />}</Screen>
  );
}
