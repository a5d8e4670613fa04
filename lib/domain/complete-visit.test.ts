import {
  buildAppointment,
  buildClient,
  buildDataset,
  buildEarningEntry,
  buildVenue,
} from '@/tests/support/builders';
import { buildSeries } from '@/tests/support/calendar-builders';

import { applyChange } from './apply-change';
import { createCompletionChange } from './complete-visit';
import { createSnapshot, type Dataset } from './dataset';
import { toInstant } from './dates';
import { sortEntries } from './earnings';
import { createOccurrence } from './occurrences';
import { createUndoChange } from './undo';
import { canComplete, listNightEntries, type VisitCompletion } from './visit-completion';

const reservation = buildAppointment({
  type: 'reservation',
  clientId: 'client-1',
  venueId: 'venue-1',
  endAt: '2027-02-05T22:00',
});
const booked = buildDataset({
  appointments: [reservation],
  clients: [buildClient()],
  venues: [buildVenue()],
});
let idCount = 0;

function applyCompletion(
  dataset: Dataset,
  values: Partial<VisitCompletion>,
  { now = '2027-02-05T21:30', appointmentId = 'appointment-1', date = '2027-02-05' } = {},
): ReturnType<typeof applyChange> {
  const completion = { memo: '', endTime: '22:00', rebookingWeeks: null, ...values };
  const context = { now: toInstant(now), createId: () => `id-${1000 + idCount++}` };
  return applyChange(dataset, createCompletionChange(dataset, { appointmentId, date }, completion, context));
}

describe('createCompletionChange', () => {
  const values = { sales: '300.00', tip: '40.00', commission: '30.00', memo: 'Moving house' };

  it('marks the appointment done and records the visit, earnings, memo and contact', () => {
    const snapshot = createSnapshot(applyCompletion(booked, values).dataset);

    const link = { appointmentId: 'appointment-1', clientId: 'client-1' };
    expect(snapshot).toMatchObject({
      appointments: [{ status: 'done' }],
      visits: [{ ...link, at: '2027-02-05T20:00', venueId: 'venue-1', spent: '300.00' }],
      memos: [{ ...link, text: 'Moving house' }],
      clients: [{ lastContactAt: '2027-02-06T02:30:00.000Z' }],
    });
    expect(sortEntries(snapshot.earnings)).toMatchObject([
      { ...link, kind: 'sales', amount: '300.00', date: '2027-02-05', venueId: 'venue-1' },
      { ...link, kind: 'tip', amount: '40.00' },
      { ...link, kind: 'commission', amount: '30.00', payoutStatus: 'pending' },
    ]);
  });

  it.each([
    ['during the shift', '00:30', 'venue-1', '2027-01-31'],
    ['just after the shift, with no venue', '02:30', undefined, '2027-01-31'],
    ['at another venue', '00:30', 'venue-2', '2027-02-01'],
    ['the next day', '13:00', 'venue-1', '2027-02-01'],
  ])('dates the earnings of a visit %s (%s, %s) on %s', (_description, time, venueId, expected) => {
    const dataset = buildDataset({
      appointments: [
        buildAppointment({
          id: 'shift',
          startAt: '2027-01-31T20:00',
          endAt: '2027-02-01T02:00',
          venueId: 'venue-1',
        }),
        { ...reservation, startAt: `2027-02-01T${time}`, endAt: '2027-02-01T22:00', venueId },
      ],
    });

    const completed = applyCompletion(dataset, { sales: '300.00' }, { date: '2027-02-01' }).dataset;

    expect(createSnapshot(completed).earnings).toMatchObject([{ date: expected }]);
  });

  it('is reversed whole by one undo', () => {
    const { dataset, revisions } = applyCompletion(booked, { ...values, rebookingWeeks: 2 });

    const undone = applyChange(dataset, createUndoChange(dataset, revisions)).dataset;

    expect(createSnapshot(undone)).toEqual(createSnapshot(booked));
  });

  it('edits and removes the earlier records when completed again', () => {
    const first = applyCompletion(booked, values).dataset;

    const second = applyCompletion(first, { sales: '350.00' }).dataset;

    expect(createSnapshot(second)).toMatchObject({
      visits: [{ spent: '350.00' }],
      earnings: [{ kind: 'sales', amount: '350.00' }],
      memos: [],
    });
  });

  it.each([
    [undefined, '2027-02-06T03:00:00.000Z'],
    ['2027-02-10T12:00:00.000Z', '2027-02-10T12:00:00.000Z'],
  ])('changes a last contact of %s to %s when completed weeks later', (lastContactAt, expected) => {
    const dataset = buildDataset({ appointments: [reservation], clients: [buildClient({ lastContactAt })] });

    const completed = applyCompletion(dataset, {}, { now: '2027-02-25T12:00' }).dataset;

    expect(createSnapshot(completed).clients[0].lastContactAt).toBe(expected);
  });

  it('takes one occurrence out of its series, with its actual end', () => {
    const target = { appointmentId: 'series', date: '2027-02-08', now: '2027-02-09T01:00' };

    const { dataset } = applyCompletion(
      buildDataset(buildSeries()),
      { endTime: '00:45', tip: '90.00' },
      target,
    );

    const { appointments, repeatRules, earnings } = createSnapshot(dataset);
    const done = appointments.filter(({ status }) => status === 'done');
    expect(done).toMatchObject([
      { startAt: '2027-02-08T20:00', endAt: '2027-02-09T00:45', repeatRuleId: undefined },
    ]);
    expect(repeatRules).toMatchObject([{ exceptions: ['2027-02-08'] }]);
    expect(earnings).toMatchObject([{ date: '2027-02-08', appointmentId: done[0].id }]);
  });

  it.each([
    ['2027-02-06T01:00', '2027-02-26T20:00'],
    ['2027-03-08T12:00', '2027-03-26T20:00'],
  ])('books three weeks on, when completed at %s, for %s', (now, startAt) => {
    const { dataset } = applyCompletion(booked, { rebookingWeeks: 3 }, { now });

    const planned = createSnapshot(dataset).appointments.filter(({ status }) => status === 'planned');
    expect(planned).toMatchObject([{ startAt, type: 'reservation', clientId: 'client-1' }]);
  });
});

describe('canComplete', () => {
  it.each([
    ['2027-02-05T19:59', 'planned', false],
    ['2027-02-05T20:00', 'planned', true],
    ['2027-02-05T20:00', 'cancelled', false],
  ] as const)('at %s, for a %s appointment from 20:00, is %s', (now, status, expected) => {
    expect(canComplete(createOccurrence(buildAppointment({ status }), '2027-02-05'), now)).toBe(expected);
  });
});

describe('listNightEntries', () => {
  it('lists what was logged before and after midnight, and nothing from elsewhere or from the next evening', () => {
    const shift = buildAppointment({ venueId: 'venue-1' });
    const earnings = [
      buildEarningEntry({ id: 'evening', date: '2027-02-05' }),
      buildEarningEntry({ id: 'own', date: '2027-02-05', appointmentId: shift.id }),
      buildEarningEntry({ id: 'other-venue', date: '2027-02-05', venueId: 'venue-2' }),
      buildEarningEntry({ id: 'after-midnight', date: '2027-02-06', createdAt: '2027-02-06T06:00:00.000Z' }),
      buildEarningEntry({ id: 'next-evening', date: '2027-02-06', createdAt: '2027-02-07T02:00:00.000Z' }),
    ];

    const entries = listNightEntries(
      buildDataset({ appointments: [shift], earnings }),
      createOccurrence(shift, '2027-02-05'),
    );

    expect(entries.map(({ id }) => id)).toEqual(['evening', 'after-midnight']);
  });
});
