import type { SheetRegistry } from '@/components/overlays/overlay-host';
import { lockScreens, lockSheets } from '../lock/routes';
import { calendarScreens, calendarSheets } from '../calendar/routes';
import { clientsScreens, clientsSheets } from '../clients/routes';
import { earningsScreens, earningsSheets } from '../earnings/routes';
import { venuesScreens, venuesSheets } from '../venues/routes';
import { paywallScreens, paywallSheets } from '../paywall/routes';
import { backupScreens, backupSheets } from '../backup/routes';
export const SCREENS = {
  ...lockScreens,
  ...calendarScreens,
  ...clientsScreens,
  ...earningsScreens,
  ...venuesScreens,
  ...paywallScreens,
  ...backupScreens,
};
export const SHEETS = {
  ...lockSheets,
  ...calendarSheets,
  ...clientsSheets,
  ...earningsSheets,
  ...venuesSheets,
  ...paywallSheets,
  ...backupSheets,
} as SheetRegistry;
