import { act, screen } from '@testing-library/react-native';

import { buildAppointment, buildClient } from '../support/builders';
import { launchLocked, queryCalendarHeading } from '../support/lock-screen';
import { enterPasscode, launchApp, leaveAndReturn, renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const WITH_BIOMETRICS = { device: { biometricEnabled: true } };

describe('passcode', () => {
  it('says how many tries remain after a wrong passcode', async () => {
    await launchLocked();

    await enterPasscode('0000');

    expect(screen.getByText('4 more tries before you have to wait.')).toBeVisible();
  });

  it('deletes the last digit', async () => {
    await launchLocked();

    await enterPasscode('129');
    await pressControl('Delete the last digit');
    await enterPasscode('34');

    expect(queryCalendarHeading()).toBeVisible();
  });

  it('shows a 30 s lockout after five wrong passcodes', async () => {
    await launchLocked();

    await enterPasscode('0000'.repeat(5));

    expect(screen.getByText('Try again in 30 s.')).toBeVisible();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('continues the lockout after a relaunch, and unlocks when it ends', async () => {
    const services = await launchLocked();
    await enterPasscode('0000'.repeat(5));
    screen.unmount();
    services.clock.advance(10_000);

    await launchApp(services);
    expect(screen.getByText('Try again in 20 s.')).toBeVisible();
    await leaveAndReturn(services, 20_000);
    await screen.findByRole('button', { name: '1', disabled: false });
    await enterPasscode('1234');

    expect(queryCalendarHeading()).toBeVisible();
  });

  it('stays locked until the stored passcode can be read', async () => {
    const services = await launchLocked({}, ({ secureStorage }) => (secureStorage.faults.failsReads = true));
    expect(screen.getByText('Your passcode could not be read')).toBeVisible();

    services.secureStorage.faults.failsReads = false;
    await pressControl('Retry');

    expect(screen.getByText('Enter your passcode')).toBeVisible();
  });
});

describe('biometrics', () => {
  it('stays locked, with nothing private shown, after a cancelled prompt and two presses of Back', async () => {
    const services = await launchLocked(
      {
        ...WITH_BIOMETRICS,
        clients: [buildClient()],
        appointments: [buildAppointment({ clientId: 'client-1' })],
      },
      ({ biometrics }) => (biometrics.nextResult = 'failed'),
    );

    await act(async () =>
      expect([services.backButton.press(), services.backButton.press()]).toEqual([true, true]),
    );

    expect(screen.getByText('Enter your passcode')).toBeVisible();
    expect(screen.queryByLabelText(/Kenta Mori/)).toBeNull();
    expect(screen.getByText('Kenta Mori', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('prompts once by itself, and again from the keypad', async () => {
    const services = await launchLocked(
      WITH_BIOMETRICS,
      ({ biometrics }) => (biometrics.nextResult = 'failed'),
    );
    await act(async () => services.lifecycle.setState('inactive'));
    await act(async () => services.lifecycle.setState('active'));
    expect(services.biometrics.promptCount).toBe(1);

    services.biometrics.nextResult = 'success';
    await pressControl('Unlock with Face ID');

    expect(queryCalendarHeading()).toBeVisible();
  });

  it('falls back to the passcode when the enrolment has changed', async () => {
    await launchLocked(WITH_BIOMETRICS, ({ biometrics }) => (biometrics.nextResult = 'invalidated'));

    expect(screen.getByText(/faces or fingerprints changed/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Unlock with Face ID' })).toBeNull();
  });

  it('is turned on in Settings', async () => {
    await renderApp();

    await pressControls('Settings', 'Unlock with Face ID');

    expect(screen.getByRole('switch', { name: 'Unlock with Face ID' })).toBeChecked();
  });
});

describe('leaving the app', () => {
  it('covers the content in the app switcher without locking', async () => {
    const services = await renderApp();

    await act(async () => services.lifecycle.setState('inactive'));
    expect(screen.queryAllByText(/./)).toEqual([]);
    await act(async () => services.lifecycle.setState('active'));

    expect(queryCalendarHeading()).toBeVisible();
  });

  it('stays unlocked within the timeout that was chosen in Settings', async () => {
    const services = await renderApp();
    await pressControls('Settings', 'Lock after, Immediately', '5 minutes');

    await leaveAndReturn(services, 299_000);

    expect(screen.getByRole('button', { name: 'Lock after, 5 minutes' })).toBeVisible();
  });

  it('locks above an open sheet and keeps its draft', async () => {
    const services = await renderApp({ settings: { lockTimeoutSec: 60 } });
    await pressControls('Settings', 'Erase all data');
    await enterText('Type ERASE to confirm', 'ERA');

    await leaveAndReturn(services, 61_000);
    expect(screen.queryByDisplayValue('ERA')).toBeNull();
    await act(async () => void services.backButton.press());
    await enterPasscode('1234');

    expect(screen.getByDisplayValue('ERA')).toBeVisible();
  });
});

describe('changing the passcode', () => {
  it('replaces the passcode after the current one', async () => {
    const services = await renderApp();
    await pressControls('Settings', 'Change passcode');
    await enterPasscode('1234');
    await enterPasscode('97531');
    await pressControl('Continue');
    await enterPasscode('97531');
    expect(screen.getByText('Passcode changed')).toBeOnTheScreen();

    await leaveAndReturn(services, 1000);
    await enterPasscode('97531');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('does not ask for a new passcode after a wrong one', async () => {
    await renderApp();
    await pressControls('Settings', 'Change passcode');

    await enterPasscode('0000');

    expect(screen.getByRole('heading', { name: 'Current passcode' })).toBeVisible();
  });

  it('asks for the current passcode again after the app has locked', async () => {
    const services = await renderApp(WITH_BIOMETRICS);
    await pressControls('Settings', 'Change passcode');
    await enterPasscode('1234');

    await leaveAndReturn(services, 1000);

    expect(screen.getByRole('heading', { name: 'Current passcode' })).toBeVisible();
  });
});

describe('erasing all data', () => {
  it('needs the confirmation word', async () => {
    await renderApp();
    await pressControls('Settings', 'Erase all data');

    await enterText('Type ERASE to confirm', 'yes');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  it.each([
    ['Settings', renderApp, ['Settings', 'Erase all data']],
    ['the lock screen', launchLocked, ['Forgot your passcode?']],
  ])('returns to onboarding from %s', async (_, startApp, labels) => {
    const services = await startApp({ clients: [buildClient({ name: 'Kenta Mori' })] });
    await pressControls(...labels);
    await enterText('Type ERASE to confirm', 'erase ');

    await pressControl('Erase everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
    expect([...services.keyValueStorage.values, ...services.secureStorage.values]).toEqual([]);
  });

  it('says so when storage refuses', async () => {
    const services = await launchLocked();
    await pressControl('Forgot your passcode?');
    await enterText('Type ERASE to confirm', 'ERASE');
    services.keyValueStorage.faults.failsWrites = true;

    await pressControl('Erase everything');

    expect(screen.getByText(/Erasing did not finish/)).toBeVisible();
  });
});
