import { argon2idAsync } from '@noble/hashes/argon2.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { normalizePassword } from '@/lib/domain/backup-password';

import type { BackupHeader } from './format';
import { type ProgressListener, TIME_SLICE_MS } from './progress';

const KEY_BYTE_COUNT = 32;

export function deriveKey(
  password: string,
  kdf: BackupHeader['kdf'],
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  let reportedPercentage = -1;
  // The library calls back more than 10,000 times.
  function reportWholePercentage(fraction: number): void {
    const percentage = Math.floor(fraction * 100);
    if (percentage > reportedPercentage) onProgress({ step: 'key', fraction });
    reportedPercentage = percentage;
  }

  return argon2idAsync(normalizePassword(password), hexToBytes(kdf.salt), {
    m: kdf.memoryKiB,
    t: kdf.iterations,
    p: kdf.parallelism,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: TIME_SLICE_MS,
    onProgress: reportWholePercentage,
  });
}
