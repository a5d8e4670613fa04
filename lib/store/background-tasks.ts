import type { AppStore } from './app-store';
import { startEntitlementSync } from './entitlement-sync';
import { startExportCleanup } from './export-cleanup';
import { startReminderScheduler } from './reminder-scheduler';
import { startSystemSync } from './system-sync';

/** Loads the stored data and starts everything that follows the store. Returns the function that stops it all. */
export function startBackgroundTasks(store: AppStore): () => void {
  void store.load();
  startExportCleanup(store);
  const stopFunctions = [startSystemSync(store), startReminderScheduler(store), startEntitlementSync(store)];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
