import { Component, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { StandalonePage } from '@/components/standalone-page';
import { ThemeProvider } from '@/components/theme-provider';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { AppStoreContext } from '@/hooks/use-app-store';
import type { Services } from '@/lib/services/services';
import { createAppStore } from '@/lib/store/app-store';
import { getFormatter } from '@/lib/store/formatter';

function ErrorScreen({ services }: { services: Services }): ReactElement {
  // This store is never loaded: it holds no private value, cannot write, and cannot repeat a failure of stored data.
  const [store] = useState(() => createAppStore(services));
  const { t } = getFormatter(store.state.getState());
  return (
    <AppStoreContext value={store}>
      <ThemeProvider>
        <StandalonePage>
          <ScrollView contentContainerClassName="grow justify-center">
            <EmptyState icon="leaf" title={t('crash.title')} message={t('crash.message')}>
              <Button
                label={t('crash.restart')}
                className="w-[276px]"
                onPress={() => services.lifecycle.restart().catch(services.errorLog.record)}
              />
            </EmptyState>
          </ScrollView>
        </StandalonePage>
      </ThemeProvider>
    </AppStoreContext>
  );
}

interface RootErrorBoundaryProps {
  services: Services;
  children: ReactNode;
}

/** Replaces the whole app after a render error. The error is never shown, since it may quote a record. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown): void {
    const { appWindow, errorLog } = this.props.services;
    errorLog.record(error);
    appWindow.hideSplashScreen();
  }

  render(): ReactNode {
    return this.state.hasFailed ? <ErrorScreen services={this.props.services} /> : this.props.children;
  }
}
