import type { Registry } from '@/constants/routes';

export type LockScreens = {};
export type LockSheets = {};

export const lockScreens: Registry<LockScreens, 'screen'> = {};
export const lockSheets: Registry<LockSheets, 'sheet'> = {};
