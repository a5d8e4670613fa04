import { type ReactElement, useEffect, useReducer } from 'react';

import { toLocalDateTime } from '@/lib/domain/dates';

import type { FakeNotifier } from '../fakes/fake-notifier';
import { PanelButton, PanelChoice, PanelGroup } from './panel-controls';

const POLL_INTERVAL_MS = 500;
const LISTED_COUNT = 5;

export function NotificationControls({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const [, refreshLists] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshLists, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const pendingItems = [...notifier.pending.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());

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
      <PanelGroup title={`Delivered notifications: ${notifier.delivered.length} (press to open)`}>
        {notifier.delivered.map(({ id, title, body }, index) => (
          <PanelButton key={index} label={`${title}: ${body}`} onPress={() => notifier.tap(id)} />
        ))}
      </PanelGroup>
    </>
  );
}
