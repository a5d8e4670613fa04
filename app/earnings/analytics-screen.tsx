import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { PremiumRequiredState } from '@/components/premium-required-state';
import { Screen } from '@/components/screen';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter, useIsPremium, useToday } from '@/hooks/use-app-store';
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

export function AnalyticsScreen(): ReactElement {
  const { t } = useFormatter();
  const isPremium = useIsPremium();
  return (
    <Screen title={t('analytics.title')}>
      {isPremium ? (
        <AnalyticsContent />
      ) : (
        <PremiumRequiredState
          title={t('analytics.lockedTitle')}
          message={t('analytics.lockedMessage')}
          reason="analytics"
        />
      )}
    </Screen>
  );
}
