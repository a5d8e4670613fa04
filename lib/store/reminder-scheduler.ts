import { countRecords } from '@/lib/domain/collection';
import { createNoContactRefillChange } from '@/lib/domain/no-contact-reminders';
import { planNotifications } from '@/lib/domain/notification-plan';
import { listReminders } from '@/lib/domain/reminders';
import { formatNotification } from '@/lib/format/reminder-text';
import type { NotificationItem } from '@/lib/services/notifier';

import { type AppState, selectHasLoaded, selectHasUnreadData } from './app-state';
import type { AppStore } from './app-store';
import { getFormatter } from './formatter';
import { createPendingNotifications } from './pending-notifications';
import { createTaskQueue } from './task-queue';

/** Lets the screen finish its response to a change first, and merges changes that follow each other closely. */
const REFILL_DELAY_MS = 300;

const STATE_INPUTS = ['loadStatus', 'isDiscreet', 'deviceLocale', 'notificationPermission'] as const;
const DATASET_INPUTS = ['appointments', 'repeatRules', 'clients', 'settings'] as const;

function hasInputChanged(current: AppState, previous: AppState): boolean {
  return (
    STATE_INPUTS.some((key) => current[key] !== previous[key]) ||
    DATASET_INPUTS.some((key) => current.dataset[key] !== previous.dataset[key])
  );
}

/** Tells whether a delivered notification may now show too much. */
function requiresDismissal(current: AppState, previous: AppState): boolean {
  if (!selectHasLoaded(previous)) return false;
  const isDetailed = ({ dataset }: AppState): boolean => dataset.settings.notificationStyle === 'detailed';
  const addedClientCount = countRecords(current.dataset.clients) - countRecords(previous.dataset.clients);
  const isDeletionOrBulkImport = addedClientCount < 0 || addedClientCount > 1;
  return (
    (current.isDiscreet && !previous.isDiscreet) ||
    (isDetailed(previous) && !isDetailed(current)) ||
    isDeletionOrBulkImport
  );
}

function listNotificationItems(state: AppState, now: Date): NotificationItem[] {
  if (state.notificationPermission !== 'granted') return [];
  return planNotifications(listReminders(state.dataset, now), now).map(({ id, fireAt, subject }) => ({
    id,
    fireAt,
    ...formatNotification(getFormatter(state), state.dataset, subject),
  }));
}

/**
 * Keeps the operating system's notifications in step with the store: at launch, on leaving or entering the foreground
 * and after each change that can affect a reminder. Returns the function that stops it.
 */
export function startReminderScheduler(store: AppStore): () => void {
  const { clock, errorLog, lifecycle, notifier } = store.services;
  const pendingNotifications = createPendingNotifications(store.services);
  const enqueue = createTaskQueue();
  let refillTimer: ReturnType<typeof setTimeout> | undefined;

  async function refillNotifications(): Promise<void> {
    const notificationPermission = await notifier.getPermissionStatus();
    const state = store.state.getState();
    if (notificationPermission !== state.notificationPermission) {
      // Publishing it requests the refill that acts on it.
      store.state.setState({ notificationPermission });
      return;
    }
    if (selectHasUnreadData(state)) return;

    const now = clock.getNow();
    await pendingNotifications.submit(listNotificationItems(state, now));
    // Not awaited, so that slow storage never holds back the next rewrite. The store logs a failed write.
    // A successful one causes one more refill, which finds nothing to store.
    void store.commit((dataset) => createNoContactRefillChange(dataset, now));
  }

  function startRefill(): void {
    clearTimeout(refillTimer);
    enqueue(refillNotifications).catch(errorLog.record);
  }

  function requestRefill(): void {
    // Android does not run timers in the background.
    if (lifecycle.getState() !== 'active') return startRefill();
    clearTimeout(refillTimer);
    refillTimer = setTimeout(startRefill, REFILL_DELAY_MS);
  }

  const unsubscribeFromState = store.state.subscribe((current, previous) => {
    if (!hasInputChanged(current, previous)) return;
    if (requiresDismissal(current, previous)) {
      pendingNotifications.invalidate();
      notifier.dismissAll().catch(errorLog.record);
    }
    requestRefill();
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe(requestRefill);
  requestRefill();

  return () => {
    clearTimeout(refillTimer);
    unsubscribeFromState();
    unsubscribeFromLifecycle();
  };
}
