import { type ReactElement, useReducer } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppRoot } from '@/app/app-root';

import { DeveloperPanel } from '../panel/developer-panel';
import type { BrowserServices } from './browser-services';

const PANEL_MIN_WINDOW_WIDTH = 900;
const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#18211F',
  },
  phone: {
    width: PHONE_FRAME.width,
    height: PHONE_FRAME.height,
    maxHeight: '100%',
    borderRadius: 44,
    overflow: 'hidden',
  },
  fullWindow: { flex: 1, height: '100%' },
});

/** Shows the app alone in a narrow window, and at phone size beside the developer panel in a wide one. */
export function Preview({
  services,
  hasInsets,
}: {
  services: BrowserServices;
  hasInsets: boolean;
}): ReactElement {
  const [launchCount, relaunchApp] = useReducer((count: number) => count + 1, 0);
  const hasPanel = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View role="main" style={hasPanel ? styles.phone : styles.fullWindow}>
        <SafeAreaFrameContext value={PHONE_FRAME}>
          <SafeAreaInsetsContext value={hasPanel || hasInsets ? PHONE_INSETS : NO_INSETS}>
            <AppRoot key={launchCount} services={services} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {hasPanel && <DeveloperPanel services={services} onRelaunch={relaunchApp} />}
    </View>
  );
}
