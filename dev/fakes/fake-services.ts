import type { Services } from '@/lib/services/services';
import type { ErrorLog, Links, ScreenReader } from '@/lib/services/system';

import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeBiometrics, type FakeBiometrics } from './fake-biometrics';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';
import {
  createFakeBackButton,
  createFakeClock,
  createFakeLifecycle,
  createFakeLocalization,
  type FakeBackButton,
  type FakeClock,
  type FakeLifecycle,
  type FakeLocalization,
} from './fake-system';

export interface FakeServices extends Services {
  keyValueStorage: FakeKeyValueStorage;
  secureStorage: FakeSecureStorage;
  biometrics: FakeBiometrics;
  notifier: FakeNotifier;
  billing: FakeBilling;
  files: FakeFiles;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  localization: FakeLocalization;
  backButton: FakeBackButton;
  screenReader: ScreenReader & { announcements: string[]; focusedViews: object[] };
  links: Links & { openedUrls: string[] };
  errorLog: ErrorLog & { errors: unknown[] };
}

/** Returns a phone with nothing installed, held in memory. Ids are sequential, so that runs repeat exactly. */
export function createFakeServices(now: Date): FakeServices {
  const clock = createFakeClock(now);
  const secureStorage = createFakeSecureStorage();
  const openedUrls: string[] = [];
  const announcements: string[] = [];
  const focusedViews: object[] = [];
  const errors: unknown[] = [];
  const errorLog = { errors, record: (error: unknown) => void errors.push(error) };
  let idCount = 0;

  return {
    clock,
    secureStorage,
    errorLog,
    keyValueStorage: createFakeKeyValueStorage(),
    biometrics: createFakeBiometrics(),
    notifier: createFakeNotifier(),
    billing: createFakeBilling({ clock, secureStorage, errorLog }),
    files: createFakeFiles(),
    lifecycle: createFakeLifecycle(),
    localization: createFakeLocalization(),
    random: {
      createId: () => `id-${String(++idCount).padStart(8, '0')}`,
      createBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    backButton: createFakeBackButton(),
    screenReader: {
      announcements,
      focusedViews,
      announce: (message) => void announcements.push(message),
      focus: (view) => void focusedViews.push(view),
    },
    haptics: { play: () => undefined },
    links: {
      openedUrls,
      openUrl: async (url) => void openedUrls.push(url),
      openAppSettings: async () => void openedUrls.push('app-settings:'),
    },
    appWindow: {
      setBackgroundColor: () => undefined,
      hideSplashScreen: () => undefined,
      protectContent: async () => undefined,
    },
  };
}
