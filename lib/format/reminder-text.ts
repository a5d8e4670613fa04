import { findRecord } from '@/lib/domain/collection';
import { countDaysSinceContact } from '@/lib/domain/contact';
import type { Dataset } from '@/lib/domain/dataset';
import { getDatePart, getTimePart } from '@/lib/domain/dates';
import type { NotificationSubject } from '@/lib/domain/notification-plan';
import type { Reminder } from '@/lib/domain/reminders';
import type { NotificationItem } from '@/lib/services/notifier';

import type { Formatter } from './formatter';

type ReminderText = Pick<NotificationItem, 'title' | 'body'>;

/** Describes `reminder` as of the moment when it fires. */
export function formatReminder(
  { t, isDiscreet, formatClientName, formatMonthAndDay, formatTime }: Formatter,
  { clients }: Pick<Dataset, 'clients'>,
  reminder: Reminder,
): ReminderText {
  const fireDate = getDatePart(reminder.fireAt);
  switch (reminder.kind) {
    case 'appointment': {
      const { appointment, date, startAt } = reminder.occurrence;
      const client = findRecord(clients, appointment.clientId);
      const type = t(`calendar.types.${appointment.type}`);
      return {
        title: client
          ? t('reminders.appointmentTitle', { type, client: formatClientName(client.name) })
          : type,
        body: t(date === fireDate ? 'reminders.startsAt' : 'reminders.startsNextDayAt', {
          time: formatTime(getTimePart(startAt)),
        }),
      };
    }
    case 'birthday':
      return {
        title: formatClientName(reminder.client.name),
        body: isDiscreet
          ? t('reminders.birthdayNear')
          : t('reminders.birthdayOn', { date: formatMonthAndDay(reminder.birthdayDate) }),
      };
    case 'noContact':
      return {
        title: formatClientName(reminder.client.name),
        body: t('reminders.noContactFor', { count: countDaysSinceContact(reminder.client, fireDate) }),
      };
  }
}

/** Generic text is the same for every subject, so it reveals neither the kind nor the count. */
export function formatNotification(
  formatter: Formatter,
  dataset: Dataset,
  subject: NotificationSubject,
): ReminderText {
  const { t } = formatter;
  if (dataset.settings.notificationStyle === 'generic') {
    return { title: t('reminders.genericTitle'), body: t('reminders.genericBody') };
  }
  return subject.kind === 'clientGroup'
    ? { title: t('reminders.title'), body: t('reminders.clientGroup', { count: subject.reminderCount }) }
    : formatReminder(formatter, dataset, subject);
}
