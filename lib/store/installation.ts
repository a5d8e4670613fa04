import { countRecords } from '@/lib/domain/collection';
import { COLLECTION_NAMES } from '@/lib/domain/dataset';
import type { Services } from '@/lib/services/services';
import { SECURE_KEYS } from '@/lib/services/storage';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';

/** Resolves the first state that satisfies `predicate`, which may be the current one. */
export function waitForState(
  { state }: AppStore,
  predicate: (state: AppState) => boolean,
): Promise<AppState> {
  return new Promise((resolve) => {
    function resolveIfSatisfied(appState: AppState): void {
      if (!predicate(appState)) return;
      unsubscribe();
      resolve(appState);
    }
    const unsubscribe = state.subscribe(resolveIfSatisfied);
    resolveIfSatisfied(state.getState());
  });
}

/**
 * A stored passcode does not count on a fresh install, because the iOS Keychain outlives the app. Without a
 * passcode, only storage that is known to hold no record may be given a new one.
 */
export function needsOnboarding({ loadStatus, dataset }: AppState, isPasscodeAbsent: boolean): boolean {
  if (loadStatus === 'new') return true;
  const hasNoRecords = COLLECTION_NAMES.every((name) => countRecords(dataset[name]) === 0);
  return isPasscodeAbsent && loadStatus === 'ready' && hasNoRecords;
}

/** Removes what the app keeps outside its dataset. A step that fails is logged and does not stop the others. */
export async function clearDeviceData(services: Services): Promise<void> {
  const { biometrics, errorLog, files, notifier, secureStorage } = services;
  const steps = [
    ...SECURE_KEYS.map((key) => secureStorage.remove(key)),
    biometrics.disable(),
    notifier.cancelAll(),
    notifier.dismissAll(),
    files.removeExports(),
  ];
  await Promise.all(steps.map((step) => step.catch(errorLog.record)));
}
