import { createFakeServices } from '@/dev/fakes/fake-services';
import { createSnapshot } from '@/lib/domain/dataset';
import { readBackupFile, readFixture } from '@/tests/support/backups';
import { launchStore } from '@/tests/support/test-store';

import snapshotV1 from './fixtures/snapshot-v1.json';
import storageV1 from './fixtures/storage-v1.json';

/** The fixtures stand for files and phones that exist outside the repository. Never regenerate one. */

it('opens a version 1 backup', async () => {
  expect(await readBackupFile(readFixture('backup-v1.zip'), 'secret123')).toEqual({
    ok: true,
    contents: { createdAt: '2027-02-05T14:00:00.000Z', snapshot: snapshotV1 },
  });
});

it('loads version 1 device storage', async () => {
  const services = createFakeServices(new Date('2027-02-06T00:00:00Z'));
  await services.keyValueStorage.writeEntries(Object.entries(storageV1));

  const { dataset, loadStatus } = (await launchStore(services)).state.getState();

  expect(loadStatus).toBe('ready');
  expect(createSnapshot(dataset)).toEqual(snapshotV1);
  expect(dataset.device).toMatchObject({ biometricEnabled: true, entitlement: { productType: 'lifetime' } });
});
