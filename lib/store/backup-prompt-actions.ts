import { patchDeviceState } from '@/lib/domain/change';

import type { AppStore, CommitResult } from './app-store';

export function dismissBackupPrompt(store: AppStore): Promise<CommitResult> {
  return store.commit((_dataset, { now }) => [
    patchDeviceState({ backupPromptDismissedAt: now.toISOString() }),
  ]);
}
