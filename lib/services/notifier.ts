export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationItem {
  /** Opaque and stable. Scheduling an id again replaces its pending notification. */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface Notifier {
  /** Does nothing without permission. Rejects when the operating system refuses the item. */
  schedule(item: NotificationItem): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes delivered notifications, whose text `cancel` leaves on the lock screen. */
  dismissAll(): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the id of each tapped notification, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
