import type { StoreApi } from 'zustand/vanilla';

import { clampLockout } from '@/lib/domain/lockout';
import type { LifecycleState } from '@/lib/services/system';

import type { AppStore } from './app-store';
import type { LockState } from './lock-state';

/** Android can deliver the answer to a system dialog just before it reports that the app is active again. */
const BACKGROUND_UNLOCK_GRACE_MS = 2000;

/** Mirrors the life cycle into `state` and locks after the timeout. Returns the function that stops it. */
export function startLockTimeout(store: AppStore, state: StoreApi<LockState>): () => void {
  const { clock, lifecycle } = store.services;
  /** Runs from the moment that the app is both unlocked and in the background, until it is active. */
  let timer: { startMs: number; timeoutMs: number } | undefined;

  function startTimer(minTimeoutMs: number): void {
    const timeoutMs = Math.max(minTimeoutMs, store.state.getState().dataset.settings.lockTimeoutSec * 1000);
    timer ??= { startMs: clock.getNow().getTime(), timeoutMs };
  }

  function hasTimedOut(): boolean {
    if (!timer) return false;
    const elapsedMs = clock.getNow().getTime() - timer.startMs;
    return elapsedMs < 0 || elapsedMs >= timer.timeoutMs;
  }

  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    const { status, attempts } = state.getState();
    if (status === 'unlocked' && lifecycleState === 'background') startTimer(0);
    const shouldLock = status === 'unlocked' && hasTimedOut();
    if (shouldLock || lifecycleState === 'active') timer = undefined;
    // One update, so that no frame shows the content between the cover and the lock screen.
    state.setState({
      lifecycleState,
      status: shouldLock ? 'locked' : status,
      attempts: clampLockout(attempts, clock.getNow()),
    });
  }

  const unsubscribeFromState = state.subscribe(({ status, lifecycleState }) => {
    if (status === 'unlocked' && lifecycleState === 'background') startTimer(BACKGROUND_UNLOCK_GRACE_MS);
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe(handleLifecycleChange);
  handleLifecycleChange(lifecycle.getState());
  return () => {
    unsubscribeFromState();
    unsubscribeFromLifecycle();
  };
}
