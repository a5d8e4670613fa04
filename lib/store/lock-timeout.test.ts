import { createFakeServices, type FakeServices } from '@/dev/fakes/fake-services';
import type { LifecycleState } from '@/lib/services/system';
import { createTestLock, launchLock } from '@/tests/support/test-lock';

import { selectIsContentVisible } from './lock-state';

function leaveAndReturn({ clock, lifecycle }: FakeServices, state: LifecycleState, elapsedMs: number): void {
  lifecycle.setState(state);
  clock.advance(elapsedMs);
  lifecycle.setState('active');
}

it.each([
  [0, 'background', 0, 'locked'],
  [60, 'background', 59_999, 'unlocked'],
  [60, 'background', 60_000, 'locked'],
  [300, 'background', 299_999, 'unlocked'],
  [300, 'background', 300_000, 'locked'],
  [300, 'background', -1, 'locked'],
  [0, 'inactive', 600_000, 'unlocked'],
] as const)(
  'with a timeout of %i s, after being %s for %i ms, the app is %s',
  async (lockTimeoutSec, state, elapsedMs, expectedStatus) => {
    const { lock, services, getStatus } = await createTestLock({ settings: { lockTimeoutSec } });
    await lock.unlockWithPasscode('1234');

    leaveAndReturn(services, state, elapsedMs);

    expect(getStatus()).toBe(expectedStatus);
  },
);

it('times each stay in the background separately', async () => {
  const { lock, services, getStatus } = await createTestLock({ settings: { lockTimeoutSec: 60 } });
  await lock.unlockWithPasscode('1234');

  leaveAndReturn(services, 'background', 40_000);
  leaveAndReturn(services, 'background', 40_000);

  expect(getStatus()).toBe('unlocked');
});

it('never shows the content between leaving and returning after the timeout', async () => {
  const { lock, services } = await createTestLock({ settings: { lockTimeoutSec: 60 } });
  await lock.unlockWithPasscode('1234');
  const visibilities: boolean[] = [];
  lock.state.subscribe((state) => visibilities.push(selectIsContentVisible(state)));

  services.lifecycle.setState('inactive');
  leaveAndReturn(services, 'background', 61_000);

  expect(visibilities).toEqual([false, false, false]);
});

it.each([
  [100, 'unlocked'],
  [2000, 'locked'],
])(
  'after an unlock that completes in the background and %i ms more, the app is %s',
  async (elapsedMs, expected) => {
    const { lock, services, getStatus } = await createTestLock();
    services.lifecycle.setState('background');
    await lock.unlockWithPasscode('1234');

    services.clock.advance(elapsedMs);
    services.lifecycle.setState('active');

    expect(getStatus()).toBe(expected);
  },
);

it('does not lock when a permission dialog sends onboarding to the background', async () => {
  const { lock, services, getStatus } = await launchLock(createFakeServices(new Date(0)));
  await lock.savePasscode('1234');

  services.lifecycle.setState('background');
  services.clock.advance(20_000);
  lock.finishOnboarding();
  services.lifecycle.setState('active');

  expect(getStatus()).toBe('unlocked');
});
