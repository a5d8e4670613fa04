import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BackupHeader } from '@/lib/backup/format';
import { decryptBackup, type DecryptResult, openBackup } from '@/lib/backup/read-backup';
import { createHeader, encodeJson, encryptPayload } from '@/lib/backup/write-backup';
import { createSnapshot } from '@/lib/domain/dataset';
import { SCHEMA_VERSION } from '@/lib/storage/migrations';

import { buildDataset, type DatasetOverrides } from './builders';

export const BACKUP_PASSWORD = 'secret123';
export const BACKUP_CREATED_AT = '2027-01-20T15:00:00.000Z';

export function ignoreProgress(): void {}

export function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures', name)));
}

/** Has the lowest key derivation cost that the format allows, so that a test can open hundreds of files. */
export function buildHeader(): BackupHeader {
  const header = createHeader({ createBytes: (byteCount) => new Uint8Array(byteCount).fill(7) });
  return { ...header, kdf: { ...header.kdf, memoryKiB: 32, iterations: 1 } };
}

/** Encrypts without validating, so it also builds files that the app would never write. */
export function buildBackupFile(
  overrides?: DatasetOverrides,
  payloadOverrides: Record<string, unknown> = {},
  password = BACKUP_PASSWORD,
): Promise<Uint8Array> {
  const snapshot = createSnapshot(buildDataset(overrides));
  const payload = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: BACKUP_CREATED_AT,
    snapshot,
    ...payloadOverrides,
  };
  return encryptPayload(encodeJson(payload), { password, header: buildHeader(), onProgress: ignoreProgress });
}

export async function readBackupFile(bytes: Uint8Array, password = BACKUP_PASSWORD): Promise<DecryptResult> {
  const opened = await openBackup(bytes);
  return opened.ok ? decryptBackup(opened.backup, password, ignoreProgress) : opened;
}
