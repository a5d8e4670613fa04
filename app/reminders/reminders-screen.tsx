import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { NotificationPermissionNotice } from '@/components/notification-permission-notice';
import { LIST_CONTENT_STYLE, Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { List, SHORT_DRAW_DISTANCE } from '@/components/ui/list';
import { SectionLabel } from '@/components/ui/section';
import { useAppState, useFormatter, useToday } from '@/hooks/use-app-store';
import { addDays, getDatePart } from '@/lib/domain/dates';
import { getNotificationId } from '@/lib/domain/notification-plan';
import { listReminders, type Reminder } from '@/lib/domain/reminders';

import { ReminderRow } from './reminder-row';

/** A string is the date that heads the reminders after it. */
type ListItem = string | Reminder;

function insertDateHeadings(reminders: Reminder[]): ListItem[] {
  return reminders.flatMap((reminder, index) => {
    const date = getDatePart(reminder.fireAt);
    return reminders[index - 1]?.fireAt.startsWith(date) ? [reminder] : [date, reminder];
  });
}

function DateHeading({ date }: { date: string }): ReactElement {
  const { t, formatDay } = useFormatter();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const relativeTitles = { [today]: t('common.today'), [tomorrow]: t('reminders.tomorrow') };
  return (
    <View className="pb-2 pt-1">
      <SectionLabel title={relativeTitles[date] ?? formatDay(date)} />
    </View>
  );
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  return typeof item === 'string' ? <DateHeading date={item} /> : <ReminderRow reminder={item} />;
}

export function RemindersScreen(): ReactElement {
  const { t } = useFormatter();
  const dataset = useAppState((state) => state.dataset);
  const now = useAppState((state) => state.now);
  const items = useMemo(() => insertDateHeadings(listReminders(dataset, now)), [dataset, now]);
  return (
    <Screen title={t('reminders.title')} hasOwnList>
      <List
        drawDistance={SHORT_DRAW_DISTANCE}
        data={items}
        renderItem={renderListItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : getNotificationId(item))}
        getItemType={(item) => typeof item}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View className="pb-2">
            <NotificationPermissionNotice />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
