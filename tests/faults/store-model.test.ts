import fc from 'fast-check';

import { FREE_CLIENT_LIMIT, FREE_VENUE_LIMIT } from '@/constants/limits';
import { countRecords, listRecords } from '@/lib/domain/collection';
import { createSnapshot, type Dataset, mapCollections } from '@/lib/domain/dataset';
import { planNotifications } from '@/lib/domain/notification-plan';
import { isDangling, REFERENCES, type ReferringRecord } from '@/lib/domain/references';
import { listReminders } from '@/lib/domain/reminders';
import { sortByKey } from '@/lib/domain/sort-by-key';

import { launchStore } from '../support/test-store';
import { type Fault, type Simulation, startSimulation, type Step } from './simulation';
import { commandInputArbitrary } from './store-commands';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.SEQUENCE_SEED ?? 2027);

const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  { weight: 6, arbitrary: fc.constant({ kind: 'none' as const }) },
  fc.constant({ kind: 'writeFailure' as const }),
  fc.record({ kind: fc.constant('fullDisk' as const), freeByteCount: fc.nat(1500) }),
  fc.record({ kind: fc.constant('processDeath' as const), stepCount: fc.nat(8) }),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 14,
    arbitrary: fc.record({
      kind: fc.constant('command' as const),
      input: commandInputArbitrary,
      fault: faultArbitrary,
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('undo' as const), fault: faultArbitrary }) },
  fc.record({ kind: fc.constant('relaunch' as const), failsReads: fc.constantFrom(false, false, true) }),
  fc.record({ kind: fc.constant('moveClock' as const), hourCount: fc.integer({ min: -48, max: 960 }) }),
);

/** Ignores record order, and the reminder times that only the phone's scheduler maintains. */
function serializeDataset(dataset: Dataset): string {
  const snapshot = createSnapshot(dataset);
  const lists = mapCollections((name) => sortByKey<{ id: string }>(snapshot[name], ({ id }) => id));
  return JSON.stringify(
    [lists, dataset.settings, dataset.device],
    (key, value: unknown) => {
      if (key === 'nextNoContactReminderAt') return undefined;
      const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
      return isObject ? Object.fromEntries(sortByKey(Object.entries(value), ([field]) => field)) : value;
    },
    1,
  );
}

function listDanglingReferences(dataset: Dataset): string[] {
  return REFERENCES.flatMap((reference) =>
    listRecords<ReferringRecord>(dataset[reference.source])
      .filter((record) => isDangling(dataset, record, reference))
      .map(({ id }) => `${reference.source}/${id}/${reference.field}`),
  );
}

function expectCalculatedNotifications({ phone: { services, store } }: Simulation): void {
  const { dataset, loadStatus } = store.state.getState();
  if (loadStatus === 'failed') return;
  const now = services.clock.getNow();
  // The operating system delivers what has come due.
  for (const { id, fireAt } of services.notifier.pending.values())
    if (fireAt <= now) services.notifier.fire(id);
  const describeItems = (items: { id: string; fireAt: Date }[]): string[] =>
    items.map(({ id, fireAt }) => `${id} ${fireAt.toISOString()}`).sort();
  expect(describeItems([...services.notifier.pending.values()])).toEqual(
    describeItems(planNotifications(listReminders(dataset, now), now)),
  );
}

async function checkStep(simulation: Simulation, step: Step): Promise<void> {
  const previous = simulation.getModelDataset();
  const result = await simulation.runStep(step);
  const stored = (await launchStore(simulation.phone.services)).state.getState().dataset;

  if ('fault' in step && step.fault.kind === 'none')
    expect(result).not.toEqual({ ok: false, reason: 'writeFailed' });
  expect(serializeDataset(stored)).toBe(serializeDataset(simulation.getModelDataset()));
  expect(listDanglingReferences(stored)).toEqual([]);
  expect(listRecords(stored.venues).filter(({ archived }) => !archived).length).toBeLessThanOrEqual(
    FREE_VENUE_LIMIT,
  );
  if (step.kind === 'command' && step.input.name !== 'restoreBackup') {
    expect(countRecords(stored.clients)).toBeLessThanOrEqual(
      Math.max(FREE_CLIENT_LIMIT, countRecords(previous.clients)),
    );
  }
  expectCalculatedNotifications(simulation);
}

beforeAll(() => jest.useFakeTimers());

it(
  'stores exactly the changes that it reported as saved, through any sequence of actions and faults',
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), async (steps) => {
        const simulation = await startSimulation();
        try {
          for (const step of steps) await checkStep(simulation, step);
        } finally {
          simulation.stop();
        }
      }),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    );
  },
  SEQUENCE_COUNT * 2000,
);
