import type { NotificationItem } from '@/lib/services/notifier';

export function getNotificationText(): Pick<NotificationItem, 'title' | 'body'> {
  return { title: 'Reminder', body: 'You have an upcoming item.' };
}
