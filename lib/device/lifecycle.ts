import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '@/lib/services/system';

/** iOS reports `unknown` until its first transition. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceLifecycle: Lifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
  restart: () => reloadAppAsync(),
};
