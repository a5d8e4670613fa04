import { notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(),
}));

it.each(['success', 'error'] as const)('plays %s as a notification', (feedback) => {
  createDeviceHaptics({ record: jest.fn() }).play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

it('logs a failure instead of passing it to the caller', async () => {
  jest.mocked(selectionAsync).mockRejectedValue(new Error('No vibrator'));

  const loggedError = await new Promise((record) => createDeviceHaptics({ record }).play('selection'));

  expect(loggedError).toEqual(new Error('No vibrator'));
});
