import { getReminderInstant } from './appointment-reminders';
import { getDatePart, toInstant } from './dates';
import { groupByKey } from './group-by-key';
import type { OccurrenceKey } from './occurrences';
import { MAX_PENDING_NOTIFICATION_COUNT, type Reminder } from './reminders';

const MAX_UNGROUPED_CLIENT_REMINDER_COUNT = 3;
const REMINDER_ID_PATTERN = /^(appointment|birthday|noContact)\/([\d-]{10})\/(.+)$/;

export type NotificationSubject = Reminder | { kind: 'clientGroup'; fireAt: string; reminderCount: number };

export interface PlannedNotification {
  id: string;
  fireAt: Date;
  subject: NotificationSubject;
}

type NotificationTarget =
  | { kind: 'appointment'; occurrenceKey: OccurrenceKey }
  | { kind: 'client'; clientId: string }
  | { kind: 'reminderList' };

/** Returns an id that is the same at every refill and contains no name or note. */
export function getNotificationId(subject: NotificationSubject): string {
  if (subject.kind === 'appointment') {
    return `${subject.kind}/${subject.occurrence.date}/${subject.occurrence.appointment.id}`;
  }
  const prefix = `${subject.kind}/${getDatePart(subject.fireAt)}`;
  return subject.kind === 'clientGroup' ? prefix : `${prefix}/${subject.client.id}`;
}

/** Returns what a tap on the notification `id` opens. The record may have been deleted since. */
export function getNotificationTarget(id: string): NotificationTarget {
  const match = REMINDER_ID_PATTERN.exec(id);
  if (!match) return { kind: 'reminderList' };
  const [, kind, date, recordId] = match;
  return kind === 'appointment'
    ? { kind: 'appointment', occurrenceKey: { appointmentId: recordId, date } }
    : { kind: 'client', clientId: recordId };
}

/** Merges the client reminders of one minute when there are too many to send singly. */
function mergeClientReminders(fireAt: string, reminders: Reminder[]): NotificationSubject[] {
  const appointmentReminders = reminders.filter(({ kind }) => kind === 'appointment');
  const reminderCount = reminders.length - appointmentReminders.length;
  return reminderCount > MAX_UNGROUPED_CLIENT_REMINDER_COUNT
    ? [...appointmentReminders, { kind: 'clientGroup', fireAt, reminderCount }]
    : reminders;
}

/** Returns the notifications that the operating system should hold. `reminders` must be in order of time. */
export function planNotifications(reminders: Reminder[], now: Date): PlannedNotification[] {
  const remindersByMinute = groupByKey(reminders, ({ fireAt }) => fireAt);

  const notifications: PlannedNotification[] = [];
  for (const [minute, minuteReminders] of remindersByMinute) {
    for (const subject of mergeClientReminders(minute, minuteReminders)) {
      // A local date-time is ambiguous in the hour that repeats when daylight saving ends.
      const fireAt =
        subject.kind === 'appointment' ? getReminderInstant(subject.occurrence) : toInstant(minute);
      if (fireAt > now) notifications.push({ id: getNotificationId(subject), fireAt, subject });
      if (notifications.length === MAX_PENDING_NOTIFICATION_COUNT) return notifications;
    }
  }
  return notifications;
}
