import { findFocusedRoute, useNavigation } from '@react-navigation/native';

import type { TabParams } from '@/constants/routes';
import { useToday } from '@/hooks/use-app-store';
import { getMonth } from '@/lib/domain/dates';

/** Returns the function with which a sheet shows `month` on Earnings. */
export function useMonthNavigation(): (month: string) => void {
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());

  return (month) => {
    const navigationState = navigation.getState();
    const route = navigationState && findFocusedRoute(navigationState);
    const visibleMonth = (route?.params as TabParams['Earnings'])?.month ?? currentMonth;
    // Navigating renders every navigator again, even when the destination is already shown.
    if (route?.name === 'Earnings' && visibleMonth === month) return;

    // Without a month the tab follows the current one.
    const params = { month: month === currentMonth ? undefined : month };
    navigation.navigate('Tabs', { screen: 'Earnings', params }, { pop: true });
  };
}
