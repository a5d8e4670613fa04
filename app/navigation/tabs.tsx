import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from '@/constants/routes';

import { CalendarScreen } from '../calendar/calendar-screen';
import { ClientsScreen } from '../clients/clients-screen';
import { EarningsScreen } from '../earnings/earnings-screen';
import { SettingsScreen } from '../settings/settings-screen';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tab.Screen name="Earnings" getComponent={() => EarningsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
