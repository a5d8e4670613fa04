import type { Registry } from '@/constants/routes';

import { ChangePasscodeScreen } from './change-passcode-screen';
import { EraseSheet } from './erase-sheet';

export type LockScreens = { ChangePasscode: undefined };
export type LockSheets = { Erase: Record<string, never> };

export const lockScreens: Registry<LockScreens, 'screen'> = { ChangePasscode: () => ChangePasscodeScreen };
export const lockSheets: Registry<LockSheets, 'sheet'> = { Erase: () => EraseSheet };
