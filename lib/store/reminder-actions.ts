import { createThresholdChange } from '@/lib/domain/no-contact-reminders';

import type { AppStore, CommitResult } from './app-store';

export function setNoContactDays(store: AppStore, noContactDays: number): Promise<CommitResult> {
  return store.commit((dataset) => createThresholdChange(dataset, noContactDays));
}

/** Shows the phone's prompt. The reminder scheduler refills when the answer changes the permission. */
export function requestNotificationPermission({ services, state }: AppStore): Promise<void> {
  return services.notifier
    .requestPermission()
    .then((notificationPermission) => state.setState({ notificationPermission }), services.errorLog.record);
}
