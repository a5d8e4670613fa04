import { equalBytes } from '@noble/ciphers/utils.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { isValidPasscode, MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '@/lib/domain/passcode';
import type { Services } from '@/lib/services/services';
import type { SecureStorage } from '@/lib/services/storage';

/** No count protects six digits offline, so this one is chosen to keep unlocking quick on Hermes. */
const ITERATION_COUNT = 5000;
const SALT_BYTE_COUNT = 16;

const passcodeHashSchema = z.object({
  algorithm: z.literal('pbkdf2-sha256'),
  iterationCount: z.int().positive(),
  salt: z.hex(),
  digest: z.hex(),
  /** Lets the keypad submit on the last digit. */
  digitCount: z.int().min(MIN_PASSCODE_LENGTH).max(MAX_PASSCODE_LENGTH),
});
export type PasscodeHash = z.infer<typeof passcodeHashSchema>;

function deriveDigest(passcode: string, salt: Uint8Array, iterationCount: number): Uint8Array {
  return pbkdf2(sha256, passcode, salt, { c: iterationCount });
}

export async function writePasscode(
  { secureStorage, random }: Pick<Services, 'secureStorage' | 'random'>,
  passcode: string,
): Promise<void> {
  if (!isValidPasscode(passcode)) {
    throw new RangeError(
      `passcode must be ${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} ASCII digits, received ${passcode.length} characters`,
    );
  }
  const salt = random.createBytes(SALT_BYTE_COUNT);
  const hash: PasscodeHash = {
    algorithm: 'pbkdf2-sha256',
    iterationCount: ITERATION_COUNT,
    salt: bytesToHex(salt),
    digest: bytesToHex(deriveDigest(passcode, salt, ITERATION_COUNT)),
    digitCount: passcode.length,
  };
  await secureStorage.write('passcodeHash', JSON.stringify(hash));
}

/** Resolves null when no passcode is stored. Rejects when the value is unreadable or malformed. */
export async function readPasscodeHash(secureStorage: SecureStorage): Promise<PasscodeHash | null> {
  const text = await secureStorage.read('passcodeHash');
  return text === null ? null : passcodeHashSchema.parse(JSON.parse(text));
}

export function matchesPasscodeHash(passcode: string, hash: PasscodeHash): boolean {
  const digest = deriveDigest(passcode, hexToBytes(hash.salt), hash.iterationCount);
  return equalBytes(digest, hexToBytes(hash.digest));
}
