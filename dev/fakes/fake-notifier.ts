import type { NotificationItem, NotificationPermission, Notifier } from '@/lib/services/notifier';

import { createEmitter } from './emitter';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the next permission request. */
  permissionAnswer: NotificationPermission;
  pending: Map<string, NotificationItem>;
  delivered: NotificationItem[];
  /** Ids that `schedule` rejects. */
  refusedIds: Set<string>;
  scheduleCallCount: number;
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
    refusedIds: new Set(),
    scheduleCallCount: 0,
    fire(id) {
      const item = notifier.pending.get(id);
      if (!item) throw new Error(`No pending notification has id ${id}`);
      notifier.pending.delete(id);
      notifier.delivered.push(item);
    },
    tap: taps.emit,
    async schedule(item) {
      notifier.scheduleCallCount += 1;
      if (notifier.refusedIds.has(item.id)) throw new Error(`Simulated refusal of notification ${item.id}`);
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
