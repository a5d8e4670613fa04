import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { isShardKey } from '@/lib/storage/manifest';

import { buildClient, type DatasetOverrides } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { launchLocked, queryCalendarHeading } from '../support/lock-screen';
import { enterPasscode, leaveAndReturn } from '../support/render-app';
import { enterText, pressControl } from '../support/user-actions';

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
    const { services, finishRead } = await launchBeforeRecords({ device: { biometricEnabled: true } });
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
