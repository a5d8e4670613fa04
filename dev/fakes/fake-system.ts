import type {
  BackButton,
  Clock,
  DeviceLocale,
  Lifecycle,
  LifecycleState,
  Localization,
} from '@/lib/services/system';

import { createEmitter } from './emitter';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  advance(milliseconds: number): void;
}

/** Stands still until it is set or advanced. */
export function createFakeClock(initialNow: Date): FakeClock {
  const changes = createEmitter();
  let now = initialNow;
  function setNow(nextNow: Date): void {
    now = nextNow;
    changes.emit();
  }
  return {
    getNow: () => now,
    subscribe: changes.subscribe,
    setNow,
    advance: (milliseconds) => setNow(new Date(now.getTime() + milliseconds)),
  };
}

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
  restartCount: number;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  const lifecycle: FakeLifecycle = {
    restartCount: 0,
    getState: () => currentState,
    subscribe: changes.subscribe,
    restart: async () => void (lifecycle.restartCount += 1),
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
  return lifecycle;
}

export interface FakeLocalization extends Localization {
  locale: DeviceLocale;
}

export function createFakeLocalization(): FakeLocalization {
  const localization: FakeLocalization = {
    locale: {
      languageTag: 'en-GB',
      currency: 'USD',
      decimalSeparator: '.',
      uses24HourClock: true,
      firstWeekday: 0,
      timeZone: 'America/New_York',
    },
    getLocale: () => localization.locale,
  };
  return localization;
}

export interface FakeBackButton extends BackButton {
  /** Returns whether a handler consumed the press. */
  press(): boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => boolean>();
  return {
    press: () => [...handlers].reverse().some((handler) => handler()),
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
