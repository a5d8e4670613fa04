import { z } from 'zod';

import type { Snapshot } from '@/lib/domain/dataset';

/** docs/backup-format.md specifies these values. */
export const FORMAT_NAME = 'mitsuba-backup';
export const FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

/** The upper bounds cap the memory and time that a file can demand before its password is checked. */
const kdfCostSchema = z.object({
  memoryKiB: z.int().min(32).max(65_536),
  iterations: z.int().min(1).max(4),
  parallelism: z.int().min(1).max(4),
});
type KdfCost = z.infer<typeof kdfCostSchema>;

export const DEFAULT_KDF_COST: KdfCost = { memoryKiB: 19_456, iterations: 2, parallelism: 1 };

function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

/** The part of the header that every format version has. */
export const signatureSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

export const headerSchema = signatureSchema.extend({
  kdf: kdfCostSchema.extend({ algorithm: z.literal('argon2id'), salt: createHexSchema(SALT_BYTE_COUNT) }),
  cipher: z.object({ algorithm: z.literal('aes-256-gcm'), nonce: createHexSchema(NONCE_BYTE_COUNT) }),
});
export type BackupHeader = z.infer<typeof headerSchema>;

export interface BackupContents {
  createdAt: string;
  snapshot: Snapshot;
}

/** `unsupported` is an intact file that breaks a rule of the format, such as a compressed entry. */
export type FileProblem = 'notBackup' | 'damaged' | 'unsupported' | 'newerVersion' | 'tooLarge';
export type BackupProblem = FileProblem | 'wrongPassword';

export interface BackupFailure<Problem extends BackupProblem = BackupProblem> {
  ok: false;
  reason: Problem;
}
