import {
  addFailedAttempt,
  clampLockout,
  getLockoutSeconds,
  getRemainingLockoutSeconds,
  NO_ATTEMPTS,
} from './lockout';

it.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [20, 983_040],
])('locks out after %i failures for %i seconds', (failedCount, expected) => {
  expect(getLockoutSeconds(failedCount)).toBe(expected);
});

it('counts a partial second as remaining', () => {
  const attempts = addFailedAttempt({ failedCount: 4, lockoutEndMs: 0 }, new Date(1000));

  expect(getRemainingLockoutSeconds(attempts, new Date(30_999))).toBe(1);
  expect(getRemainingLockoutSeconds(attempts, new Date(31_000))).toBe(0);
});

it('does not lock out below the limit when the clock is set back', () => {
  const attempts = addFailedAttempt(NO_ATTEMPTS, new Date(9_000_000));

  expect(getRemainingLockoutSeconds(attempts, new Date(1000))).toBe(0);
});

it('restarts a lockout when the clock is set back, instead of lengthening it', () => {
  expect(clampLockout({ failedCount: 5, lockoutEndMs: 9_000_000 }, new Date(1000)).lockoutEndMs).toBe(31_000);
});

it('leaves a running lockout unchanged', () => {
  expect(clampLockout({ failedCount: 5, lockoutEndMs: 31_000 }, new Date(20_000)).lockoutEndMs).toBe(31_000);
});
