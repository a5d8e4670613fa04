import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { useServices } from './use-app-store';

/** True beneath the lock screen. A handler there lets Back pass, even if it was enabled after the lock's own. */
export const IsBackSuspendedContext = createContext(false);

/** Consumes Android's Back while `isEnabled`, ahead of every handler that was enabled earlier. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const isSuspended = useContext(IsBackSuspendedContext);
  const handleBack = useEffectEvent((): boolean => {
    if (!isSuspended) onBack();
    return !isSuspended;
  });
  useEffect(() => {
    if (!isEnabled) return;
    return backButton.subscribe(() => handleBack());
  }, [backButton, isEnabled]);
}
