import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { KeypadAction } from '@/components/passcode/keypad';
import { BIOMETRIC_ICONS } from '@/constants/biometric-icons';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useAppLock, useLockState } from '@/hooks/use-lock';

interface BiometricUnlock {
  /** Undefined while biometrics are off or unavailable. */
  keypadAction?: KeypadAction;
  /** Explains why biometrics have just been turned off. */
  hint?: string;
}

/** Prompts once for each lock, as soon as the app is active. After that only the keypad's key prompts. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useFormatter();
  const lock = useAppLock();
  const kind = useLockState((state) => state.biometricKind);
  const isReady = useLockState((state) => state.status === 'locked' && state.lifecycleState === 'active');
  const isEnabled = useAppState((state) => state.dataset.device.biometricEnabled) && kind !== null;
  const [isInvalidated, setIsInvalidated] = useState(false);
  const hasPromptedRef = useRef(false);

  async function showPrompt(): Promise<void> {
    hasPromptedRef.current = true;
    if ((await lock.unlockWithBiometrics(t('biometrics.prompt'))) === 'invalidated') setIsInvalidated(true);
  }

  const promptOnce = useEffectEvent(() => {
    if (!hasPromptedRef.current) void showPrompt();
  });
  useEffect(() => {
    if (isEnabled && isReady) promptOnce();
  }, [isEnabled, isReady]);

  if (kind === null) return {};
  const name = t(`biometrics.names.${kind}`);
  if (isInvalidated) return { hint: t('biometrics.invalidated', { name }) };
  if (!isEnabled) return {};
  return {
    keypadAction: {
      icon: BIOMETRIC_ICONS[kind],
      label: t('biometrics.unlockWith', { name }),
      onPress: showPrompt,
    },
  };
}
