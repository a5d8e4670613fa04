import '@/global.css';

import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/theme-provider';
import { AppStoreContext, useServices } from '@/hooks/use-app-store';
import { AppLockContext, useAppLock, useLockState } from '@/hooks/use-lock';
import type { Services } from '@/lib/services/services';
import { createAppLock } from '@/lib/store/app-lock';
import { createAppStore } from '@/lib/store/app-store';
import { startBackgroundTasks } from '@/lib/store/background-tasks';

import { LockGate } from './lock/lock-gate';
import { MainNavigator } from './navigation/main-navigator';
import { OnboardingScreen } from './onboarding/onboarding-screen';
import { RootErrorBoundary } from './root-error-boundary';

/** Onboarding replaces the navigator, so an erase also drops every draft and pending undo. */
function AppContent(): ReactElement | null {
  const { appWindow } = useServices();
  const lock = useAppLock();
  // Two booleans and not the status, so that locking and unlocking do not render the navigator again.
  const isStarting = useLockState((state) => state.status === 'starting');
  const isOnboarding = useLockState((state) => state.status === 'onboarding');
  const [initialScreen, setInitialScreen] = useState<'BackupImport'>();

  useEffect(() => {
    if (!isStarting) appWindow.hideSplashScreen();
  }, [appWindow, isStarting]);

  function finishOnboarding(isRestoring: boolean): void {
    setInitialScreen(isRestoring ? 'BackupImport' : undefined);
    lock.finishOnboarding();
  }

  if (isStarting) return null;
  if (isOnboarding) return <OnboardingScreen onFinish={finishOnboarding} />;
  return (
    <LockGate>
      <MainNavigator initialScreen={initialScreen} />
    </LockGate>
  );
}

function AppProviders({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const [lock] = useState(() => createAppLock(store));
  useEffect(() => void services.appWindow.protectContent().catch(services.errorLog.record), [services]);
  useEffect(() => startBackgroundTasks(store), [store]);
  useEffect(() => lock.start(), [lock]);
  return (
    <AppStoreContext value={store}>
      <AppLockContext value={lock}>
        <ThemeProvider>
          <AppContent />
        </ThemeProvider>
      </AppLockContext>
    </AppStoreContext>
  );
}

/** The whole app. The entry point supplies `services` and the safe-area insets. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <RootErrorBoundary services={services}>
        <AppProviders services={services} />
      </RootErrorBoundary>
    </GestureHandlerRootView>
  );
}
