import { createThresholdChange } from '@/lib/domain/no-contact-reminders';

import type { AppStore, CommitResult } from './app-store';

export function setNoContactDays(store: AppStore, noContactDays: number): Promise<CommitResult> {
  return store.commit((dataset) => createThresholdChange(dataset, noContactDays));
}

export async function requestNotificationPermission(store: AppStore): Promise<void> {
  const { errorLog, notifier } = store.services;
  await notifier.requestPermission().catch(errorLog.record);
}
