import { type AppointmentDraft, createDraft } from '@/lib/domain/appointment-draft';
import { findRecord } from '@/lib/domain/collection';
import { createSnapshot, type Snapshot } from '@/lib/domain/dataset';
import { getMonthRange } from '@/lib/domain/dates';
import { getOccurrenceKey, listOccurrences, type Occurrence } from '@/lib/domain/occurrences';
import type { SeriesScope } from '@/lib/domain/series';
import {
  buildAppointment,
  buildClients,
  buildEarningEntry,
  buildMemo,
  buildVisit,
} from '@/tests/support/builders';
import { buildDraft, buildSeries } from '@/tests/support/calendar-builders';
import { createTestStore } from '@/tests/support/test-store';

import type { AppStore, CommitResult } from './app-store';
import { addAppointment, copyOccurrence, deleteOccurrence, editOccurrence } from './appointment-actions';

function getSnapshot(store: AppStore): Snapshot {
  return createSnapshot(store.state.getState().dataset);
}

function listFebruary(store: AppStore): Occurrence[] {
  return listOccurrences(store.state.getState().dataset, getMonthRange('2027-02'));
}

/** Lists February's occurrences as `DD HH:mm`, with any status other than planned. */
function listStarts(store: AppStore): string[] {
  return listFebruary(store).map(({ startAt, appointment: { status } }) =>
    `${startAt.slice(8).replace('T', ' ')} ${status === 'planned' ? '' : status}`.trim(),
  );
}

function getOccurrence(store: AppStore, date: string): Occurrence {
  return listFebruary(store).filter((occurrence) => occurrence.date === date)[0];
}

function editOnDate(
  store: AppStore,
  date: string,
  scope: SeriesScope,
  patch: Partial<AppointmentDraft>,
): Promise<CommitResult> {
  const occurrence = getOccurrence(store, date);
  const rule = findRecord(store.state.getState().dataset.repeatRules, occurrence.appointment.repeatRuleId);
  const draft = { ...createDraft(occurrence, rule), ...patch };
  return editOccurrence(store, getOccurrenceKey(occurrence), draft, scope);
}

function deleteOnDate(store: AppStore, date: string, scope: SeriesScope): Promise<CommitResult> {
  return deleteOccurrence(store, getOccurrenceKey(getOccurrence(store, date)), scope);
}

describe('addAppointment', () => {
  it.each([
    ['02:00', '2027-02-06T02:00'],
    ['20:00', '2027-02-06T20:00'],
    ['20:01', '2027-02-05T20:01'],
  ])('stores a start of 20:00 and an end of %s as ending at %s', async (endTime, endAt) => {
    const { store } = await createTestStore();

    await addAppointment(store, buildDraft({ endTime }));

    expect(getSnapshot(store).appointments).toMatchObject([{ startAt: '2027-02-05T20:00', endAt }]);
  });

  it('applies the status of a new series to its first date only', async () => {
    const { store } = await createTestStore();

    await addAppointment(store, buildDraft({ weekdays: [5], untilDate: '2027-02-12', status: 'done' }));

    expect(listStarts(store)).toEqual(['05 20:00 done', '12 20:00']);
  });
});

describe('editOccurrence in a series', () => {
  it('keeps a deleted and a moved occurrence when all are changed', async () => {
    const { store } = await createTestStore(buildSeries());

    await deleteOnDate(store, '2027-02-08', 'this');
    await editOnDate(store, '2027-02-15', 'this', { startTime: '21:00' });
    await editOnDate(store, '2027-02-22', 'all', { startTime: '19:00' });

    expect(listStarts(store)).toEqual(['01 19:00', '15 21:00', '22 19:00']);
  });

  it('moves one occurrence to another date', async () => {
    const { store } = await createTestStore(buildSeries());

    await editOnDate(store, '2027-02-08', 'this', { date: '2027-02-10', weekdays: [3] });

    expect(listStarts(store)).toEqual(['01 20:00', '10 20:00', '15 20:00', '22 20:00']);
  });

  it('cancels one occurrence', async () => {
    const { store } = await createTestStore(buildSeries({ untilDate: '2027-02-15' }));

    await editOnDate(store, '2027-02-08', 'this', { status: 'cancelled' });

    expect(listStarts(store)).toEqual(['01 20:00', '08 20:00 cancelled', '15 20:00']);
  });

  it('keeps later exceptions when this and following are changed', async () => {
    const { store } = await createTestStore(buildSeries({ exceptions: ['2027-02-15'] }));

    await editOnDate(store, '2027-02-08', 'following', { startTime: '19:00' });

    expect(listStarts(store)).toEqual(['01 20:00', '08 19:00', '22 19:00']);
  });

  it('leaves no empty rule when this and following start at the first occurrence', async () => {
    const { store } = await createTestStore(buildSeries());

    await editOnDate(store, '2027-02-01', 'following', { startTime: '19:00' });

    expect(getSnapshot(store).repeatRules).toHaveLength(1);
    expect(getSnapshot(store).appointments).toMatchObject([{ startAt: '2027-02-01T19:00' }]);
  });

  it('keeps a skipped week skipped when all move to another weekday', async () => {
    const { store } = await createTestStore(buildSeries({ exceptions: ['2027-02-08'] }));

    await editOnDate(store, '2027-02-15', 'all', { date: '2027-02-16', weekdays: [2] });

    expect(listStarts(store)).toEqual(['02 20:00', '16 20:00', '23 20:00']);
  });

  it.each(['all', 'following'] as const)(
    'keeps a skipped week skipped when only the weekday changes for %s',
    async (scope) => {
      const { store } = await createTestStore(buildSeries({ exceptions: ['2027-02-08'] }));

      await editOnDate(store, '2027-02-01', scope, { weekdays: [2] });

      expect(listStarts(store)).toEqual(['02 20:00', '16 20:00', '23 20:00']);
    },
  );

  it('adds no second occurrence for a completed one when a fortnightly series moves by a week', async () => {
    const { store } = await createTestStore(buildSeries({ intervalWeeks: 2 }));
    await editOnDate(store, '2027-02-01', 'this', { status: 'done' });

    await editOnDate(store, '2027-02-15', 'all', { date: '2027-02-22' });

    expect(listStarts(store)).toEqual(['01 20:00 done', '22 20:00']);
  });

  it('keeps the alternate weeks of a fortnightly series that moves from Sunday to Monday', async () => {
    const { store } = await createTestStore(buildSeries({ weekdays: [0], intervalWeeks: 2 }));

    await editOnDate(store, '2027-02-21', 'all', { date: '2027-02-22', weekdays: [1] });

    expect(listStarts(store)).toEqual(['08 20:00', '22 20:00']);
  });

  it.each([
    ['following', ['01 20:00', '08 20:00', '15 20:00']],
    ['all', ['15 20:00']],
  ] as const)('turns the repeat off for the scope %s', async (scope, expected) => {
    const { store } = await createTestStore(buildSeries());

    await editOnDate(store, '2027-02-15', scope, { weekdays: [] });

    expect(listStarts(store)).toEqual(expected);
  });

  it('saves the draft as a new appointment when its occurrence was deleted meanwhile', async () => {
    const { store } = await createTestStore();

    await editOccurrence(store, { appointmentId: 'deleted', date: '2027-02-05' }, buildDraft(), 'this');

    expect(listStarts(store)).toEqual(['05 20:00']);
  });
});

describe('editOccurrence of a single appointment', () => {
  const link = { clientId: 'client-1', appointmentId: 'appointment-1' };
  const completed = {
    clients: buildClients(2),
    appointments: [buildAppointment({ clientId: 'client-1', status: 'done' })],
    visits: [buildVisit({ ...link, at: '2027-02-05T20:00' })],
    memos: [buildMemo(link)],
    earnings: [buildEarningEntry({ ...link, date: '2027-02-05' })],
  };

  it('turns it into a series', async () => {
    const { store } = await createTestStore({ appointments: [buildAppointment()] });

    await editOnDate(store, '2027-02-05', 'this', { weekdays: [5], intervalWeeks: 2 });

    expect(listStarts(store)).toEqual(['05 20:00', '19 20:00']);
  });

  it('keeps its visit on that date alone when a completed one starts repeating', async () => {
    const { store } = await createTestStore(completed);

    await editOnDate(store, '2027-02-05', 'this', { weekdays: [5], intervalWeeks: 2 });

    expect(listStarts(store)).toEqual(['05 20:00 done', '19 20:00']);
    expect(getOccurrence(store, '2027-02-05').appointment.id).toBe('appointment-1');
    expect(getSnapshot(store).visits).toMatchObject([link]);
  });

  it('carries a corrected date and client over to its visit, memo and earnings', async () => {
    const { store } = await createTestStore(completed);

    await editOnDate(store, '2027-02-05', 'this', { date: '2027-02-04', clientId: 'client-2' });

    expect(getSnapshot(store)).toMatchObject({
      visits: [{ at: '2027-02-04T20:00', clientId: 'client-2' }],
      memos: [{ clientId: 'client-2' }],
      earnings: [{ date: '2027-02-04', clientId: 'client-2', amount: '250.00' }],
    });
  });

  it('records its sales as a visit when the client is added after completion', async () => {
    const { store } = await createTestStore({
      clients: buildClients(1),
      appointments: [buildAppointment({ type: 'reservation', status: 'done' })],
      earnings: [buildEarningEntry({ appointmentId: 'appointment-1' })],
    });

    await editOnDate(store, '2027-02-05', 'this', { clientId: 'client-1' });

    expect(getSnapshot(store).visits).toMatchObject([
      { clientId: 'client-1', appointmentId: 'appointment-1', at: '2027-02-05T20:00', spent: '250.00' },
    ]);
  });

  it('keeps the visit and earnings when it is deleted', async () => {
    const { store } = await createTestStore(completed);

    await deleteOnDate(store, '2027-02-05', 'this');

    expect(getSnapshot(store)).toMatchObject({
      appointments: [],
      visits: [{ appointmentId: undefined }],
      earnings: [{ amount: '250.00', appointmentId: undefined }],
    });
  });
});

describe('deleteOccurrence', () => {
  it('keeps the earlier days of the same week when this and following are deleted', async () => {
    const { store } = await createTestStore(buildSeries({ weekdays: [1, 3, 5] }));

    await deleteOnDate(store, '2027-02-12', 'following');

    expect(listStarts(store)).toEqual(['01 20:00', '03 20:00', '05 20:00', '08 20:00', '10 20:00']);
  });

  it('keeps an occurrence that was edited separately when all are deleted', async () => {
    const { store } = await createTestStore(buildSeries());
    await editOnDate(store, '2027-02-08', 'this', { status: 'done' });

    await deleteOnDate(store, '2027-02-15', 'all');

    expect(listStarts(store)).toEqual(['08 20:00 done']);
  });

  it('removes a series with its last occurrence', async () => {
    const { store } = await createTestStore(buildSeries({ untilDate: '2027-02-01' }));

    await deleteOnDate(store, '2027-02-01', 'this');

    expect(getSnapshot(store)).toMatchObject({ appointments: [], repeatRules: [] });
  });

  it.each(['this', 'following', 'all'] as const)('is undone for the scope %s', async (scope) => {
    const { store } = await createTestStore(buildSeries());

    const result = await deleteOnDate(store, '2027-02-08', scope);
    await (result.ok && result.undo());

    expect(result.ok).toBe(true);
    expect(listStarts(store)).toEqual(['01 20:00', '08 20:00', '15 20:00', '22 20:00']);
  });
});

describe('copyOccurrence', () => {
  it('creates planned copies that keep the overnight end', async () => {
    const appointment = buildAppointment({ status: 'done' });
    const { store } = await createTestStore({ appointments: [appointment] });

    await copyOccurrence(store, getOccurrence(store, '2027-02-05'), ['2027-02-09', '2027-02-28']);

    expect(listStarts(store)).toEqual(['05 20:00 done', '09 20:00', '28 20:00']);
    expect(getOccurrence(store, '2027-02-28').endAt).toBe('2027-03-01T02:00');
  });
});
