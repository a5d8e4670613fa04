import { Linking } from 'react-native';

import type { Services } from '@/lib/services/services';
import type { ErrorLog, Links } from '@/lib/services/system';

import { createDeviceAppWindow } from './app-window';
import { deviceBackButton } from './back-button';
import { createDeviceBiometrics } from './biometrics';
import { deviceClock } from './clock';
import { deviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { deviceLifecycle } from './lifecycle';
import { deviceLocalization } from './localization';
import { createDeviceNotifier } from './notifier';
import { deviceRandom } from './random';
import { deviceScreenReader } from './screen-reader';
import { deviceKeyValueStorage, deviceSecureStorage } from './storage';

/** Writes to the phone's own system log. */
const errorLog: ErrorLog = { record: (error) => console.warn(error) };

const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

/** Call once, before the first render. Each entry point adds its own `billing`. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  const dependencies = { random: deviceRandom, errorLog };
  return {
    ...dependencies,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: deviceSecureStorage,
    biometrics: createDeviceBiometrics(dependencies),
    notifier: createDeviceNotifier(),
    files: deviceFiles,
    clock: deviceClock,
    lifecycle: deviceLifecycle,
    localization: deviceLocalization,
    haptics: createDeviceHaptics(errorLog),
    backButton: deviceBackButton,
    screenReader: deviceScreenReader,
    links,
    appWindow: createDeviceAppWindow(dependencies),
  };
}
