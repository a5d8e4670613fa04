import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/lib/services/services';

import { AppRoot } from './app-root';

/** Runs the app on a phone with `services`. */
export function registerApp(services: Services): void {
  registerRootComponent(function PhoneRoot(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppRoot services={services} />
      </SafeAreaProvider>
    );
  });
}
