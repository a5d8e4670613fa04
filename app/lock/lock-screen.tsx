import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { LogoMark } from '@/components/logo-mark';
import { StandalonePage } from '@/components/standalone-page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatter } from '@/hooks/use-app-store';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useAppLock, useLockState } from '@/hooks/use-lock';
import { useTheme } from '@/hooks/use-theme';

import { CurrentPasscodeEntry } from './current-passcode-entry';
import { ForgotPasscodePage } from './forgot-passcode-page';
import { useBiometricUnlock } from './use-biometric-unlock';

/** A field beneath the lock can keep or gain focus, and its keyboard would cover the keypad. */
function useKeyboardDismissal(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, [isEnabled]);
}

export function LockScreen(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const lock = useAppLock();
  const isUnavailable = useLockState((state) => state.status === 'unavailable');
  const isShort = useIsShortWindow();
  const biometricUnlock = useBiometricUnlock();
  const [isErasing, setIsErasing] = useState(false);
  const openErasePage = (): void => setIsErasing(true);
  const closeErasePage = (): void => setIsErasing(false);
  // Always enabled, so that Back never reaches the screens beneath the lock.
  useBackButton(closeErasePage);
  useKeyboardDismissal(!isErasing);

  if (isErasing) return <ForgotPasscodePage onBack={closeErasePage} />;
  return (
    <StandalonePage>
      {isUnavailable ? (
        <ScrollView contentContainerClassName="grow justify-center">
          <EmptyState
            icon="lock-alert-outline"
            iconColor="warning"
            title={t('lock.unavailableTitle')}
            message={t('lock.unavailableMessage')}
          >
            <View className="w-[276px] gap-2">
              <Button label={t('common.retry')} onPress={lock.retryLoad} />
              <Button variant="quiet" label={t('erase.title')} onPress={openErasePage} />
            </View>
          </EmptyState>
        </ScrollView>
      ) : (
        <CurrentPasscodeEntry
          {...biometricUnlock}
          title={t('lock.title')}
          verify={lock.unlockWithPasscode}
          header={
            <View className={isShort ? 'mb-1' : 'mb-3'}>
              <LogoMark size={isShort ? 52 : 68} color={colors.primary} />
            </View>
          }
          footer={<Button variant="quiet" label={t('lock.forgot')} onPress={openErasePage} />}
        />
      )}
    </StandalonePage>
  );
}
