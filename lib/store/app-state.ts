import type { Dataset } from '@/lib/domain/dataset';
import { hasPremium } from '@/lib/domain/entitlement';
import type { NotificationPermission } from '@/lib/services/notifier';
import type { DeviceLocale } from '@/lib/services/system';

export interface AppState {
  /**
   * During `loadingRecords`, `dataset` has the stored settings and device state. `new` is a fresh install, until
   * the first commit. After `failed`, `dataset` has no records and commits are refused.
   */
  loadStatus: 'loadingPreferences' | 'loadingRecords' | 'new' | 'ready' | 'failed';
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

export function selectHasLoadedPreferences({ loadStatus }: AppState): boolean {
  return loadStatus !== 'loadingPreferences';
}

/** True once the first load has ended, whether or not it succeeded. */
export function selectHasLoaded({ loadStatus }: AppState): boolean {
  return loadStatus !== 'loadingPreferences' && loadStatus !== 'loadingRecords';
}

/** True while storage may hold records that `dataset` lacks. */
export function selectHasUnreadData(state: AppState): boolean {
  return !selectHasLoaded(state) || state.loadStatus === 'failed';
}
