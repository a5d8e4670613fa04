import { createSampleSnapshot } from '@/dev/datasets/sample-snapshot';
import type { StorageFaults } from '@/dev/fakes/fake-key-value-storage';
import type { FakeServices } from '@/dev/fakes/fake-services';
import type { Dataset } from '@/lib/domain/dataset';
import type { AppStore, CommitResult, WriteResult } from '@/lib/store/app-store';
import { startReminderScheduler } from '@/lib/store/reminder-scheduler';

import { buildClients } from '../support/builders';
import { createSeededServices, launchStore } from '../support/test-store';
import { type CommandInput, runCommand } from './store-commands';

export type Fault =
  | { kind: 'none' | 'writeFailure' }
  | { kind: 'fullDisk'; freeByteCount: number }
  | { kind: 'processDeath'; stepCount: number };

export type Step =
  | { kind: 'command'; input: CommandInput; fault: Fault }
  | { kind: 'undo'; fault: Fault }
  | { kind: 'relaunch'; failsReads: boolean }
  | { kind: 'moveClock'; hourCount: number };

type Result = CommitResult | WriteResult | undefined;

interface Phone {
  services: FakeServices;
  store: AppStore;
  undoLastChange?: () => Promise<CommitResult>;
}

/**
 * Runs each step on a phone that suffers its fault. The model is a second phone that never fails or relaunches,
 * and that receives only the changes which the first one reported as saved.
 */
export interface Simulation {
  phone: Phone;
  getModelDataset(): Dataset;
  runStep(step: Step): Promise<Result>;
  stop(): void;
}

async function createPhone(): Promise<Phone> {
  const sample = createSampleSnapshot('2027-02-05', 'USD');
  // One client short of the free limit.
  const services = await createSeededServices({
    ...sample,
    clients: [...sample.clients, ...buildClients(2)],
  });
  return { services, store: await launchStore(services) };
}

function toStorageFaults(fault: Fault, storedByteCount: number): Partial<StorageFaults> {
  switch (fault.kind) {
    case 'none':
      return {};
    case 'writeFailure':
      return { failsWrites: true };
    case 'fullDisk':
      return { capacityByteCount: storedByteCount + fault.freeByteCount };
    case 'processDeath':
      return { remainingStepCount: fault.stepCount };
  }
}

/** Requires Jest's fake timers. */
export async function startSimulation(): Promise<Simulation> {
  const [phone, model] = [await createPhone(), await createPhone()];
  const storage = phone.services.keyValueStorage;
  let stopScheduler = startReminderScheduler(phone.store);
  let stepCount = 0;

  /** Both phones draw the same record ids within a step, whatever either drew before it. */
  async function applyStep(target: Phone, step: Extract<Step, { fault: Fault }>): Promise<Result> {
    let idCount = 0;
    const idPrefix = String(stepCount).padStart(4, '0');
    target.services.random.createId = () => idPrefix + String(++idCount).padStart(4, '0');
    const result = await (step.kind === 'undo'
      ? target.undoLastChange?.()
      : runCommand(target.store, step.input));
    if (result?.ok)
      target.undoLastChange = step.kind === 'command' && 'undo' in result ? result.undo : undefined;
    return result;
  }

  async function relaunch(failsReads: boolean): Promise<void> {
    stopScheduler();
    storage.clearFaults();
    storage.faults.failsReads = failsReads;
    phone.store = await launchStore(phone.services);
    phone.undoLastChange = undefined;
    stopScheduler = startReminderScheduler(phone.store);
  }

  async function runChange(step: Extract<Step, { fault: Fault }>): Promise<Result> {
    Object.assign(storage.faults, toStorageFaults(step.fault, storage.countStoredBytes()));
    const result = await applyStep(phone, step);
    if (result?.ok) await applyStep(model, step);
    await jest.runAllTimersAsync();
    if (step.fault.kind === 'processDeath') await relaunch(false);
    return result;
  }

  return {
    phone,
    getModelDataset: () => model.store.state.getState().dataset,
    stop: () => stopScheduler(),
    async runStep(step) {
      stepCount += 1;
      const result = 'fault' in step ? await runChange(step) : undefined;
      if (step.kind === 'relaunch') await relaunch(step.failsReads);
      if (step.kind === 'moveClock') {
        for (const { services } of [phone, model]) services.clock.advance(step.hourCount * 3_600_000);
        phone.services.lifecycle.setState('active');
      }
      storage.clearFaults();
      await jest.runAllTimersAsync();
      return result;
    },
  };
}
