import type { PasscodeAttempts } from '@/lib/domain/lockout';
import type { BiometricKind } from '@/lib/services/biometrics';
import type { LifecycleState } from '@/lib/services/system';

export interface LockState {
  /** `unavailable` is locked with no readable passcode: only a retry or an erase leaves it. */
  status: 'starting' | 'onboarding' | 'locked' | 'unavailable' | 'unlocked';
  lifecycleState: LifecycleState;
  /** The length of the stored passcode. */
  digitCount: number;
  attempts: PasscodeAttempts;
  biometricKind: BiometricKind | null;
}

/** Private content shows only while this is true. Otherwise the lock screen or a blank cover is above it. */
export function selectIsContentVisible({ status, lifecycleState }: LockState): boolean {
  return status === 'unlocked' && lifecycleState === 'active';
}
