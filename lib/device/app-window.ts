import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

import type { Services } from '@/lib/services/services';
import type { AppWindow } from '@/lib/services/system';

const MAX_BLUR_INTENSITY = 1;

/** Keeps the splash screen up until `hideSplashScreen`, so call it before the first render. */
export function createDeviceAppWindow({
  random,
  errorLog,
}: Pick<Services, 'random' | 'errorLog'>): AppWindow {
  SplashScreen.preventAutoHideAsync().catch(errorLog.record);

  return {
    setBackgroundColor: (color) => void setBackgroundColorAsync(color).catch(errorLog.record),
    hideSplashScreen: () => SplashScreen.hide(),
    // Android takes its snapshot before JavaScript can draw a cover, so FLAG_SECURE stays on. The flag belongs to
    // one Activity and the library skips a key that it has seen, so each call uses a new key.
    protectContent: () =>
      Platform.OS === 'android'
        ? preventScreenCaptureAsync(random.createId())
        : enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  };
}
