import { patchSettings } from '@/lib/domain/change';
import type { Settings } from '@/lib/domain/settings';

import type { AppStore, CommitResult } from './app-store';

export function updateSettings(store: AppStore, patch: Partial<Settings>): Promise<CommitResult> {
  return store.commit(() => [patchSettings(patch)]);
}

/** Takes effect at once. The result only tells whether the choice will survive a relaunch. */
export function setDiscreet(store: AppStore, isDiscreet: boolean): Promise<CommitResult> {
  store.state.setState({ isDiscreet });
  return updateSettings(store, { discreet: isDiscreet });
}
