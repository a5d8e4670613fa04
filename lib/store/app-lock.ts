import { createStore, type StoreApi } from 'zustand/vanilla';

import { patchDeviceState } from '@/lib/domain/change';
import { getRemainingLockoutSeconds, NO_ATTEMPTS } from '@/lib/domain/lockout';
import { MIN_PASSCODE_LENGTH } from '@/lib/domain/passcode';
import type { BiometricResult } from '@/lib/services/biometrics';

import { selectHasLoaded, selectHasLoadedPreferences } from './app-state';
import type { AppStore, WriteResult } from './app-store';
import { disableBiometrics } from './biometric-actions';
import { clearDeviceData, needsOnboarding, waitForState } from './installation';
import type { LockState } from './lock-state';
import { startLockTimeout } from './lock-timeout';
import { createPasscodeChecker, type PasscodeResult } from './passcode-checker';
import { createTaskQueue } from './task-queue';

/** The only owner of the lock state. */
export interface AppLock {
  state: StoreApi<LockState>;
  /** Leaves `starting` once the preferences have loaded, and follows the life cycle. Returns the function that stops it. */
  start(): () => void;
  /** Reads storage again while the status is `unavailable`. */
  retryLoad(): Promise<void>;
  unlockWithPasscode(passcode: string): Promise<PasscodeResult>;
  /** Turns biometric unlock off when the enrolment has changed. */
  unlockWithBiometrics(prompt: string): Promise<BiometricResult>;
  /** Counts towards the same lockout as an attempt to unlock. */
  verifyPasscode(passcode: string): Promise<PasscodeResult>;
  /** Sets the first passcode or replaces the verified one. Resolves false when it was not stored. */
  savePasscode(passcode: string): Promise<boolean>;
  finishOnboarding(): void;
  eraseAllData(): Promise<WriteResult>;
}

export function createAppLock(store: AppStore): AppLock {
  const { biometrics, clock, errorLog, lifecycle } = store.services;
  const state = createStore<LockState>(() => ({
    status: 'starting',
    lifecycleState: lifecycle.getState(),
    digitCount: MIN_PASSCODE_LENGTH,
    attempts: NO_ATTEMPTS,
    biometricKind: null,
  }));
  const checker = createPasscodeChecker(store.services, state);
  const enqueue = createTaskQueue();
  let isPrompting = false;

  function unlockFrom(expectedStatus: 'locked' | 'onboarding'): void {
    if (state.getState().status === expectedStatus) state.setState({ status: 'unlocked' });
  }

  /** Leaving the app cancels the unlock, because iOS can suspend the load and finish it hours later. */
  async function unlockWhenLoaded(): Promise<void> {
    let hasLeft = false;
    const unsubscribe = lifecycle.subscribe(
      (lifecycleState) => (hasLeft ||= lifecycleState === 'background'),
    );
    await waitForState(store, selectHasLoaded);
    unsubscribe();
    if (!hasLeft) unlockFrom('locked');
  }

  function updateBiometricKind(): Promise<void> {
    return biometrics.getKind().then((biometricKind) => state.setState({ biometricKind }), errorLog.record);
  }

  function beginOnboarding(): Promise<void> {
    state.setState({ status: 'onboarding', attempts: NO_ATTEMPTS });
    return clearDeviceData(store.services);
  }

  async function loadLockStatus(): Promise<void> {
    const { status } = state.getState();
    if (status !== 'starting' && status !== 'unavailable') return;
    const [passcodeStatus] = await Promise.all([checker.load(), updateBiometricKind()]);
    // With a passcode the records load behind the lock screen. Without one they decide which screen shows.
    const appState = await waitForState(
      store,
      passcodeStatus === 'present' ? selectHasLoadedPreferences : selectHasLoaded,
    );
    if (needsOnboarding(appState, passcodeStatus === 'absent')) await beginOnboarding();
    else state.setState({ status: passcodeStatus === 'present' ? 'locked' : 'unavailable' });
  }

  async function retryLoad(): Promise<void> {
    if (store.state.getState().loadStatus === 'failed') await store.load();
    await enqueue(loadLockStatus);
  }

  function start(): () => void {
    const stopTimeout = startLockTimeout(store, state);
    const unsubscribe = lifecycle.subscribe((lifecycleState) => {
      if (lifecycleState !== 'active') return;
      void updateBiometricKind();
      // iOS can launch the app while the phone, and so the Keychain, is still locked.
      void enqueue(loadLockStatus);
    });
    void enqueue(loadLockStatus);
    return () => {
      stopTimeout();
      unsubscribe();
    };
  }

  async function unlockWithPasscode(passcode: string): Promise<PasscodeResult> {
    const result = await checker.verify(passcode);
    if (result === 'correct') await unlockWhenLoaded();
    return result;
  }

  async function unlockWithBiometrics(prompt: string): Promise<BiometricResult> {
    const isLockedOut = getRemainingLockoutSeconds(state.getState().attempts, clock.getNow()) > 0;
    if (isPrompting || isLockedOut || !store.state.getState().dataset.device.biometricEnabled)
      return 'failed';

    isPrompting = true;
    const result = await biometrics.authenticate(prompt).finally(() => (isPrompting = false));
    if (result === 'invalidated') await disableBiometrics(store);
    if (result === 'success') {
      await unlockWhenLoaded();
      await enqueue(checker.resetAttempts);
    }
    return result;
  }

  async function savePasscode(passcode: string): Promise<boolean> {
    const { status } = state.getState();
    if (status !== 'unlocked' && status !== 'onboarding') return false;
    if (!(await checker.save(passcode))) return false;
    if (status === 'unlocked') return true;
    // The first commit marks the installation, so that the next launch keeps the passcode.
    return (await store.commit(() => [patchDeviceState({ biometricEnabled: false })])).ok;
  }

  /** The records go first: until then the passcode protects them, and afterwards any launch finishes the erase. */
  async function eraseAllData(): Promise<WriteResult> {
    const result = await store.clear();
    if (result.ok) await beginOnboarding();
    return result;
  }

  return {
    state,
    start,
    retryLoad,
    unlockWithPasscode: (passcode) => enqueue(() => unlockWithPasscode(passcode)),
    unlockWithBiometrics,
    verifyPasscode: (passcode) => enqueue(() => checker.verify(passcode)),
    savePasscode: (passcode) => enqueue(() => savePasscode(passcode)),
    finishOnboarding: () => unlockFrom('onboarding'),
    eraseAllData: () => enqueue(eraseAllData),
  };
}
