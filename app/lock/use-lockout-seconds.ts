import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/use-app-store';
import { useLockState } from '@/hooks/use-lock';
import { getRemainingLockoutSeconds } from '@/lib/domain/lockout';

/** Shorter than a second, so that the countdown skips no number. */
const POLL_INTERVAL_MS = 250;

/** Counts down the current lockout, and is 0 without one. */
export function useLockoutSeconds(): number {
  const { clock } = useServices();
  const attempts = useLockState((state) => state.attempts);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = attempts.lockoutEndMs > 0 ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [attempts],
  );
  return useSyncExternalStore(subscribe, () => getRemainingLockoutSeconds(attempts, clock.getNow()));
}
