import { MINUTE_MS, toInstant } from '@/lib/domain/dates';
import type { Services } from '@/lib/services/services';
import type { DeviceLocale } from '@/lib/services/system';

import { createDevelopmentBilling, type DevelopmentBilling } from '../development-billing';
import { createEmitter } from '../fakes/emitter';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import type { FakeClock } from '../fakes/fake-system';
import { browserFiles } from './browser-files';
import {
  type BrowserKeyValueStorage,
  browserSecureStorage,
  createBrowserKeyValueStorage,
} from './browser-storage';
import type { PreviewOptions } from './preview-options';

export type BrowserServices = Services &
  Pick<FakeServices, 'backButton' | 'biometrics' | 'clock' | 'lifecycle' | 'notifier'> & {
    billing: DevelopmentBilling;
    keyValueStorage: BrowserKeyValueStorage;
  };

/** Runs at normal speed from wherever it was last set. */
function createMovableClock(initialNow: Date): FakeClock {
  const changes = createEmitter();
  let offsetMs = initialNow.getTime() - Date.now();
  function advance(milliseconds: number): void {
    offsetMs += milliseconds;
    changes.emit();
  }
  setInterval(changes.emit, MINUTE_MS);
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow: (now) => advance(now.getTime() - Date.now() - offsetMs),
    subscribe: changes.subscribe,
    advance,
  };
}

function createLocale(languageTag: string): DeviceLocale {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag,
    timeZone,
    currency: languageTag.startsWith('ja') ? 'JPY' : 'USD',
    decimalSeparator: (0.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    uses24HourClock: !hour12,
    firstWeekday: 0,
  };
}

/** The browser's own storage and files, with fakes for what a browser lacks. */
export function createBrowserServices({
  now,
  languageTag,
  apiBaseUrl,
  isPremium,
}: PreviewOptions): BrowserServices {
  const clock = createMovableClock(now ? toInstant(now) : new Date());
  const fakes = createFakeServices(clock.getNow());
  const secureStorage = browserSecureStorage;
  const errorLog = { record: (error: unknown) => console.warn(error) };
  const locale = createLocale(languageTag);
  fakes.lifecycle.restart = async () => window.location.reload();
  return {
    ...fakes,
    clock,
    secureStorage,
    errorLog,
    keyValueStorage: createBrowserKeyValueStorage(),
    files: browserFiles,
    billing: createDevelopmentBilling({ clock, secureStorage, errorLog }, apiBaseUrl, { isPremium }),
    random: { ...fakes.random, createId: () => crypto.randomUUID() },
    localization: { getLocale: () => locale },
  };
}
