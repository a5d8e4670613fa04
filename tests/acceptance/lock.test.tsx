import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { isShardKey } from '@/lib/storage/manifest';

import { buildAppointment, buildClient, type DatasetOverrides } from '../support/builders';
import { createDeferred } from '../support/deferred';
import {
  createOnboardedServices,
  enterPasscode,
  launchApp,
  leaveAndReturn,
  renderApp,
} from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const WITH_BIOMETRICS = { device: { biometricEnabled: true } };

async function launchLocked(
  overrides?: DatasetOverrides,
  prepare?: (services: FakeServices) => void,
): Promise<FakeServices> {
  const services = await createOnboardedServices(overrides);
  prepare?.(services);
  await launchApp(services);
  return services;
}

function queryCalendarHeading(): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('heading', { name: 'Calendar' });
}

describe('launch with slow storage', () => {
  /** Stops the launch at the read of the records, until `finishRead` is called. */
  async function launchBeforeRecords(
    overrides?: DatasetOverrides,
  ): Promise<{ services: FakeServices; finishRead: () => Promise<void> }> {
    const recordsRead = createDeferred();
    const records = { clients: [buildClient({ name: 'Aiko' })], ...overrides };
    const services = await launchLocked(records, ({ keyValueStorage }) => {
      const { readValues } = keyValueStorage;
      keyValueStorage.readValues = async (keys) => {
        if (keys.some(isShardKey)) await recordsRead.promise;
        return readValues(keys);
      };
    });
    return { services, finishRead: () => act(async () => recordsRead.resolve()) };
  }

  it('shows the lock screen in the stored language before the records are read', async () => {
    await launchBeforeRecords({ settings: { language: 'ja' } });

    expect(screen.getByRole('heading', { name: 'パスコードを入力' })).toBeVisible();
  });

  it('shows no empty calendar after a correct passcode', async () => {
    await launchBeforeRecords();

    await enterPasscode('1234');

    expect(queryCalendarHeading()).toBeNull();
  });

  it('asks for biometrics at once, and opens when the records arrive', async () => {
    const { services, finishRead } = await launchBeforeRecords(WITH_BIOMETRICS);
    expect([services.biometrics.promptCount, queryCalendarHeading()]).toEqual([1, null]);

    await finishRead();

    expect(queryCalendarHeading()).toBeVisible();
  });

  it('opens with the records when they arrive after the passcode', async () => {
    const { finishRead } = await launchBeforeRecords();
    await enterPasscode('1234');

    await finishRead();
    await pressControl('Clients');

    expect(screen.getByText('Aiko')).toBeVisible();
  });

  it('stays locked when the records arrive after a wrong passcode', async () => {
    const { finishRead } = await launchBeforeRecords();
    await enterPasscode('0000');

    await finishRead();

    expect(queryCalendarHeading()).toBeNull();
  });

  it('stays locked when the user leaves between the passcode and the records', async () => {
    const { services, finishRead } = await launchBeforeRecords();
    await enterPasscode('1234');

    await leaveAndReturn(services, 60_000);
    await finishRead();

    expect(queryCalendarHeading()).toBeNull();
  });

  it('reports a read that fails after the passcode', async () => {
    const { services, finishRead } = await launchBeforeRecords();
    await enterPasscode('1234');

    services.keyValueStorage.faults.failsReads = true;
    await finishRead();

    expect(screen.getByText('Your data could not be read')).toBeVisible();
  });

  it('erases the records when the erase is confirmed before they arrive', async () => {
    const { services, finishRead } = await launchBeforeRecords();
    await pressControl('Forgot your passcode?');
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressControl('Erase everything');

    await finishRead();

    expect(services.keyValueStorage.values.size).toBe(0);
  });
});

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
