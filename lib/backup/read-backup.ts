import { utf8toString } from '@exodus/bytes/utf8.js';
import { gcm } from '@noble/ciphers/aes.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { instantSchema } from '@/lib/domain/field-schemas';
import { migrateSnapshot, SCHEMA_VERSION } from '@/lib/storage/migrations';

import { type Container, readContainer } from './container';
import { deriveKey } from './derive-key';
import {
  type BackupContents,
  type BackupFailure,
  type BackupHeader,
  type FileProblem,
  FORMAT_VERSION,
  headerSchema,
  MAX_BACKUP_BYTE_COUNT,
  signatureSchema,
  TAG_BYTE_COUNT,
} from './format';
import { type ProgressListener, reportProgress } from './progress';
import { validateSnapshot } from './validate-snapshot';

const MAX_HEADER_BYTE_COUNT = 4096;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const payloadSchema = versionSchema.extend({ createdAt: instantSchema, snapshot: z.looseObject({}) });

/** A file that has passed every check that needs no password. */
export interface EncryptedBackup extends Container {
  header: BackupHeader;
}

type OpenResult = { ok: true; backup: EncryptedBackup } | BackupFailure<FileProblem>;
export type DecryptResult = { ok: true; contents: BackupContents } | BackupFailure;

/** Returns undefined when `bytes` is not UTF-8 JSON. */
function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch {
    return undefined;
  }
}

export async function openBackup(bytes: Uint8Array): Promise<OpenResult> {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { ok: false, reason: 'tooLarge' };
  const container = await readContainer(bytes);
  if (!container.ok) return container;

  const { headerBytes, dataBytes } = container;
  if (headerBytes.length > MAX_HEADER_BYTE_COUNT) return { ok: false, reason: 'unsupported' };
  const json = decodeJson(headerBytes);
  const signature = signatureSchema.safeParse(json);
  if (!signature.success) return { ok: false, reason: 'notBackup' };
  if (signature.data.formatVersion > FORMAT_VERSION) return { ok: false, reason: 'newerVersion' };

  const header = headerSchema.safeParse(json);
  if (!header.success) return { ok: false, reason: 'unsupported' };
  if (dataBytes.length < TAG_BYTE_COUNT) return { ok: false, reason: 'damaged' };
  return { ok: true, backup: { header: header.data, headerBytes, dataBytes } };
}

/** Returns undefined when authentication fails. */
function decryptData(
  { header, headerBytes, dataBytes }: EncryptedBackup,
  key: Uint8Array,
): Uint8Array | undefined {
  const cipher = gcm(key, hexToBytes(header.cipher.nonce), headerBytes);
  try {
    return cipher.decrypt(dataBytes);
  } catch {
    return undefined;
  }
}

/** Resolves contents that are upgraded to the current schema and valid as a whole. */
export async function decryptBackup(
  backup: EncryptedBackup,
  password: string,
  onProgress: ProgressListener,
): Promise<DecryptResult> {
  const key = await deriveKey(password, backup.header.kdf, onProgress);
  await reportProgress(onProgress, { step: 'cipher', fraction: 0 });
  const payloadBytes = decryptData(backup, key);
  if (!payloadBytes) return { ok: false, reason: 'wrongPassword' };

  await reportProgress(onProgress, { step: 'records', fraction: 0 });
  const json = decodeJson(payloadBytes);
  const version = versionSchema.safeParse(json);
  if (version.success && version.data.schemaVersion > SCHEMA_VERSION)
    return { ok: false, reason: 'newerVersion' };
  const payload = payloadSchema.safeParse(json);
  if (!payload.success) return { ok: false, reason: 'damaged' };

  const { schemaVersion, createdAt, snapshot } = payload.data;
  const validation = await validateSnapshot(migrateSnapshot(snapshot, schemaVersion), onProgress);
  if (!validation.ok) return { ok: false, reason: 'damaged' };
  return { ok: true, contents: { createdAt, snapshot: validation.snapshot } };
}
