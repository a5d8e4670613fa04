import {
  buildAppointment,
  buildClient,
  buildClients,
  buildDataset,
  buildRepeatRule,
  type DatasetOverrides,
} from '@/tests/support/builders';

import { toInstant } from './dates';
import { getNotificationTarget, type PlannedNotification, planNotifications } from './notification-plan';
import { listReminders, type Reminder } from './reminders';

const NOW = '2027-02-05T09:00';
const SERIES = buildAppointment({ id: 'series', repeatRuleId: 'rule-1', reminderMinutes: 60 });
const LONG_AGO = '2026-06-01T12:00:00.000Z';

function listFireTimes(kind: Reminder['kind'], overrides: DatasetOverrides, nowAt = NOW): string[] {
  return listReminders(buildDataset(overrides), toInstant(nowAt))
    .filter((reminder) => reminder.kind === kind)
    .map((reminder) => reminder.fireAt);
}

function createPlan(overrides: DatasetOverrides, nowAt = NOW): PlannedNotification[] {
  return planNotifications(listReminders(buildDataset(overrides), toInstant(nowAt)), toInstant(nowAt));
}

describe('appointment reminders', () => {
  it.each([
    [15, '2027-02-05T19:45'],
    [60, '2027-02-05T19:00'],
    [1440, '2027-02-04T20:00'],
  ] as const)('fires %i minutes before the start', (reminderMinutes, expected) => {
    const appointments = [buildAppointment({ reminderMinutes })];
    expect(listFireTimes('appointment', { appointments }, '2027-02-04T09:00')).toEqual([expected]);
  });

  it('omits appointments that are cancelled, done or have no reminder', () => {
    const appointments = [
      buildAppointment({ id: 'cancelled', reminderMinutes: 15, status: 'cancelled' }),
      buildAppointment({ id: 'done', reminderMinutes: 15, status: 'done' }),
      buildAppointment({ id: 'silent' }),
    ];
    expect(listFireTimes('appointment', { appointments })).toEqual([]);
  });

  it('skips a deleted occurrence and keeps the next one', () => {
    const repeatRules = [buildRepeatRule({ exceptions: ['2027-02-08'] })];
    expect(listFireTimes('appointment', { appointments: [SERIES], repeatRules })[0]).toBe('2027-02-15T19:00');
  });

  it('stays at 19:00 across the start of daylight saving', () => {
    const repeatRules = [buildRepeatRule({ weekdays: [6], startDate: '2027-03-06' })];
    const plan = createPlan({ appointments: [SERIES], repeatRules }, '2027-03-07T09:00');
    expect(plan.slice(0, 2).map(({ fireAt }) => fireAt.toISOString())).toEqual([
      '2027-03-14T00:00:00.000Z',
      '2027-03-20T23:00:00.000Z',
    ]);
  });

  it('keeps the wall-clock time of a one-day reminder across daylight saving', () => {
    const span = { startAt: '2027-03-14T20:00', endAt: '2027-03-14T22:00' };
    const appointments = [buildAppointment({ ...span, reminderMinutes: 1440 })];
    expect(listFireTimes('appointment', { appointments })).toEqual(['2027-03-13T20:00']);
  });

  it('fires one elapsed hour before a start that follows the repeated hour', () => {
    const span = { startAt: '2027-11-07T02:30', endAt: '2027-11-07T04:00' };
    const [notification] = createPlan({ appointments: [buildAppointment({ ...span, reminderMinutes: 60 })] });
    expect(notification.fireAt.toISOString()).toBe('2027-11-07T06:30:00.000Z');
  });

  it('lists a passed reminder for the rest of its day and does not send it', () => {
    const overrides = { appointments: [buildAppointment({ reminderMinutes: 15 })] };
    expect(listFireTimes('appointment', overrides, '2027-02-05T23:59')).toEqual(['2027-02-05T19:45']);
    expect(createPlan(overrides, '2027-02-05T23:59')).toEqual([]);
    expect(listFireTimes('appointment', overrides, '2027-02-06T00:00')).toEqual([]);
  });
});

describe('birthday reminders', () => {
  const clients = [buildClient({ birthday: { month: 2, day: 29 } })];

  it('counts back from 28 February in a common year', () => {
    expect(listFireTimes('birthday', { clients })).toEqual(['2027-02-25T10:00']);
  });

  it("adds next year's reminder once today's has passed", () => {
    expect(listFireTimes('birthday', { clients }, '2027-02-25T10:00')).toEqual([
      '2027-02-25T10:00',
      '2028-02-26T10:00',
    ]);
  });

  it('follows the lead time and the reminder time across the new year', () => {
    const overrides = {
      clients: [buildClient({ birthday: { month: 1, day: 2 } })],
      settings: { birthdayLeadDays: 7, reminderTime: '18:30' },
    };
    expect(listFireTimes('birthday', overrides)).toEqual(['2027-12-26T18:30']);
  });
});

describe('no-contact reminders', () => {
  it.each([
    ['09:00', '2027-03-07T10:00'],
    ['21:00', '2027-03-08T10:00'],
  ])('waits the whole threshold after a contact at %s', (time, expected) => {
    const lastContactAt = toInstant(`2027-02-05T${time}`).toISOString();
    const clients = [buildClient({ lastContactAt })];
    expect(listFireTimes('noContact', { clients }, '2027-02-05T22:00')).toEqual([expected]);
  });

  it('counts from creation for a client who was never contacted', () => {
    expect(listFireTimes('noContact', { clients: [buildClient()] })).toEqual(['2027-03-03T10:00']);
  });

  it.each([
    ['2027-02-05T09:59', '2027-02-05T10:00'],
    ['2027-02-05T10:00', '2027-02-06T10:00'],
  ])('at %s, gives an overdue client the next reminder time', (nowAt, expected) => {
    const clients = [buildClient({ lastContactAt: LONG_AGO })];
    expect(listFireTimes('noContact', { clients }, nowAt)).toEqual([expected]);
  });

  it.each(['2027-02-05T10:00', '2027-03-07T10:00'])(
    "lists this morning's reminder and the next when %s is stored",
    (nextNoContactReminderAt) => {
      const clients = [buildClient({ lastContactAt: LONG_AGO, nextNoContactReminderAt })];
      expect(listFireTimes('noContact', { clients }, '2027-02-05T15:00')).toEqual([
        '2027-02-05T10:00',
        '2027-03-07T10:00',
      ]);
    },
  );

  it('moves to tomorrow when the reminder time changes to one that has passed', () => {
    const clients = [buildClient({ lastContactAt: LONG_AGO, nextNoContactReminderAt: '2027-02-05T10:00' })];
    expect(listFireTimes('noContact', { clients, settings: { reminderTime: '08:00' } })).toEqual([
      '2027-02-06T08:00',
    ]);
  });
});

describe('notification plan', () => {
  it('holds the earliest 60 of an endless series', () => {
    const plan = createPlan({ appointments: [SERIES], repeatRules: [buildRepeatRule()] });
    expect(plan).toHaveLength(60);
    expect(plan[59].subject.fireAt).toBe('2028-03-27T19:00');
  });

  it('includes an appointment months ahead that is among the earliest 60', () => {
    const span = { startAt: '2027-12-24T18:00', endAt: '2027-12-24T20:00' };
    const appointments = [SERIES, buildAppointment({ ...span, id: 'dinner', reminderMinutes: 15 })];
    const plan = createPlan({ appointments, repeatRules: [buildRepeatRule()] });
    expect(plan.map(({ id }) => id)).toContain('appointment/2027-12-24/dinner');
  });

  it('sends three client reminders of one minute singly', () => {
    expect(createPlan({ clients: buildClients(3) })).toHaveLength(3);
  });

  it('merges four client reminders of one minute', () => {
    expect(createPlan({ clients: buildClients(4) }).map(({ subject }) => subject)).toEqual([
      { kind: 'clientGroup', fireAt: '2027-03-03T10:00', reminderCount: 4 },
    ]);
  });

  it('resolves each id to the record that it is about', () => {
    const plan = createPlan({
      appointments: [buildAppointment({ reminderMinutes: 15 })],
      clients: [buildClient({ id: 'a/b', birthday: { month: 2, day: 20 } }), ...buildClients(3)],
    });
    expect(plan.map(({ id }) => getNotificationTarget(id))).toEqual([
      { kind: 'appointment', occurrenceKey: { appointmentId: 'appointment-1', date: '2027-02-05' } },
      { kind: 'client', clientId: 'a/b' },
      { kind: 'reminderList' },
    ]);
  });
});
