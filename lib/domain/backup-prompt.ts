import { DAY_MS } from './dates';
import type { DeviceState } from './settings';

export const BACKUP_PROMPT_DAY_COUNT = 30;

/** Due 30 days after the oldest change that no backup contains. Dismissing postpones it by another 30. */
export function isBackupPromptDue(device: DeviceState, now: Date): boolean {
  const hasElapsed = (instant: string): boolean =>
    now.getTime() - Date.parse(instant) >= BACKUP_PROMPT_DAY_COUNT * DAY_MS;
  const { firstChangeAfterBackupAt, backupPromptDismissedAt } = device;
  if (!firstChangeAfterBackupAt || !hasElapsed(firstChangeAfterBackupAt)) return false;
  return !backupPromptDismissedAt || hasElapsed(backupPromptDismissedAt);
}
