import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { HueName } from '@/constants/appearance';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { getTimePart, toLocalDateTime } from '@/lib/domain/dates';
import { getNotificationId } from '@/lib/domain/notification-plan';
import type { ClientReminder, Reminder } from '@/lib/domain/reminders';
import { formatReminder } from '@/lib/format/reminder-text';

import { useNotificationOpener } from './use-notification-opener';

const CLIENT_REMINDER_STYLES: Record<ClientReminder['kind'], { icon: IconName; hue: HueName }> = {
  birthday: { icon: 'cake-variant', hue: 'pink' },
  noContact: { icon: 'message-text-outline', hue: 'fuchsia' },
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const formatter = useFormatter();
  const openNotification = useNotificationOpener();
  const clients = useAppState((state) => state.dataset.clients);
  const hasPassed = useAppState((state) => reminder.fireAt <= toLocalDateTime(state.now));
  const { title, body } = formatReminder(formatter, { clients }, reminder);
  const time = formatter.formatTime(getTimePart(reminder.fireAt));
  const passedLabel = hasPassed ? formatter.t('reminders.passed') : undefined;
  const { icon, hue } =
    reminder.kind === 'appointment'
      ? APPOINTMENT_TYPE_STYLES[reminder.occurrence.appointment.type]
      : CLIENT_REMINDER_STYLES[reminder.kind];
  return (
    <View className="mb-2 rounded-card border border-border bg-surface px-3.5 py-0.5">
      <ListRow
        icon={icon}
        iconColor={hue}
        title={title}
        subtitle={body}
        accessibilityLabel={[time, passedLabel, title, body].filter(Boolean).join(', ')}
        trailing={
          <View className="items-end gap-0.5">
            <View className="flex-row items-center gap-1">
              <Icon name="bell-outline" size={13} color="muted" />
              <Text variant="detailStrong" color="muted" isTabular>
                {time}
              </Text>
            </View>
            {passedLabel ? <Badge label={passedLabel} color="muted" /> : null}
          </View>
        }
        onPress={() => openNotification(getNotificationId(reminder))}
      />
    </View>
  );
}
