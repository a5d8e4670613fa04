import { createTestLock, enterWrongPasscodes, launchLock } from '@/tests/support/test-lock';

import { disableBiometrics, enableBiometrics } from './biometric-actions';

const WITH_BIOMETRICS = { device: { biometricEnabled: true } };

describe('passcode', () => {
  it('starts locked and stays locked after a wrong passcode', async () => {
    const { lock, getStatus } = await createTestLock();

    expect(await lock.unlockWithPasscode('4321')).toBe('wrong');
    expect(getStatus()).toBe('locked');
  });

  it('unlocks with the correct passcode on the fifth attempt', async () => {
    const { lock, getStatus } = await createTestLock();
    await enterWrongPasscodes(lock, 4);

    await lock.unlockWithPasscode('1234');

    expect(getStatus()).toBe('unlocked');
  });

  it('continues a lockout after a relaunch', async () => {
    const { lock, services } = await createTestLock();
    await enterWrongPasscodes(lock, 5);
    services.clock.advance(29_999);

    const relaunched = await launchLock(services);

    expect(await relaunched.lock.unlockWithPasscode('1234')).toBe('lockedOut');
  });

  it('doubles the lockout on the sixth wrong passcode', async () => {
    const { lock, services } = await createTestLock();
    await enterWrongPasscodes(lock, 5);
    services.clock.advance(30_000);
    await enterWrongPasscodes(lock, 1);

    services.clock.advance(59_999);
    expect(await lock.unlockWithPasscode('1234')).toBe('lockedOut');
    services.clock.advance(1);
    expect(await lock.unlockWithPasscode('1234')).toBe('correct');
  });

  it('resets the stored count after the correct passcode', async () => {
    const { lock, services } = await createTestLock();
    await enterWrongPasscodes(lock, 5);
    services.clock.advance(30_000);
    await lock.unlockWithPasscode('1234');

    const relaunched = await launchLock(services);

    expect(relaunched.lock.state.getState().attempts.failedCount).toBe(0);
  });

  it('counts attempts that are submitted together one by one', async () => {
    const { lock } = await createTestLock();

    const results = await Promise.all(Array.from({ length: 6 }, () => lock.unlockWithPasscode('0000')));

    expect(results).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'wrong', 'lockedOut']);
  });

  it('checks no passcode when the attempt cannot be stored', async () => {
    const { lock, services, getStatus } = await createTestLock();
    services.secureStorage.faults.failsWrites = true;

    expect(await lock.unlockWithPasscode('1234')).toBe('storageFailed');
    expect(getStatus()).toBe('locked');
  });
});

describe('changing the passcode', () => {
  it('replaces the passcode and its length', async () => {
    const { lock, services } = await createTestLock();
    await lock.unlockWithPasscode('1234');
    await lock.savePasscode('246802');

    const relaunched = await launchLock(services);

    expect(relaunched.lock.state.getState().digitCount).toBe(6);
    expect(await relaunched.lock.unlockWithPasscode('1234')).toBe('wrong');
    expect(await relaunched.lock.unlockWithPasscode('246802')).toBe('correct');
  });

  it('verifies the current passcode under the same limit', async () => {
    const { lock } = await createTestLock();
    await enterWrongPasscodes(lock, 4);
    await lock.verifyPasscode('0000');

    expect(await lock.verifyPasscode('1234')).toBe('lockedOut');
  });

  it('is refused while the app is locked', async () => {
    const { lock } = await createTestLock();

    expect(await lock.savePasscode('9999')).toBe(false);
    expect(await lock.unlockWithPasscode('9999')).toBe('wrong');
  });

  it('keeps the previous passcode when the write fails', async () => {
    const { lock, services } = await createTestLock();
    await lock.unlockWithPasscode('1234');
    services.secureStorage.faults.failsWrites = true;

    expect(await lock.savePasscode('9999')).toBe(false);
    services.secureStorage.faults.failsWrites = false;
    expect(await lock.verifyPasscode('1234')).toBe('correct');
  });
});

describe('biometrics', () => {
  it.each([
    ['success', 'unlocked'],
    ['failed', 'locked'],
    ['invalidated', 'locked'],
  ] as const)('after the result %s the app is %s', async (result, expectedStatus) => {
    const { lock, services, getStatus } = await createTestLock(WITH_BIOMETRICS);
    services.biometrics.nextResult = result;

    await lock.unlockWithBiometrics('Unlock');

    expect(getStatus()).toBe(expectedStatus);
  });

  it('turns off when the enrolment has changed', async () => {
    const { lock, store, services } = await createTestLock(WITH_BIOMETRICS);
    services.biometrics.nextResult = 'invalidated';

    await lock.unlockWithBiometrics('Unlock');

    expect(store.state.getState().dataset.device.biometricEnabled).toBe(false);
  });

  it('does not prompt once it is turned off', async () => {
    const { lock, store, services } = await createTestLock(WITH_BIOMETRICS);
    await disableBiometrics(store);

    await lock.unlockWithBiometrics('Unlock');

    expect(services.biometrics.promptCount).toBe(0);
  });

  it('does not prompt during a lockout', async () => {
    const { lock, services } = await createTestLock(WITH_BIOMETRICS);
    await enterWrongPasscodes(lock, 5);

    await lock.unlockWithBiometrics('Unlock');

    expect(services.biometrics.promptCount).toBe(0);
  });

  it('shows one prompt at a time', async () => {
    const { lock, services } = await createTestLock(WITH_BIOMETRICS);

    await Promise.all([lock.unlockWithBiometrics('Unlock'), lock.unlockWithBiometrics('Unlock')]);

    expect(services.biometrics.promptCount).toBe(1);
  });

  it('stays off when the user cancels the prompt that enables it', async () => {
    const { store, services } = await createTestLock();
    services.biometrics.nextResult = 'failed';

    expect(await enableBiometrics(store, 'Unlock')).toBe('refused');
    expect(store.state.getState().dataset.device.biometricEnabled).toBe(false);
  });
});
