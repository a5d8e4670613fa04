import { patchDeviceState } from '@/lib/domain/change';
import { memoizeByIdentity } from '@/lib/domain/collection';
import { MINUTE_MS } from '@/lib/domain/dates';
import { type EntitlementCheck, resolveEntitlement } from '@/lib/domain/entitlement-check';

import { selectIsPremium } from './app-state';
import type { AppStore } from './app-store';
import { createTaskQueue, type TaskQueue } from './task-queue';

/** Limits how much the timing of requests tells the server about a Premium user's day. */
const FOREGROUND_CHECK_INTERVAL_MS = 12 * 60 * MINUTE_MS;

interface EntitlementRefresh {
  check: EntitlementCheck;
  isSaved: boolean;
}

/** Checks run in order, so that a slow one from before a purchase cannot overwrite the purchase. */
const getCheckQueue = memoizeByIdentity<AppStore, TaskQueue>(createTaskQueue);

/** Checks the entitlement and caches the result. Nothing is written before onboarding or after an erase. */
export function refreshEntitlement(store: AppStore): Promise<EntitlementRefresh> {
  const isReady = (): boolean => store.state.getState().loadStatus === 'ready';
  return getCheckQueue(store)(async () => {
    const check = await store.services.billing.getEntitlement();
    const result = await store.commit(({ device }, { now }) => {
      const entitlement = resolveEntitlement(device.entitlement, check, now);
      return isReady() && entitlement !== device.entitlement ? [patchDeviceState({ entitlement })] : [];
    });
    return { check, isSaved: result.ok && isReady() };
  });
}

/**
 * Refreshes the entitlement when the dataset becomes ready, when the store reports a change, and on return to
 * the foreground. Returns the function that stops it.
 */
export function startEntitlementSync(store: AppStore): () => void {
  const { billing, clock, errorLog, lifecycle } = store.services;
  let lastConclusiveCheckMs = -Infinity;

  function startRefresh(): void {
    if (store.state.getState().loadStatus !== 'ready') return;
    refreshEntitlement(store)
      .then(({ check, isSaved }) => {
        const isConclusive = isSaved && check.status !== 'unanswered';
        lastConclusiveCheckMs = isConclusive ? clock.getNow().getTime() : -Infinity;
      })
      .catch(errorLog.record);
  }

  /** A free user is always due: a payment may have completed meanwhile, and no proof means no request. */
  function isForegroundCheckDue(): boolean {
    const elapsedMs = Math.abs(clock.getNow().getTime() - lastConclusiveCheckMs);
    return !selectIsPremium(store.state.getState()) || elapsedMs >= FOREGROUND_CHECK_INTERVAL_MS;
  }

  const unsubscribers = [
    billing.subscribe(startRefresh),
    store.state.subscribe((state, previous) => {
      if (state.loadStatus !== previous.loadStatus) startRefresh();
    }),
    lifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === 'active' && isForegroundCheckDue()) startRefresh();
    }),
  ];
  startRefresh();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
