import { createLargeSnapshot } from '@/dev/datasets/large-snapshot';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { applyChange } from '@/lib/domain/apply-change';
import { putRecord, removeRecord } from '@/lib/domain/change';
import { countRecords } from '@/lib/domain/collection';
import { createDataset, type Dataset } from '@/lib/domain/dataset';
import {
  buildAppointment,
  buildClient,
  buildClients,
  buildDataset,
  buildMemo,
} from '@/tests/support/builders';
import { createSeededServices } from '@/tests/support/test-store';

import { isShardKey, MANIFEST_KEY } from './manifest';
import { createRepository, type Repository } from './repository';

const STORED_RECORDS = {
  clients: buildClients(3),
  memos: [buildMemo()],
  appointments: [buildAppointment({ clientId: 'client-1' })],
};

function openRepository({ keyValueStorage, random }: FakeServices): Repository {
  keyValueStorage.clearFaults();
  return createRepository(keyValueStorage, random);
}

function findShardKey({ keyValueStorage }: FakeServices): string {
  return [...keyValueStorage.values.keys()].find(isShardKey)!;
}

/** Rewrites a client shard and the appointment's shard, and empties the memo's and another client's. */
function changeSeveralShards(dataset: Dataset): Dataset {
  return applyChange(dataset, [
    removeRecord('clients', 'client-1'),
    putRecord('clients', buildClient({ id: 'client-2', name: 'Aya' })),
  ]).dataset;
}

/** Returns what a relaunch loads after the process dies `stepCount` storage steps into `write`. */
async function loadAfterProcessDeath(
  stepCount: number,
  write: (repository: Repository, stored: Dataset) => Promise<void>,
): Promise<Dataset | null> {
  const services = await createSeededServices(STORED_RECORDS);
  const repository = openRepository(services);
  const stored = await repository.load();
  services.keyValueStorage.faults.remainingStepCount = stepCount;
  await Promise.allSettled([write(repository, stored!)]);
  return openRepository(services).load();
}

describe('an interrupted commit of two shards, one manifest and four removals', () => {
  const oldDataset = buildDataset(STORED_RECORDS);

  async function commitChange(repository: Repository, stored: Dataset): Promise<void> {
    await repository.save(changeSeveralShards(stored));
    await repository.removeUnusedShards();
  }

  it.each([0, 1, 2])('leaves exactly the old state after %d steps', async (stepCount) => {
    expect(await loadAfterProcessDeath(stepCount, commitChange)).toEqual(oldDataset);
  });

  it.each([3, 4, 5, 6, 7])('leaves exactly the new state after %d steps', async (stepCount) => {
    expect(await loadAfterProcessDeath(stepCount, commitChange)).toEqual(changeSeveralShards(oldDataset));
  });
});

describe('an interrupted clear', () => {
  it.each([1, 2, 3, 4, 5, 6])('leaves no record after %d steps', async (stepCount) => {
    expect(await loadAfterProcessDeath(stepCount, (repository, stored) => repository.clear(stored))).toEqual(
      buildDataset(),
    );
  });
});

describe('load', () => {
  it('rejects when a shard that the manifest names is missing', async () => {
    const services = await createSeededServices(STORED_RECORDS);
    await services.keyValueStorage.removeKeys([findShardKey(services)]);
    await expect(openRepository(services).load()).rejects.toThrow('is not a list of records');
  });

  it('rejects when shards exist without a manifest', async () => {
    const services = await createSeededServices(STORED_RECORDS);
    await services.keyValueStorage.removeKeys([MANIFEST_KEY]);
    await expect(openRepository(services).load()).rejects.toThrow('Storage has shards');
  });

  it('rejects data of a newer schema', async () => {
    const services = await createSeededServices(STORED_RECORDS);
    const manifest = JSON.parse(services.keyValueStorage.values.get(MANIFEST_KEY)!);
    await services.keyValueStorage.writeEntries([
      [MANIFEST_KEY, JSON.stringify({ ...manifest, schemaVersion: 99 })],
    ]);
    await expect(openRepository(services).load()).rejects.toThrow('received 99');
  });
});

describe('save', () => {
  it('refuses a shard that Android could not read back', async () => {
    const services = await createSeededServices();
    const dataset = buildDataset({ memos: [buildMemo({ text: 'あ'.repeat(700_000) })] });
    await expect(openRepository(services).save(dataset)).rejects.toThrow('must be at most 1900000 bytes');
  });

  it('frees the space of a commit that fills the disk', async () => {
    const services = await createSeededServices(STORED_RECORDS);
    const repository = openRepository(services);
    const storedByteCount = services.keyValueStorage.countStoredBytes();
    services.keyValueStorage.faults.capacityByteCount = storedByteCount + 1000;
    await expect(repository.save(buildDataset({ clients: buildClients(50) }))).rejects.toThrow('full disk');
    expect(services.keyValueStorage.countStoredBytes()).toBe(storedByteCount);
  });

  it.each([1, 5])(
    'fits %d times the large dataset in Android, twice over as a restore needs',
    async (scale) => {
      const services = await createSeededServices();
      const snapshot = createLargeSnapshot(1, '2027-02-05', scale);
      await openRepository(services).save(createDataset(snapshot));
      await openRepository(services).save(createDataset(snapshot));
      const loaded = await openRepository(services).load();
      expect(countRecords(loaded!.earnings)).toBe(15_000 * scale);
    },
  );
});
