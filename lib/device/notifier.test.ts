import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const ITEM = { id: 'item-1', fireAt: new Date(1_800_000_000_000), title: 'Reminder', body: 'Text' };

function setPermission(permission: { status: string; granted: boolean; canAskAgain: boolean }): void {
  const response = permission as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(response);
  notifications.requestPermissionsAsync.mockResolvedValue(response);
}

function buildResponse(identifier: string): Notifications.NotificationResponse {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission({ status: 'granted', granted: true, canAskAgain: true });
});

it('schedules an item under its id with a date trigger', async () => {
  await createDeviceNotifier().schedule(ITEM);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'item-1',
    content: { title: 'Reminder', body: 'Text', sound: true },
    trigger: { type: 'date', date: ITEM.fireAt, channelId: 'default' },
  });
});

it('schedules nothing without permission', async () => {
  setPermission({ status: 'denied', granted: false, canAskAgain: false });

  await createDeviceNotifier().schedule(ITEM);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('rejects when the system refuses a past date', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule notification'));

  await expect(createDeviceNotifier().schedule(ITEM)).rejects.toThrow('Failed to schedule');
});

it('creates a neutrally named channel, on Android only, when it requests permission', async () => {
  await createDeviceNotifier().requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['default', { name: 'Mitsuba', importance: 6 }]] }),
  );
});

it.each([
  ['iOS before the first request', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the first request', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['notifications turned off in Android settings', 'denied', true, true, 'denied'],
])('reports the permission for %s', async (_, status, granted, canAskAgain, expected) => {
  setPermission({ status, granted, canAskAgain });

  expect(await createDeviceNotifier().getPermissionStatus()).toBe(expected);
});

it('reports a refused request as denied even when Android would ask again', async () => {
  setPermission({ status: 'denied', granted: false, canAskAgain: true });

  expect(await createDeviceNotifier().requestPermission()).toBe('denied');
});

it('shows a notification that fires while the app is open', async () => {
  createDeviceNotifier();
  const [handler] = notifications.setNotificationHandler.mock.calls[0];

  expect(await handler?.handleNotification(buildResponse('item-1').notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

it('reports the tap that launched the app and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse('item-1'));
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['item-1']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('item-2'));

  expect(listener.mock.calls).toEqual([['item-2']]);
});
