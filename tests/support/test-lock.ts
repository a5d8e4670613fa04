import type { FakeServices } from '@/dev/fakes/fake-services';
import { writePasscode } from '@/lib/storage/passcode-hash';
import { type AppLock, createAppLock } from '@/lib/store/app-lock';
import type { AppStore } from '@/lib/store/app-store';
import type { LockState } from '@/lib/store/lock-state';

import type { DatasetOverrides } from './builders';
import { createSeededServices, launchStore } from './test-store';

interface TestLock {
  lock: AppLock;
  store: AppStore;
  services: FakeServices;
  getStatus(): LockState['status'];
}

/** Starts a new store and lock on the storage of `services`, as a launch does. */
export async function launchLock(services: FakeServices): Promise<TestLock> {
  const store = await launchStore(services);
  const lock = createAppLock(store);
  lock.start();
  await lock.retryLoad();
  return { lock, store, services, getStatus: () => lock.state.getState().status };
}

/** Launches an onboarded phone whose passcode is 1234. */
export async function createTestLock(overrides?: DatasetOverrides): Promise<TestLock> {
  const services = await createSeededServices(overrides);
  await writePasscode(services, '1234');
  return launchLock(services);
}

export async function enterWrongPasscodes(lock: AppLock, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index++) await lock.unlockWithPasscode('0000');
}
