import { type ReactElement, useState } from 'react';

import { PasscodeEntry, type PasscodeEntryProps } from '@/components/passcode/passcode-entry';
import { useFormatter } from '@/hooks/use-app-store';
import { useLockState } from '@/hooks/use-lock';
import { countRemainingAttempts } from '@/lib/domain/lockout';
import type { PasscodeResult } from '@/lib/store/passcode-checker';

import { useLockoutSeconds } from './use-lockout-seconds';

interface CurrentPasscodeEntryProps extends Pick<
  PasscodeEntryProps,
  'title' | 'hint' | 'keypadAction' | 'header' | 'footer'
> {
  verify: (passcode: string) => Promise<PasscodeResult>;
}

/** Asks for the stored passcode, and explains a wrong one and the lockout. */
export function CurrentPasscodeEntry({
  verify,
  hint,
  ...entryProps
}: CurrentPasscodeEntryProps): ReactElement {
  const { t, formatDuration } = useFormatter();
  const digitCount = useLockState((state) => state.digitCount);
  const remainingAttemptCount = useLockState((state) => countRemainingAttempts(state.attempts));
  const lockoutSeconds = useLockoutSeconds();
  const [lastResult, setLastResult] = useState<PasscodeResult>();

  async function submitPasscode(passcode: string): Promise<boolean> {
    const result = await verify(passcode);
    setLastResult(result);
    return result === 'correct';
  }

  function getMessages(): Pick<PasscodeEntryProps, 'error' | 'hint'> {
    if (lockoutSeconds > 0) {
      const duration =
        lockoutSeconds > 60
          ? formatDuration(Math.ceil(lockoutSeconds / 60))
          : t('lock.seconds', { seconds: lockoutSeconds });
      return { error: t('lock.lockedOut'), hint: t('lock.retryAfter', { duration }) };
    }
    if (lastResult === 'storageFailed') return { error: t('lock.checkFailed') };
    if (lastResult !== 'wrong') return { hint };
    return {
      error: t('lock.wrongPasscode'),
      hint: t('lock.remainingAttempts', { count: remainingAttemptCount }),
    };
  }

  return (
    <PasscodeEntry
      {...entryProps}
      {...getMessages()}
      digitCount={digitCount}
      isDisabled={lockoutSeconds > 0}
      onSubmit={submitPasscode}
    />
  );
}
