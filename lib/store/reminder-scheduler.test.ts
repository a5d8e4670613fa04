import type { FakeServices } from '@/dev/fakes/fake-services';
import { type Change, patchSettings, putRecord, removeRecord } from '@/lib/domain/change';
import { findRecord } from '@/lib/domain/collection';
import { markContacted } from '@/lib/domain/contact';
import { toInstant, toLocalDateTime } from '@/lib/domain/dates';
import {
  buildAppointment,
  buildClient,
  buildClients,
  buildEarningEntry,
  buildRepeatRule,
  type DatasetOverrides,
} from '@/tests/support/builders';
import { createSeededServices, launchStore } from '@/tests/support/test-store';

import type { AppStore } from './app-store';
import { setNoContactDays } from './reminder-actions';
import { startReminderScheduler } from './reminder-scheduler';
import { setDiscreet } from './settings-actions';

const TONIGHT = buildAppointment({ id: 'tonight', reminderMinutes: 15 });
const TONIGHT_ID = 'appointment/2027-02-05/tonight';
const TOMORROW = { ...TONIGHT, id: 'tomorrow', startAt: '2027-02-06T20:00', endAt: '2027-02-06T22:00' };
const CLIENT = buildClient({ lastContactAt: '2027-01-04T14:00:00.000Z' });

async function startScheduler(services: FakeServices): Promise<{ store: AppStore; stop: () => void }> {
  const store = await launchStore(services);
  const stop = startReminderScheduler(store);
  await jest.runAllTimersAsync();
  return { store, stop };
}

async function launchScheduler(
  overrides: DatasetOverrides,
  nowAt?: string,
): Promise<{ store: AppStore; stop: () => void; services: FakeServices }> {
  const services = await createSeededServices(overrides, nowAt);
  return { services, ...(await startScheduler(services)) };
}

async function commitAndRefill(store: AppStore, change: Change): Promise<void> {
  await store.commit(() => change);
  await jest.runAllTimersAsync();
}

async function returnToForeground({ lifecycle }: FakeServices): Promise<void> {
  lifecycle.setState('active');
  await jest.runAllTimersAsync();
}

function listPendingTimes({ notifier }: FakeServices): string[] {
  return [...notifier.pending.values()].map(({ fireAt }) => toLocalDateTime(fireAt)).sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('refill', () => {
  it('finishes a save before it schedules the reminder', async () => {
    const { store, services } = await launchScheduler({});
    await store.commit(() => [putRecord('appointments', TONIGHT)]);
    expect(listPendingTimes(services)).toEqual([]);
    await jest.runAllTimersAsync();
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });

  it('schedules without a timer when the app leaves the foreground after a save', async () => {
    const { store, services } = await launchScheduler({});
    await store.commit(() => [putRecord('appointments', TONIGHT)]);
    services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });

  it('submits only what changed', async () => {
    const { store, services } = await launchScheduler({ appointments: [TONIGHT, TOMORROW] });
    await commitAndRefill(store, [putRecord('appointments', { ...TONIGHT, reminderMinutes: 60 })]);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:00', '2027-02-06T19:45']);
    expect(services.notifier.scheduleCallCount).toBe(3);
  });

  it('cancels the reminder of a deleted appointment', async () => {
    const { store, services } = await launchScheduler({ appointments: [TONIGHT] });
    await commitAndRefill(store, [removeRecord('appointments', 'tonight')]);
    expect(listPendingTimes(services)).toEqual([]);
  });

  it('does not run for a change that no reminder depends on', async () => {
    const { store } = await launchScheduler({ appointments: [TONIGHT] });
    await store.commit(() => [putRecord('earnings', buildEarningEntry())]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves a notification that is due for the operating system to deliver', async () => {
    const { services } = await launchScheduler({ appointments: [TONIGHT] });
    services.clock.setNow(toInstant('2027-02-05T19:45'));
    await returnToForeground(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });

  it('submits everything again at a cold start', async () => {
    const { services, stop } = await launchScheduler({ appointments: [TONIGHT] });
    stop();
    services.notifier.pending.clear();
    await startScheduler(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });

  it("keeps 60 pending, tonight's included, with 300 overdue clients over 10 launches", async () => {
    const weekdays = [1, 2, 3, 4, 6];
    const services = await createSeededServices({
      clients: buildClients(300).map((client) => ({ ...client, createdAt: '2026-01-01T12:00:00.000Z' })),
      repeatRules: weekdays.map((weekday) => buildRepeatRule({ id: `rule-${weekday}`, weekdays: [weekday] })),
      appointments: [
        TONIGHT,
        ...weekdays.map((weekday) => ({
          ...TONIGHT,
          id: `shift-${weekday}`,
          repeatRuleId: `rule-${weekday}`,
        })),
      ],
    });
    for (let launchCount = 0; launchCount < 10; launchCount++) (await startScheduler(services)).stop();
    expect(services.notifier.pending.size).toBe(60);
    expect(new Set(listPendingTimes(services)).size).toBe(60);
    expect(services.notifier.pending.has(TONIGHT_ID)).toBe(true);
  });
});

describe('failures', () => {
  it('schedules the other items when one is refused, and retries it later', async () => {
    const services = await createSeededServices({ appointments: [TONIGHT, TOMORROW] });
    services.notifier.refusedIds.add(TONIGHT_ID);
    await startScheduler(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-06T19:45']);
    expect(services.errorLog.errors).toHaveLength(1);

    services.notifier.refusedIds.clear();
    await returnToForeground(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45', '2027-02-06T19:45']);
  });

  it('leaves notifications alone after a failed read', async () => {
    const { services, stop } = await launchScheduler({ appointments: [TONIGHT] });
    stop();
    services.keyValueStorage.faults.failsReads = true;
    await startScheduler(services);
    await returnToForeground(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });

  it('schedules a no-contact reminder whose time cannot be stored, and tries the write once', async () => {
    const services = await createSeededServices({ clients: [CLIENT] });
    services.keyValueStorage.faults.failsWrites = true;
    await startScheduler(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T10:00']);
    expect(services.errorLog.errors).toHaveLength(1);
  });

  it("schedules once permission is granted in the phone's settings", async () => {
    const services = await createSeededServices({ appointments: [TONIGHT] });
    services.notifier.permission = 'denied';
    await startScheduler(services);
    services.notifier.permission = 'granted';
    await returnToForeground(services);
    expect(listPendingTimes(services)).toEqual(['2027-02-05T19:45']);
  });
});

describe('no-contact reminders', () => {
  it('sends one, then waits the threshold again without changing the last contact', async () => {
    const { store, services } = await launchScheduler({ clients: [CLIENT] }, '2027-02-03T09:30');
    services.notifier.fire('noContact/2027-02-03/client-1');
    services.clock.setNow(toInstant('2027-02-04T09:00'));
    await returnToForeground(services);
    expect(listPendingTimes(services)).toEqual(['2027-03-05T10:00']);
    expect(findRecord(store.state.getState().dataset.clients, 'client-1')).toMatchObject({
      lastContactAt: '2027-01-04T14:00:00.000Z',
      nextNoContactReminderAt: '2027-03-05T10:00',
    });
  });

  it('restarts the threshold when contact is logged', async () => {
    const { store, services } = await launchScheduler({ clients: [CLIENT] }, '2027-01-30T21:00');
    expect(listPendingTimes(services)).toEqual(['2027-02-03T10:00']);
    await commitAndRefill(store, [putRecord('clients', markContacted(CLIENT, services.clock.getNow()))]);
    expect(listPendingTimes(services)).toEqual(['2027-03-02T10:00']);
  });

  it('recalculates when the threshold changes', async () => {
    const { store, services } = await launchScheduler({ clients: [CLIENT] }, '2027-01-05T09:00');
    await setNoContactDays(store, 14);
    await jest.runAllTimersAsync();
    expect(listPendingTimes(services)).toEqual(['2027-01-18T10:00']);
  });
});

describe('merged client reminders', () => {
  it.each([
    ['generic', 'You have an upcoming item.'],
    ['detailed', '4 client reminders are waiting.'],
  ] as const)('in %s style read "%s"', async (notificationStyle, body) => {
    const { services } = await launchScheduler({ clients: buildClients(4), settings: { notificationStyle } });
    expect([...services.notifier.pending.values()]).toMatchObject([{ body }]);
  });
});

describe('delivered notifications', () => {
  const records: DatasetOverrides = {
    appointments: [TONIGHT],
    clients: [CLIENT],
    settings: { notificationStyle: 'detailed' },
  };

  it.each<[string, Change, number]>([
    ['the switch to generic text', [patchSettings({ notificationStyle: 'generic' })], 0],
    ['a client deletion', [removeRecord('clients', 'client-1')], 0],
    ['a client import', buildClients(3).map((client) => putRecord('clients', client)), 0],
    ['one new client', [putRecord('clients', { ...CLIENT, id: 'client-2' })], 1],
    ['an appointment edit', [putRecord('appointments', TOMORROW)], 1],
  ])('are dismissed or kept after %s', async (_description, change, expectedCount) => {
    const { store, services } = await launchScheduler(records);
    services.notifier.fire(TONIGHT_ID);
    await commitAndRefill(store, change);
    expect(services.notifier.delivered).toHaveLength(expectedCount);
  });

  it('are dismissed by discreet mode even when its write fails', async () => {
    const { store, services } = await launchScheduler(records);
    services.notifier.fire(TONIGHT_ID);
    services.keyValueStorage.faults.failsWrites = true;
    await setDiscreet(store, true);
    expect(services.notifier.delivered).toEqual([]);
  });
});
