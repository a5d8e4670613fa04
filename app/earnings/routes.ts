import type { Registry } from '@/constants/routes';

export type EarningsScreens = { Analytics: undefined };
export type EarningsSheets = {};

export const earningsScreens: Registry<EarningsScreens, 'screen'> = {};
export const earningsSheets: Registry<EarningsSheets, 'sheet'> = {};
