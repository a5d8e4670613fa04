import type { Registry } from '@/constants/routes';

import { AnalyticsScreen } from './analytics-screen';
import { EntryEditorSheet } from './entry-editor-sheet';
import { GoalEditorSheet } from './goal-editor-sheet';
import { PendingCommissionsSheet } from './pending-commissions-sheet';

export type EarningsScreens = { Analytics: undefined };
export type EarningsSheets = {
  EntryEditor: { entryId?: string };
  GoalEditor: { month: string };
  PendingCommissions: { endMonth: string; monthCount: number };
};

export const earningsScreens: Registry<EarningsScreens, 'screen'> = { Analytics: () => AnalyticsScreen };
export const earningsSheets: Registry<EarningsSheets, 'sheet'> = {
  EntryEditor: () => EntryEditorSheet,
  GoalEditor: () => GoalEditorSheet,
  PendingCommissions: () => PendingCommissionsSheet,
};
