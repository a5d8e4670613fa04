import {
  type BackupContents,
  type BackupProblem,
  type FileProblem,
  MAX_BACKUP_BYTE_COUNT,
} from '@/lib/backup/format';
import type { ProgressListener } from '@/lib/backup/progress';
import { decryptBackup, type EncryptedBackup, openBackup } from '@/lib/backup/read-backup';
import { createHeader, writeBackup } from '@/lib/backup/write-backup';
import { patchDeviceState } from '@/lib/domain/change';
import { COLLECTION_NAMES, createDataset, createSnapshot, type Dataset } from '@/lib/domain/dataset';
import { toLocalDate } from '@/lib/domain/dates';
import type { DeviceState } from '@/lib/domain/settings';
import type { SharedFile } from '@/lib/services/files';

import { selectHasUnreadData } from './app-state';
import type { AppStore, CommitResult, WriteResult } from './app-store';
import { pickFile, runTransfer, type TransferFailure } from './file-actions';

export interface ExportedBackup {
  file: SharedFile;
  createdAt: string;
  /** The dataset that the file holds. */
  dataset: Dataset;
}

export interface PickedBackup {
  fileName: string;
  backup: EncryptedBackup;
}

/** Refuses after a failed read: the file would be empty, and could replace a good one of the same name. */
export function createBackup(
  store: AppStore,
  password: string,
  onProgress: ProgressListener,
): Promise<({ ok: true } & ExportedBackup) | TransferFailure<'unreadData' | 'tooLarge'>> {
  return runTransfer(store, async () => {
    if (selectHasUnreadData(store.state.getState())) return { ok: false, reason: 'unreadData' } as const;

    const { dataset } = store.state.getState();
    const now = store.services.clock.getNow();
    const createdAt = now.toISOString();
    const header = createHeader(store.services.random);
    const snapshot = createSnapshot(dataset);
    const result = await writeBackup({ createdAt, snapshot }, { password, header, onProgress });
    if (!result.ok) return result;

    const file = {
      name: `mitsuba-${toLocalDate(now)}.zip`,
      mimeType: 'application/zip',
      bytes: result.bytes,
    };
    return { ok: true, file, createdAt, dataset };
  });
}

function describeBackupState(createdAt: string, hasLaterChanges: boolean): Partial<DeviceState> {
  return {
    lastBackupAt: createdAt,
    firstChangeAfterBackupAt: hasLaterChanges ? createdAt : undefined,
    backupPromptDismissedAt: undefined,
  };
}

/** Records the user's answer that the file was saved, which the share sheet cannot report. */
export function confirmBackupSaved(store: AppStore, exported: ExportedBackup): Promise<CommitResult> {
  return store.commit((dataset) => {
    const hasLaterChanges = COLLECTION_NAMES.some((name) => dataset[name] !== exported.dataset[name]);
    return [patchDeviceState(describeBackupState(exported.createdAt, hasLaterChanges))];
  });
}

export function pickBackup(
  store: AppStore,
): Promise<({ ok: true } & PickedBackup) | TransferFailure<FileProblem | 'cancelled'>> {
  return runTransfer(store, async () => {
    const picked = await pickFile(store, MAX_BACKUP_BYTE_COUNT);
    if (!picked.ok) return picked;
    const opened = await openBackup(picked.file.bytes);
    return opened.ok ? { ...opened, fileName: picked.file.name } : opened;
  });
}

export function unlockBackup(
  store: AppStore,
  backup: EncryptedBackup,
  password: string,
  onProgress: ProgressListener,
): Promise<{ ok: true; contents: BackupContents } | TransferFailure<BackupProblem>> {
  return runTransfer(store, () => decryptBackup(backup, password, onProgress));
}

/** Replaces every record and setting in one commit. Keeps the biometric setting and the entitlement. */
export async function restoreBackup(
  store: AppStore,
  { createdAt, snapshot }: BackupContents,
): Promise<WriteResult> {
  const { errorLog, notifier } = store.services;
  const result = await store.replaceDataset(({ device }) => {
    const discreet = snapshot.settings.discreet || store.state.getState().isDiscreet;
    return createDataset(
      { ...snapshot, settings: { ...snapshot.settings, discreet } },
      { ...device, ...describeBackupState(createdAt, false) },
    );
  });
  if (!result.ok) return result;

  if (snapshot.settings.discreet) store.state.setState({ isDiscreet: true });
  await notifier.dismissAll().catch(errorLog.record);
  return result;
}
