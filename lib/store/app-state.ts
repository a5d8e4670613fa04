import type { Dataset } from '@/lib/domain/dataset';
import { hasPremium } from '@/lib/domain/entitlement';
import type { NotificationPermission } from '@/lib/services/notifier';
import type { DeviceLocale } from '@/lib/services/system';

export interface AppState {
  /** `new` is a fresh install, until the first commit. After `failed`, `dataset` has no records and commits are refused. */
  loadStatus: 'loading' | 'new' | 'ready' | 'failed';
  dataset: Dataset;
  /** Decides what is masked. It changes before, and regardless of, the write of `settings.discreet`. */
  isDiscreet: boolean;
  /** Updated each minute and on return to the foreground. */
  now: Date;
  deviceLocale: DeviceLocale;
  /** Undefined until the reminder scheduler has read it. */
  notificationPermission?: NotificationPermission;
}

export function selectIsPremium({ dataset, now }: AppState): boolean {
  return hasPremium(dataset.device.entitlement, now);
}

/** True while storage may hold records that `dataset` lacks. */
export function selectHasUnreadData({ loadStatus }: AppState): boolean {
  return loadStatus === 'loading' || loadStatus === 'failed';
}
