import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/app/app-root';
import { SAMPLE_PASSCODE } from '@/dev/development-values';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { writePasscode } from '@/lib/storage/passcode-hash';

import type { DatasetOverrides } from './builders';
import { createSeededServices } from './test-store';

/** A tab is a button on iOS. */
const TAB_ROLE = /^(tab|button)$/;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Starts the whole app on `services` and stops at its first screen. */
export async function launchApp(services: FakeServices): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppRoot services={services} />
    </SafeAreaProvider>,
  );
  await act(async () => undefined);
}

/** Presses each digit on the visible keypad. */
export async function enterPasscode(passcode: string): Promise<void> {
  for (const digit of passcode) {
    const key = await screen.findByLabelText(digit);
    await act(async () => fireEvent.press(key));
  }
}

/** Sends the app to the background for `elapsedMs` and brings it back. */
export async function leaveAndReturn({ clock, lifecycle }: FakeServices, elapsedMs: number): Promise<void> {
  await act(async () => lifecycle.setState('background'));
  await act(async () => clock.advance(elapsedMs));
  await act(async () => lifecycle.setState('active'));
}

/** Starts the whole app on `services` and unlocks it. */
export async function openApp(services: FakeServices): Promise<void> {
  await launchApp(services);
  // With biometrics enabled, the app has already unlocked itself.
  if (screen.queryAllByRole(TAB_ROLE, { selected: true }).length === 0) await enterPasscode(SAMPLE_PASSCODE);
  await screen.findByRole(TAB_ROLE, { selected: true });
}

/** Closes the app, then starts and unlocks it on the same phone. */
export async function reopenApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await openApp(services);
}

/** Returns an onboarded phone that holds `overrides`. `now` is a local date-time. */
export async function createOnboardedServices(
  overrides?: DatasetOverrides,
  now?: string,
): Promise<FakeServices> {
  const services = await createSeededServices(overrides, now);
  await writePasscode(services, SAMPLE_PASSCODE);
  return services;
}

/** Opens the app, unlocked on Calendar, with `overrides` stored. */
export async function renderApp(overrides?: DatasetOverrides, now?: string): Promise<FakeServices> {
  const services = await createOnboardedServices(overrides, now);
  await openApp(services);
  return services;
}
