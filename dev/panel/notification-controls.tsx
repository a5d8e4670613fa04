import { type ReactElement, useEffect, useState } from 'react';

import { toLocalDateTime } from '@/lib/domain/dates';
import type { NotificationItem } from '@/lib/services/notifier';

import type { FakeNotifier } from '../fakes/fake-notifier';
import { PanelButton, PanelChoice, PanelGroup } from './panel-controls';

const POLL_INTERVAL_MS = 500;
const LISTED_COUNT = 5;

function copyLists(notifier: FakeNotifier): Record<'pendingItems' | 'deliveredItems', NotificationItem[]> {
  return {
    pendingItems: [...notifier.pending.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    deliveredItems: [...notifier.delivered],
  };
}

export function NotificationControls({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const [{ pendingItems, deliveredItems }, setLists] = useState(() => copyLists(notifier));
  useEffect(() => {
    const timer = setInterval(() => setLists(copyLists(notifier)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifier]);

  return (
    <>
      <PanelChoice
        title="Notification permission"
        values={['granted', 'denied']}
        onChange={(permission) => Object.assign(notifier, { permission, permissionAnswer: permission })}
      />
      <PanelGroup title={`Pending notifications: ${pendingItems.length} (press to deliver)`}>
        {pendingItems.slice(0, LISTED_COUNT).map(({ id, fireAt, title, body }) => (
          <PanelButton
            key={id}
            label={`${toLocalDateTime(fireAt)} ${title}: ${body}`}
            onPress={() => notifier.fire(id)}
          />
        ))}
      </PanelGroup>
      <PanelGroup title={`Delivered notifications: ${deliveredItems.length} (press to open)`}>
        {deliveredItems.map(({ id, title, body }, index) => (
          <PanelButton key={index} label={`${title}: ${body}`} onPress={() => notifier.tap(id)} />
        ))}
      </PanelGroup>
    </>
  );
}
