import type { NotificationItem } from '@/lib/services/notifier';
import type { Services } from '@/lib/services/services';

/** Tracks what the operating system holds. Calls of `submit` must not overlap. */
interface PendingNotifications {
  /** Makes `items` the pending notifications. An item that fails is logged and retried by the next call. */
  submit(items: NotificationItem[]): Promise<void>;
  /** Makes the next `submit` cancel everything first, as the first one does. */
  invalidate(): void;
}

function isSameItem(first: NotificationItem, second: NotificationItem | undefined): boolean {
  return (
    first.title === second?.title &&
    first.body === second.body &&
    first.fireAt.getTime() === second.fireAt.getTime()
  );
}

export function createPendingNotifications({ clock, errorLog, notifier }: Services): PendingNotifications {
  const submittedItems = new Map<string, NotificationItem>();
  // An earlier process may have left any notification pending, and a force-stop clears Android's alarms.
  let isTracked = false;

  async function cancelItem({ id, fireAt }: NotificationItem): Promise<void> {
    // The operating system may be about to deliver an item whose time has come.
    if (fireAt > clock.getNow()) await notifier.cancel(id);
    submittedItems.delete(id);
  }

  async function scheduleItem(item: NotificationItem): Promise<void> {
    await notifier.schedule(item);
    submittedItems.set(item.id, item);
  }

  function recordCancelAllFailure(error: unknown): void {
    errorLog.record(error);
    isTracked = false;
  }

  return {
    async submit(items) {
      if (!isTracked) {
        isTracked = true;
        submittedItems.clear();
        await notifier.cancelAll().catch(recordCancelAllFailure);
      }
      // A changed item is cancelled too, so that its old text cannot outlive a failure to schedule the new.
      const itemsById = new Map(items.map((item) => [item.id, item]));
      for (const item of [...submittedItems.values()]) {
        if (!isSameItem(item, itemsById.get(item.id))) await cancelItem(item).catch(errorLog.record);
      }
      for (const item of items) {
        if (!isSameItem(item, submittedItems.get(item.id))) await scheduleItem(item).catch(errorLog.record);
      }
    },
    invalidate() {
      isTracked = false;
    },
  };
}
