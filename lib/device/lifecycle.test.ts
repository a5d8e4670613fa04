import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import { deviceLifecycle } from './lifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('reports every state other than active and background as inactive', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.calls[0];

  const statuses: AppStateStatus[] = ['unknown', 'active', 'inactive', 'background'];
  statuses.forEach((status) => emitChange(status));

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'active', 'inactive', 'background']);
});

it('restarts by reloading the app', async () => {
  await deviceLifecycle.restart();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
