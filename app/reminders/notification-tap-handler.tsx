import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/use-app-store';
import { useIsLocked } from '@/hooks/use-lock';

import { useNotificationOpener } from './use-notification-opener';

interface Tap {
  notificationId: string;
}

/** Opens the subject of the last tapped notification, once, as soon as the app is unlocked. */
export function NotificationTapHandler(): null {
  const { notifier } = useServices();
  const isLocked = useIsLocked();
  const openNotification = useNotificationOpener();
  const [lastTap, setLastTap] = useState<Tap>();
  const handledTapRef = useRef<Tap>(undefined);

  useEffect(() => notifier.subscribeToTaps((notificationId) => setLastTap({ notificationId })), [notifier]);

  useEffect(() => {
    if (isLocked || !lastTap || lastTap === handledTapRef.current) return;
    handledTapRef.current = lastTap;
    openNotification(lastTap.notificationId);
  }, [isLocked, lastTap, openNotification]);

  return null;
}
