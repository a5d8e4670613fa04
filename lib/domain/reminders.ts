import { type AppointmentReminder, listAppointmentReminders } from './appointment-reminders';
import { getNextBirthday } from './birthdays';
import { listRecords } from './collection';
import type { Dataset } from './dataset';
import { addDays, getDatePart, joinDateTime, toLocalDateTime } from './dates';
import { getNextNoContactReminderAt, getPreviousNoContactReminderAt } from './no-contact-reminders';
import type { Client } from './records';
import { sortByKey } from './sort-by-key';

/** iOS holds 64 pending notifications. */
export const MAX_PENDING_NOTIFICATION_COUNT = 60;

export type ClientReminder =
  | { kind: 'birthday'; fireAt: string; client: Client; birthdayDate: string }
  | { kind: 'noContact'; fireAt: string; client: Client };

/** `fireAt` is a local date-time. */
export type Reminder = AppointmentReminder | ClientReminder;

function listBirthdayReminders({ clients, settings }: Dataset, nowAt: string): ClientReminder[] {
  const { birthdayLeadDays, reminderTime } = settings;
  const earliestDate = addDays(getDatePart(nowAt), birthdayLeadDays);
  const createReminder = (client: Client, birthdayDate: string): ClientReminder => {
    const fireAt = joinDateTime(addDays(birthdayDate, -birthdayLeadDays), reminderTime);
    return { kind: 'birthday', fireAt, client, birthdayDate };
  };

  return listRecords(clients).flatMap((client) => {
    if (!client.birthday) return [];
    const reminder = createReminder(client, getNextBirthday(client.birthday, earliestDate));
    return reminder.fireAt > nowAt
      ? [reminder]
      : [reminder, createReminder(client, getNextBirthday(client.birthday, addDays(earliestDate, 1)))];
  });
}

function listNoContactReminders({ clients, settings }: Dataset, nowAt: string): ClientReminder[] {
  const advancedDate = addDays(getDatePart(nowAt), settings.noContactDays);
  return listRecords(clients).flatMap((client) => {
    const nextAt = getNextNoContactReminderAt(client, settings, nowAt);
    // Only a reminder that is one threshold from today can have been advanced from earlier today.
    const earlierTodayAt = nextAt.startsWith(advancedDate)
      ? getPreviousNoContactReminderAt(client, settings.noContactDays, nextAt)
      : undefined;
    const fireTimes = earlierTodayAt && earlierTodayAt <= nowAt ? [earlierTodayAt, nextAt] : [nextAt];
    return fireTimes.map((fireAt): ClientReminder => ({ kind: 'noContact', fireAt, client }));
  });
}

/**
 * Lists reminders in order of time, from the start of today: those that have passed, each client's next ones
 * and those of appointments. The list has no gap and reaches at least as far as the pending notifications do.
 */
export function listReminders(dataset: Dataset, now: Date): Reminder[] {
  const nowAt = toLocalDateTime(now);
  const { reminders, endDate } = listAppointmentReminders(dataset, nowAt, MAX_PENDING_NOTIFICATION_COUNT);
  const clientReminders = [
    ...listBirthdayReminders(dataset, nowAt),
    ...listNoContactReminders(dataset, nowAt),
  ].filter(({ fireAt }) => getDatePart(fireAt) <= endDate);
  return sortByKey([...reminders, ...clientReminders], ({ fireAt }) => fireAt);
}
