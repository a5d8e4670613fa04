import type { Registry } from '@/constants/routes';

export type VenuesScreens = { Reminders: undefined; Venues: undefined; PayStatement: undefined };
export type VenuesSheets = {};

export const venuesScreens: Registry<VenuesScreens, 'screen'> = {};
export const venuesSheets: Registry<VenuesSheets, 'sheet'> = {};
