import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppLock } from '@/lib/store/app-lock';
import type { LockState } from '@/lib/store/lock-state';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const lock = useContext(AppLockContext);
  if (!lock) throw new Error('useAppLock requires an AppLockContext provider');
  return lock;
}

export function useLockState<Value>(selector: (state: LockState) => Value): Value {
  return useStore(useAppLock().state, selector);
}

export function useIsLocked(): boolean {
  return useLockState((state) => state.status !== 'unlocked');
}
