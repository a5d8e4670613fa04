import type { ReactElement } from 'react';

import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { requestNotificationPermission } from '@/lib/store/reminder-actions';

import { Button } from './ui/button';
import { Notice } from './ui/notice';

/** Renders nothing while notifications are allowed. Once they are denied, only the phone's settings can allow them. */
export function NotificationPermissionNotice(): ReactElement | null {
  const store = useAppStore();
  const { t } = useFormatter();
  const permission = useAppState((state) => state.notificationPermission);
  const { errorLog, links } = store.services;
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
    >
      {permission === 'denied' ? (
        <Button
          size="inline"
          variant="secondary"
          label={t('reminders.permission.openSettings')}
          onPress={() => links.openAppSettings().catch(errorLog.record)}
          className="grow"
        />
      ) : (
        <Button
          size="inline"
          label={t('reminders.permission.allow')}
          onPress={() => requestNotificationPermission(store)}
          className="grow"
        />
      )}
    </Notice>
  );
}
