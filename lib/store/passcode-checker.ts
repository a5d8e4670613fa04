import type { StoreApi } from 'zustand/vanilla';

import {
  addFailedAttempt,
  clampLockout,
  getRemainingLockoutSeconds,
  NO_ATTEMPTS,
} from '@/lib/domain/lockout';
import type { Services } from '@/lib/services/services';
import { readPasscodeAttempts, writePasscodeAttempts } from '@/lib/storage/passcode-attempts';
import { matchesPasscodeHash, readPasscodeHash, writePasscode } from '@/lib/storage/passcode-hash';

import type { LockState } from './lock-state';

export type PasscodeResult = 'correct' | 'wrong' | 'lockedOut' | 'storageFailed';

/** Keeps the passcode fields of the lock state equal to secure storage. Calls must not overlap. */
interface PasscodeChecker {
  load(): Promise<'present' | 'absent' | 'unreadable'>;
  verify(passcode: string): Promise<PasscodeResult>;
  /** Resolves false, and keeps the previous passcode, when the write fails. */
  save(passcode: string): Promise<boolean>;
  resetAttempts(): Promise<void>;
}

export function createPasscodeChecker(services: Services, state: StoreApi<LockState>): PasscodeChecker {
  const { clock, errorLog, secureStorage } = services;

  function recoverWith<const Result>(result: Result): (error: unknown) => Result {
    return (error) => {
      errorLog.record(error);
      return result;
    };
  }

  async function load(): Promise<'present' | 'absent'> {
    const [hash, attempts] = await Promise.all([
      readPasscodeHash(secureStorage),
      readPasscodeAttempts(secureStorage),
    ]);
    if (!hash) return 'absent';
    state.setState({ digitCount: hash.digitCount, attempts: clampLockout(attempts, clock.getNow()) });
    return 'present';
  }

  /** A failed write leaves a count that is too high, which must not refuse a user who has just authenticated. */
  async function resetAttempts(): Promise<void> {
    state.setState({ attempts: NO_ATTEMPTS });
    await writePasscodeAttempts(secureStorage, NO_ATTEMPTS).catch(errorLog.record);
  }

  async function verify(passcode: string): Promise<PasscodeResult> {
    const previousAttempts = state.getState().attempts;
    if (getRemainingLockoutSeconds(previousAttempts, clock.getNow()) > 0) return 'lockedOut';
    const hash = await readPasscodeHash(secureStorage);
    if (!hash) throw new Error('Secure storage has no value for passcodeHash');

    // The attempt is stored as a failure first, so that killing the app cannot make it free.
    const attempts = addFailedAttempt(previousAttempts, clock.getNow());
    await writePasscodeAttempts(secureStorage, attempts);
    if (matchesPasscodeHash(passcode, hash)) {
      await resetAttempts();
      return 'correct';
    }
    state.setState({ attempts });
    return 'wrong';
  }

  async function save(passcode: string): Promise<boolean> {
    await resetAttempts();
    await writePasscode(services, passcode);
    state.setState({ digitCount: passcode.length });
    return true;
  }

  return {
    load: () => load().catch(recoverWith('unreadable')),
    verify: (passcode) => verify(passcode).catch(recoverWith('storageFailed')),
    save: (passcode) => save(passcode).catch(recoverWith(false)),
    resetAttempts,
  };
}
