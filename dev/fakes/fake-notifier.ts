import type { NotificationItem, NotificationPermission, Notifier } from '@/lib/services/notifier';

import { createEmitter } from './emitter';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the next permission request. */
  permissionAnswer: NotificationPermission;
  pending: Map<string, NotificationItem>;
  delivered: NotificationItem[];
  fire(id: string): void;
  tap(id: string): void;
}

export function createFakeNotifier(): FakeNotifier {
  const taps = createEmitter<string>();
  const notifier: FakeNotifier = {
    permission: 'granted',
    permissionAnswer: 'granted',
    pending: new Map(),
    delivered: [],
    fire(id) {
      const item = notifier.pending.get(id);
      if (!item) throw new Error(`No pending notification has id ${id}`);
      notifier.pending.delete(id);
      notifier.delivered.push(item);
    },
    tap: taps.emit,
    async schedule(item) {
      if (notifier.permission === 'granted') notifier.pending.set(item.id, item);
    },
    cancel: async (id) => void notifier.pending.delete(id),
    cancelAll: async () => notifier.pending.clear(),
    dismissAll: async () => void (notifier.delivered = []),
    getPermissionStatus: async () => notifier.permission,
    requestPermission: async () => (notifier.permission = notifier.permissionAnswer),
    subscribeToTaps: taps.subscribe,
  };
  return notifier;
}
