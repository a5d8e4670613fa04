import type { BackupContents } from '@/lib/backup/format';
import { isBackupPromptDue } from '@/lib/domain/backup-prompt';
import { putRecord } from '@/lib/domain/change';
import { countRecords, listRecords } from '@/lib/domain/collection';
import { createSnapshot } from '@/lib/domain/dataset';
import { DAY_MS } from '@/lib/domain/dates';
import { isShardKey } from '@/lib/storage/manifest';
import { BACKUP_CREATED_AT, BACKUP_PASSWORD, ignoreProgress } from '@/tests/support/backups';
import {
  buildClient,
  buildClients,
  buildDataset,
  type DatasetOverrides,
  LIFETIME_ENTITLEMENT,
} from '@/tests/support/builders';
import { createSeededServices, createTestStore, launchStore } from '@/tests/support/test-store';

import type { AppStore } from './app-store';
import {
  confirmBackupSaved,
  createBackup,
  type ExportedBackup,
  pickBackup,
  restoreBackup,
} from './backup-actions';
import { dismissBackupPrompt } from './backup-prompt-actions';
import { setDiscreet } from './settings-actions';

function buildContents(overrides?: DatasetOverrides): BackupContents {
  return { createdAt: BACKUP_CREATED_AT, snapshot: createSnapshot(buildDataset(overrides)) };
}

function buildExportedBackup(store: AppStore): ExportedBackup {
  const file = { name: 'backup.zip', mimeType: 'application/zip', bytes: new Uint8Array() };
  return { file, createdAt: '2027-02-05T14:00:00.000Z', dataset: store.state.getState().dataset };
}

async function launchAfterFailedRead(): Promise<AppStore> {
  const services = await createSeededServices({ clients: buildClients(3) });
  services.keyValueStorage.faults.failsReads = true;
  const store = await launchStore(services);
  services.keyValueStorage.clearFaults();
  return store;
}

describe('createBackup', () => {
  it('refuses after a failed read', async () => {
    expect(await createBackup(await launchAfterFailedRead(), BACKUP_PASSWORD, ignoreProgress)).toEqual({
      ok: false,
      reason: 'unreadData',
    });
  });
});

describe('pickBackup', () => {
  it('logs a picker error and reports it as a failure', async () => {
    const { store, services } = await createTestStore();
    services.files.pick = () => Promise.reject(new Error('Provider offline'));

    expect(await pickBackup(store)).toEqual({ ok: false, reason: 'failed' });
    expect(services.errorLog.errors).toEqual([new Error('Provider offline')]);
  });
});

describe('restoreBackup', () => {
  it('replaces all records and settings beyond the free limits, and survives a relaunch', async () => {
    const { store, services } = await createTestStore({ clients: [buildClient({ id: 'old' })] });
    const contents = buildContents({ clients: buildClients(25), settings: { currency: 'JPY' } });

    await restoreBackup(store, contents);

    expect(createSnapshot((await launchStore(services)).state.getState().dataset)).toEqual(contents.snapshot);
  });

  it("keeps the biometric setting and the entitlement, and takes the backup's date", async () => {
    const device = { biometricEnabled: true, entitlement: LIFETIME_ENTITLEMENT };
    const { store } = await createTestStore({
      device: { ...device, firstChangeAfterBackupAt: '2026-12-01T00:00:00.000Z' },
    });

    await restoreBackup(store, buildContents());

    expect(store.state.getState().dataset.device).toEqual({ ...device, lastBackupAt: BACKUP_CREATED_AT });
  });

  it.each([
    [true, false],
    [false, true],
  ])('leaves discreet mode on when the phone has %s and the backup %s', async (isDiscreet, discreet) => {
    const { store } = await createTestStore();
    await setDiscreet(store, isDiscreet);

    await restoreBackup(store, buildContents({ settings: { discreet } }));

    expect(store.state.getState()).toMatchObject({
      isDiscreet: true,
      dataset: { settings: { discreet: true } },
    });
  });

  it('dismisses delivered notifications', async () => {
    const { store, services } = await createTestStore();
    services.notifier.delivered = [{ id: 'a', fireAt: new Date(0), title: 'Birthday', body: 'Kenta Mori' }];

    await restoreBackup(store, buildContents());

    expect(services.notifier.delivered).toEqual([]);
  });

  it('works after a failed read', async () => {
    const store = await launchAfterFailedRead();

    await restoreBackup(store, buildContents({ clients: [buildClient()] }));

    expect(store.state.getState().loadStatus).toBe('ready');
    expect(listRecords(store.state.getState().dataset.clients)).toEqual([buildClient()]);
  });

  it('keeps discreet mode, biometrics and the entitlement when a shard was unreadable', async () => {
    const device = { biometricEnabled: true, entitlement: LIFETIME_ENTITLEMENT };
    const services = await createSeededServices({
      clients: buildClients(1),
      settings: { discreet: true },
      device,
    });
    await services.keyValueStorage.removeKeys((await services.keyValueStorage.listKeys()).filter(isShardKey));

    await restoreBackup(await launchStore(services), buildContents({ clients: buildClients(2) }));

    expect((await launchStore(services)).state.getState()).toMatchObject({
      isDiscreet: true,
      dataset: { device },
    });
  });

  it('keeps the previous records when the process dies midway', async () => {
    const { store, services } = await createTestStore({ clients: buildClients(3) });
    services.keyValueStorage.faults.remainingStepCount = 5;

    const result = await restoreBackup(store, buildContents({ clients: buildClients(25) }));
    services.keyValueStorage.clearFaults();

    expect(result).toEqual({ ok: false, reason: 'writeFailed' });
    expect(countRecords((await launchStore(services)).state.getState().dataset.clients)).toBe(3);
  });
});

describe('the backup prompt', () => {
  const device = { firstChangeAfterBackupAt: '2027-01-06T14:00:00.000Z' };

  function isDueAfter(store: AppStore, dayCount: number): boolean {
    const { dataset, now } = store.state.getState();
    return isBackupPromptDue(dataset.device, new Date(now.getTime() + dayCount * DAY_MS));
  }

  it('is due 30 days after the first change', async () => {
    const { store } = await createTestStore({ device });

    expect([isDueAfter(store, -1), isDueAfter(store, 0)]).toEqual([false, true]);
  });

  it('returns 30 days after it is dismissed', async () => {
    const { store } = await createTestStore({ device });

    await dismissBackupPrompt(store);

    expect([isDueAfter(store, 29), isDueAfter(store, 30)]).toEqual([false, true]);
  });

  it('stays away after a confirmed backup while nothing changes', async () => {
    const { store } = await createTestStore({ device });

    await confirmBackupSaved(store, buildExportedBackup(store));

    expect(store.state.getState().dataset.device.lastBackupAt).toBe('2027-02-05T14:00:00.000Z');
    expect(isDueAfter(store, 365)).toBe(false);
  });

  it('counts from the export when records changed before the confirmation', async () => {
    const { store } = await createTestStore({ device });
    const exported = buildExportedBackup(store);
    await store.commit(() => [putRecord('clients', buildClient())]);

    await confirmBackupSaved(store, exported);

    expect([isDueAfter(store, 29), isDueAfter(store, 30)]).toEqual([false, true]);
  });
});
