import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/fake-services';
import { toInstant } from '@/lib/domain/dates';

import { enterPasscode, launchApp, leaveAndReturn } from '../support/render-app';
import { DEFAULT_NOW } from '../support/test-store';
import { pressControl, pressControls } from '../support/user-actions';

async function launchFreshInstall(prepare?: (services: FakeServices) => void): Promise<FakeServices> {
  const services = createFakeServices(toInstant(DEFAULT_NOW));
  services.notifier.permission = 'undetermined';
  prepare?.(services);
  await launchApp(services);
  return services;
}

async function choosePasscode(passcode: string, confirmation = passcode): Promise<void> {
  await enterPasscode(passcode);
  await pressControl('Continue');
  await enterPasscode(confirmation);
}

it('ends on an empty calendar, which locks after the timeout', async () => {
  const services = await launchFreshInstall();
  await pressControl('Get started');
  await choosePasscode('2580');
  await pressControls('Not now', 'Allow notifications');
  expect(screen.getByText('No appointments — tap + to add.')).toBeVisible();
  expect(services.notifier.permission).toBe('granted');

  await leaveAndReturn(services, 1000);

  expect(screen.getByText('Enter your passcode')).toBeVisible();
  expect(screen.queryByText('No appointments — tap + to add.')).toBeNull();
});

it('unlocks with a six-digit passcode after a relaunch', async () => {
  const services = await launchFreshInstall();
  await pressControl('Get started');
  await choosePasscode('135790');
  await pressControls('Not now', 'Not now');
  screen.unmount();

  await launchApp(services);
  await enterPasscode('135790');

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

it('does not continue with three digits', async () => {
  await launchFreshInstall();
  await pressControl('Get started');

  await enterPasscode('123');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('ignores a seventh digit', async () => {
  await launchFreshInstall();
  await pressControl('Get started');

  await enterPasscode('1234567');

  expect(screen.getByLabelText('6 digits entered')).toBeVisible();
});

it('clears a partial confirmation when the user starts again', async () => {
  await launchFreshInstall();
  await pressControl('Get started');
  await choosePasscode('2580', '25');

  await pressControl('Start again');

  expect(screen.getByLabelText('0 digits entered')).toBeVisible();
});

it('stores nothing when the two entries differ', async () => {
  const services = await launchFreshInstall();
  await pressControl('Get started');

  await choosePasscode('2580', '2581');

  expect(screen.getByText('The passcodes did not match. Try again.')).toBeVisible();
  expect(services.secureStorage.values.has('passcodeHash')).toBe(false);
});

it('says so when the passcode cannot be stored', async () => {
  await launchFreshInstall((services) => (services.secureStorage.faults.failsWrites = true));
  await pressControl('Get started');

  await choosePasscode('2580');

  expect(screen.getByText('The passcode could not be saved. Try again.')).toBeVisible();
});

it('unlocks with Face ID once it is turned on', async () => {
  const services = await launchFreshInstall();
  await pressControl('Get started');
  await choosePasscode('2580');
  await pressControls('Use Face ID', 'Not now');

  await leaveAndReturn(services, 1000);

  expect(services.biometrics.promptCount).toBe(1);
  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

it('skips biometrics on a phone without them', async () => {
  await launchFreshInstall((services) => (services.biometrics.kind = null));
  await pressControl('Get started');

  await choosePasscode('2580');

  expect(screen.getByLabelText('Step 3 of 3')).toBeVisible();
});

it('reaches the calendar when the permission dialog backgrounds the app and is refused', async () => {
  const services = await launchFreshInstall(({ notifier }) => (notifier.permissionAnswer = 'denied'));
  await pressControl('Get started');
  await choosePasscode('2580');
  await pressControl('Not now');

  await act(async () => services.lifecycle.setState('background'));
  await pressControl('Allow notifications');
  await act(async () => services.lifecycle.setState('active'));

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});
