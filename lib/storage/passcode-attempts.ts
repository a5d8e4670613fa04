import { z } from 'zod';

import { NO_ATTEMPTS, type PasscodeAttempts } from '@/lib/domain/lockout';
import type { SecureStorage } from '@/lib/services/storage';

const attemptsSchema = z.object({ failedCount: z.int().nonnegative(), lockoutEndMs: z.number() });

/** Rejects when the value is unreadable or malformed, so that a failure never resets the count. */
export async function readPasscodeAttempts(secureStorage: SecureStorage): Promise<PasscodeAttempts> {
  const text = await secureStorage.read('passcodeAttempts');
  return text === null ? NO_ATTEMPTS : attemptsSchema.parse(JSON.parse(text));
}

export function writePasscodeAttempts(
  secureStorage: SecureStorage,
  attempts: PasscodeAttempts,
): Promise<void> {
  return secureStorage.write('passcodeAttempts', JSON.stringify(attempts));
}
