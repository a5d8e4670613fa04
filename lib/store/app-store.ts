import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppliedChange, applyChange } from '@/lib/domain/apply-change';
import type { Change, ChangeContext } from '@/lib/domain/change';
import { createDataset, createDefaultSettings, type Dataset } from '@/lib/domain/dataset';
import { hasPremium } from '@/lib/domain/entitlement';
import { findExceededLimit, type FreeLimit } from '@/lib/domain/free-limits';
import { createUndoChange, isUserEdit } from '@/lib/domain/undo';
import type { Services } from '@/lib/services/services';
import { createRepository, type Preferences } from '@/lib/storage/repository';

import { type AppState, selectHasUnreadData } from './app-state';
import { createTaskQueue } from './task-queue';

export interface CommitFailure {
  ok: false;
  reason: FreeLimit | 'unreadData' | 'writeFailed';
}
export type WriteResult = { ok: true } | CommitFailure;
export type CommitResult = { ok: true; undo: () => Promise<CommitResult> } | CommitFailure;

type ChangeCalculator = (dataset: Dataset, context: ChangeContext) => Change;

/** The app's state and its only write path. Every method waits for the ones called before it. */
export interface AppStore {
  services: Services;
  state: StoreApi<AppState>;
  load(): Promise<void>;
  /** Calculates a change from the latest dataset, validates it, stores it and only then publishes it. */
  commit(calculateChange: ChangeCalculator): Promise<CommitResult>;
  /** Replaces the whole dataset with a validated one. Ignores the free limits and a failed read. */
  replaceDataset(calculateDataset: (current: Dataset) => Dataset): Promise<WriteResult>;
  /** Deletes the stored dataset, even after a failed read. */
  clear(): Promise<WriteResult>;
}

function markBackupOutdated({ dataset, revisions }: AppliedChange, now: Date): Dataset {
  if (dataset.device.firstChangeAfterBackupAt || !revisions.some(isUserEdit)) return dataset;
  return { ...dataset, device: { ...dataset.device, firstChangeAfterBackupAt: now.toISOString() } };
}

export function createAppStore(services: Services): AppStore {
  const { clock, errorLog, localization, random } = services;
  const repository = createRepository(services.keyValueStorage, random);
  const enqueue = createTaskQueue();
  const createEmptyDataset = (): Dataset =>
    createDataset({ settings: createDefaultSettings(localization.getLocale().currency) });

  const state = createStore<AppState>(() => ({
    loadStatus: 'loadingPreferences',
    dataset: createEmptyDataset(),
    isDiscreet: false,
    now: clock.getNow(),
    deviceLocale: localization.getLocale(),
  }));

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result | CommitFailure> {
    return enqueue(write).catch((error: unknown) => {
      errorLog.record(error);
      return { ok: false, reason: 'writeFailed' };
    });
  }

  async function saveAndPublish(dataset: Dataset): Promise<void> {
    await repository.save(dataset);
    state.setState({ dataset, loadStatus: 'ready', now: clock.getNow() });
    enqueue(repository.removeUnusedShards).catch(errorLog.record);
  }

  /** `undoBaselines` lets an undo restore the record counts from before the change that it reverses. */
  function commitChange(calculateChange: ChangeCalculator, undoBaselines: Dataset[]): Promise<CommitResult> {
    return enqueueWrite(async (): Promise<CommitResult> => {
      if (selectHasUnreadData(state.getState())) return { ok: false, reason: 'unreadData' };

      const { dataset } = state.getState();
      const now = clock.getNow();
      const applied = applyChange(dataset, calculateChange(dataset, { now, createId: random.createId }));
      const exceededLimit = findExceededLimit(applied.dataset, [dataset, ...undoBaselines]);
      if (exceededLimit && !hasPremium(dataset.device.entitlement, now))
        return { ok: false, reason: exceededLimit };

      if (applied.dataset !== dataset) await saveAndPublish(markBackupOutdated(applied, now));
      return {
        ok: true,
        undo: () => commitChange((latest) => createUndoChange(latest, applied.revisions), [dataset]),
      };
    });
  }

  function publishLoaded(loadStatus: AppState['loadStatus'], dataset: Dataset): void {
    state.setState({
      loadStatus,
      dataset,
      isDiscreet: state.getState().isDiscreet || dataset.settings.discreet,
    });
  }

  async function loadDataset(): Promise<void> {
    let preferences: Preferences = state.getState().dataset;
    function publishPreferences(loadStatus: AppState['loadStatus']): void {
      publishLoaded(loadStatus, createDataset({ settings: preferences.settings }, preferences.device));
    }

    try {
      const dataset = await repository.load((storedPreferences) => {
        preferences = storedPreferences;
        if (state.getState().loadStatus === 'loadingPreferences') publishPreferences('loadingRecords');
      });
      if (dataset) publishLoaded('ready', dataset);
      else state.setState({ loadStatus: 'new' });
    } catch (error) {
      errorLog.record(error);
      // A restore keeps discreet mode, biometrics and the entitlement, so they must outlive an unreadable shard.
      publishPreferences('failed');
    }
  }

  return {
    services,
    state,
    load: () => enqueue(loadDataset),
    commit: (calculateChange) => commitChange(calculateChange, []),
    replaceDataset: (calculateDataset) =>
      enqueueWrite(async () => {
        await saveAndPublish(calculateDataset(state.getState().dataset));
        return { ok: true };
      }),
    clear: () =>
      enqueueWrite(async () => {
        try {
          await repository.clear(state.getState().dataset);
        } catch (error) {
          // The records may be gone even though a later step failed, so publish what storage now holds.
          await loadDataset();
          throw error;
        }
        state.setState({ loadStatus: 'new', dataset: createEmptyDataset(), isDiscreet: false });
        return { ok: true };
      }),
  };
}
