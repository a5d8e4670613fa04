import { createFakeServices } from '@/dev/fakes/fake-services';
import { countRecords } from '@/lib/domain/collection';
import { writePasscode } from '@/lib/storage/passcode-hash';
import { buildClients } from '@/tests/support/builders';
import { createTestLock, launchLock } from '@/tests/support/test-lock';
import { createSeededServices } from '@/tests/support/test-store';

const WITH_CLIENTS = { clients: buildClients(3) };

describe('launch', () => {
  it('onboards a fresh install and clears what an earlier one left in the Keychain', async () => {
    const services = createFakeServices(new Date(0));
    await writePasscode(services, '1234');

    const { getStatus } = await launchLock(services);

    expect(getStatus()).toBe('onboarding');
    expect(services.secureStorage.values.size).toBe(0);
  });

  it('keeps a passcode that was set before onboarding was interrupted', async () => {
    const { lock, services } = await launchLock(createFakeServices(new Date(0)));
    await lock.savePasscode('2580');

    const relaunched = await launchLock(services);

    expect(await relaunched.lock.unlockWithPasscode('2580')).toBe('correct');
  });

  it('onboards when storage holds settings but no record and no passcode', async () => {
    const { getStatus } = await launchLock(await createSeededServices());

    expect(getStatus()).toBe('onboarding');
  });

  it('neither unlocks nor takes a new passcode when records exist without one', async () => {
    const { lock, getStatus } = await launchLock(await createSeededServices(WITH_CLIENTS));

    await lock.savePasscode('1234');
    await lock.unlockWithPasscode('1234');
    lock.finishOnboarding();

    expect(getStatus()).toBe('unavailable');
  });

  it('keeps the passcode when the records cannot be read', async () => {
    const { services } = await createTestLock(WITH_CLIENTS);
    services.keyValueStorage.faults.failsReads = true;

    const { lock } = await launchLock(services);

    expect(await lock.unlockWithPasscode('1234')).toBe('correct');
  });

  it('recovers on a retry when the passcode could not be read', async () => {
    const { services } = await createTestLock();
    services.secureStorage.faults.failsReads = true;
    const { lock, getStatus } = await launchLock(services);
    expect(getStatus()).toBe('unavailable');

    services.secureStorage.faults.failsReads = false;
    await lock.retryLoad();

    expect(getStatus()).toBe('locked');
  });
});

describe('erasing all data', () => {
  it('removes the records, secrets, notifications and exported files', async () => {
    const { lock, services, getStatus } = await createTestLock(WITH_CLIENTS);
    const { files, keyValueStorage, notifier, secureStorage } = services;
    for (const id of ['a', 'b'])
      await notifier.schedule({ id, fireAt: new Date(), title: 'Shift', body: '' });
    notifier.fire('a');
    await files.share({ name: 'clients.csv', mimeType: 'text/csv', bytes: new Uint8Array() });

    await lock.eraseAllData();

    expect(getStatus()).toBe('onboarding');
    expect([
      ...keyValueStorage.values,
      ...secureStorage.values,
      ...notifier.pending,
      ...notifier.delivered,
      ...files.sharedFiles,
    ]).toEqual([]);
  });

  it('keeps the passcode and the records when storage refuses the erase', async () => {
    const { lock, store, services } = await createTestLock(WITH_CLIENTS);
    services.keyValueStorage.faults.failsWrites = true;

    expect(await lock.eraseAllData()).toEqual({ ok: false, reason: 'writeFailed' });
    expect(countRecords(store.state.getState().dataset.clients)).toBe(3);
    expect(await lock.unlockWithPasscode('1234')).toBe('correct');
  });

  it('leaves all records under the passcode, or none, wherever it is interrupted', async () => {
    const outcomes = new Set<string>();
    for (let stepCount = 0; stepCount <= 6; stepCount++) {
      const { lock, services } = await createTestLock(WITH_CLIENTS);
      services.keyValueStorage.faults.remainingStepCount = stepCount;
      await lock.eraseAllData();
      services.keyValueStorage.clearFaults();

      const { store, getStatus } = await launchLock(services);
      outcomes.add(`${getStatus()} ${countRecords(store.state.getState().dataset.clients)}`);
    }

    expect([...outcomes]).toEqual(['locked 3', 'locked 0', 'onboarding 0']);
  });

  it('finishes at the next launch when it is interrupted after the records are gone', async () => {
    const { store, services } = await createTestLock(WITH_CLIENTS);
    await services.notifier.schedule({ id: 'a', fireAt: new Date(), title: 'Shift', body: '' });
    await store.clear();

    await launchLock(services);

    expect([...services.secureStorage.values, ...services.notifier.pending]).toEqual([]);
  });
});
