import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { toLocalDate, toLocalDateTime } from '@/lib/domain/dates';
import type { Formatter } from '@/lib/format/formatter';
import type { Services } from '@/lib/services/services';
import { type AppState, selectIsPremium } from '@/lib/store/app-state';
import type { AppStore } from '@/lib/store/app-store';
import { getFormatter } from '@/lib/store/formatter';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

/** Re-renders when the selected value changes identity, so a selector that builds a list needs `useShallow`. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selector);
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useFormatter(): Formatter {
  return useAppState(getFormatter);
}

/** Changes at midnight. */
export function useToday(): string {
  return useAppState((state) => toLocalDate(state.now));
}

/** Returns the local date-time, which changes each minute. */
export function useLocalNow(): string {
  return useAppState((state) => toLocalDateTime(state.now));
}

export function useIsPremium(): boolean {
  return useAppState(selectIsPremium);
}
