import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { LockScreens, LockSheets } from '@/app/lock/routes';
import type { CalendarScreens, CalendarSheets } from '@/app/calendar/routes';
import type { ClientsScreens, ClientsSheets } from '@/app/clients/routes';
import type { EarningsScreens, EarningsSheets } from '@/app/earnings/routes';
import type { VenuesScreens, VenuesSheets } from '@/app/venues/routes';
import type { PaywallScreens, PaywallSheets } from '@/app/paywall/routes';
import type { BackupScreens, BackupSheets } from '@/app/backup/routes';

export type TabParams = {
  Calendar: { appointmentId?: string; date: string } | undefined;
  Clients: undefined;
  Earnings: { month?: string } | undefined;
  Settings: undefined;
};
export type ScreenParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & LockScreens &
  CalendarScreens &
  ClientsScreens &
  EarningsScreens &
  VenuesScreens &
  PaywallScreens &
  BackupScreens;
export type SheetParams = LockSheets &
  CalendarSheets &
  ClientsSheets &
  EarningsSheets &
  VenuesSheets &
  PaywallSheets &
  BackupSheets;
export type SheetName = keyof SheetParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

export type Registry<Params, Kind> = {
  [Name in keyof Params]?: () => ComponentType<
    Kind extends 'screen' ? { route: { params: Params[Name] } } : Params[Name]
  >;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
