import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationItem, NotificationPermission, Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'default';
/** Shown in Android's settings, so it says nothing about the notifications and needs no translation. */
const CHANNEL_NAME = 'Mitsuba';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionStatus(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 and later report `denied` before the first request, so only `canAskAgain` tells the two apart.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android shows the permission dialog only once a channel exists.
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

async function schedule({ id, fireAt, title, body }: NotificationItem): Promise<void> {
  if ((await getPermissionStatus()) !== 'granted') return;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (id: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The system would otherwise replay this tap to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    getPermissionStatus,
    requestPermission,
    subscribeToTaps,
  };
}
