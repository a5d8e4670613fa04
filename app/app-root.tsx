import '@/global.css';

import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/theme-provider';
import { AppStoreContext } from '@/hooks/use-app-store';
import type { Services } from '@/lib/services/services';
import { createAppStore } from '@/lib/store/app-store';
import { startBackgroundTasks } from '@/lib/store/background-tasks';

import { MainNavigator } from './navigation/main-navigator';

/** The whole app. The entry point supplies `services` and the safe-area insets. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const isLoading = useStore(store.state, (state) => state.loadStatus === 'loading');
  useEffect(() => startBackgroundTasks(store), [store]);
  return (
    <GestureHandlerRootView>
      <AppStoreContext value={store}>
        <ThemeProvider>{!isLoading && <MainNavigator />}</ThemeProvider>
      </AppStoreContext>
    </GestureHandlerRootView>
  );
}
