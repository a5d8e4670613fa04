import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Random } from '@/lib/services/system';
import { SCHEMA_VERSION } from '@/lib/storage/migrations';

import { writeContainer } from './container';
import { deriveKey } from './derive-key';
import {
  type BackupContents,
  type BackupFailure,
  type BackupHeader,
  DEFAULT_KDF_COST,
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  SALT_BYTE_COUNT,
} from './format';
import { type ProgressListener, reportProgress } from './progress';
import { validateSnapshot } from './validate-snapshot';

/** An upper bound on the bytes that the header, the authentication tag and the zip records add. */
const MAX_OVERHEAD_BYTE_COUNT = 1024;

interface EncryptionOptions {
  password: string;
  /** Use a header once: its nonce must not repeat under the same key. */
  header: BackupHeader;
  onProgress: ProgressListener;
}

export function createHeader(random: Pick<Random, 'createBytes'>): BackupHeader {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    kdf: {
      algorithm: 'argon2id',
      ...DEFAULT_KDF_COST,
      salt: bytesToHex(random.createBytes(SALT_BYTE_COUNT)),
    },
    cipher: { algorithm: 'aes-256-gcm', nonce: bytesToHex(random.createBytes(NONCE_BYTE_COUNT)) },
  };
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns the bytes of a backup file that holds `payload`. */
export async function encryptPayload(
  payload: Uint8Array,
  { password, header, onProgress }: EncryptionOptions,
): Promise<Uint8Array> {
  const key = await deriveKey(password, header.kdf, onProgress);
  await reportProgress(onProgress, { step: 'cipher', fraction: 0 });
  const headerBytes = encodeJson(header);
  const dataBytes = gcm(key, hexToBytes(header.cipher.nonce), headerBytes).encrypt(payload);
  return writeContainer({ headerBytes, dataBytes });
}

/** Applies the checks of import first, so that it never produces a file which import would refuse. */
export async function writeBackup(
  { createdAt, snapshot }: BackupContents,
  options: EncryptionOptions,
): Promise<{ ok: true; bytes: Uint8Array } | BackupFailure<'tooLarge'>> {
  await reportProgress(options.onProgress, { step: 'records', fraction: 0 });
  const payload = encodeJson({ schemaVersion: SCHEMA_VERSION, createdAt, snapshot });
  if (payload.length + MAX_OVERHEAD_BYTE_COUNT > MAX_BACKUP_BYTE_COUNT)
    return { ok: false, reason: 'tooLarge' };

  const validation = await validateSnapshot(snapshot, options.onProgress);
  if (!validation.ok) throw new Error(`snapshot could not be restored: ${validation.description}`);
  return { ok: true, bytes: await encryptPayload(payload, options) };
}
