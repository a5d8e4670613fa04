import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ReactElement, useMemo } from 'react';

import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/icon-button';
import type { TabParams } from '@/constants/routes';
import { useAppState, useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { getMonth } from '@/lib/domain/dates';
import { listMonthEntries } from '@/lib/domain/earnings';

import { AnalyticsButton } from './analytics-button';
import { EntryList } from './entry-list';
import { MonthSummaryCard } from './month-summary-card';

export function EarningsScreen(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Earnings'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Earnings'>>();
  const currentMonth = getMonth(useToday());
  const month = params?.month ?? currentMonth;
  const earnings = useAppState((state) => state.dataset.earnings);
  const entries = useMemo(() => listMonthEntries({ earnings }, month), [earnings, month]);

  // The current month is stored as undefined, so that the tab follows it into the next month.
  function changeMonth(nextMonth: string): void {
    navigation.setParams({ month: nextMonth === currentMonth ? undefined : nextMonth });
  }

  return (
    <Screen
      isTab
      hasOwnList
      title={t('tabs.Earnings')}
      actions={
        <>
          <AnalyticsButton />
          <IconButton
            icon="plus"
            variant="filled"
            label={t('earnings.add')}
            onPress={() => openSheet('EntryEditor', {})}
          />
        </>
      }
    >
      <EntryList
        month={month}
        header={<MonthSummaryCard month={month} entries={entries} onChangeMonth={changeMonth} />}
      />
    </Screen>
  );
}
