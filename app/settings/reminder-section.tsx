import type { ReactElement } from 'react';

import { NotificationPermissionNotice } from '@/components/notification-permission-notice';
import { OptionSheet } from '@/components/pickers/option-sheet';
import { TimePickerSheet } from '@/components/pickers/time-picker-sheet';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { settingsSchema } from '@/lib/domain/settings';
import { setNoContactDays } from '@/lib/store/reminder-actions';
import { updateSettings } from '@/lib/store/settings-actions';

import { DayCountSheet } from './day-count-sheet';

export function ReminderSection(): ReactElement {
  const store = useAppStore();
  const { t, formatTime } = useFormatter();
  const { openPicker } = useOverlays();
  const reportResult = useResultReport();
  const settings = useAppState((state) => state.dataset.settings);

  function chooseNotificationStyle(): void {
    openPicker(
      <OptionSheet
        title={t('reminders.style.title')}
        description={t('reminders.style.description')}
        options={settingsSchema.shape.notificationStyle.options.map((style) => ({
          value: style,
          title: t(`reminders.style.${style}`),
          subtitle: t(`reminders.style.${style}Hint`),
        }))}
        value={settings.notificationStyle}
        onSelect={(notificationStyle) => updateSettings(store, { notificationStyle }).then(reportResult)}
      />,
    );
  }

  function chooseBirthdayLeadDays(): void {
    openPicker(
      <DayCountSheet
        setting="birthdayLeadDays"
        onSave={(birthdayLeadDays) => updateSettings(store, { birthdayLeadDays })}
      />,
    );
  }

  function chooseNoContactDays(): void {
    openPicker(
      <DayCountSheet setting="noContactDays" onSave={(dayCount) => setNoContactDays(store, dayCount)} />,
    );
  }

  function chooseReminderTime(): void {
    openPicker(
      <TimePickerSheet
        title={t('reminders.time')}
        time={settings.reminderTime}
        onSelect={(reminderTime) => updateSettings(store, { reminderTime }).then(reportResult)}
      />,
    );
  }

  return (
    <Section title={t('reminders.title')}>
      <NotificationPermissionNotice />
      <ListCard>
        <ListRow
          icon="bell-outline"
          iconColor="pink"
          title={t('reminders.style.title')}
          value={t(`reminders.style.${settings.notificationStyle}`)}
          onPress={chooseNotificationStyle}
        />
        <ListRow
          icon="cake-variant"
          iconColor="pink"
          title={t('reminders.birthdayLeadDays.title')}
          value={
            settings.birthdayLeadDays === 0
              ? t('reminders.birthdayLeadDays.onTheDay')
              : t('reminders.birthdayLeadDays.value', { count: settings.birthdayLeadDays })
          }
          onPress={chooseBirthdayLeadDays}
        />
        <ListRow
          icon="message-text-outline"
          iconColor="pink"
          title={t('reminders.noContactDays.title')}
          value={t('reminders.noContactDays.value', { count: settings.noContactDays })}
          onPress={chooseNoContactDays}
        />
        <ListRow
          icon="clock-outline"
          iconColor="pink"
          title={t('reminders.time')}
          value={formatTime(settings.reminderTime)}
          onPress={chooseReminderTime}
        />
      </ListCard>
    </Section>
  );
}
