import { useEffect, useEffectEvent } from 'react';

import { useServices } from './use-app-store';

/** Consumes Android's Back while `isEnabled`, ahead of every handler that was enabled earlier. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    return backButton.subscribe(() => {
      handleBack();
      return true;
    });
  }, [backButton, isEnabled]);
}
