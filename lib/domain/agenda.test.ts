import { buildAppointment, buildDataset } from '@/tests/support/builders';
import { buildSeries } from '@/tests/support/calendar-builders';

import type { Dataset } from './dataset';
import { countElapsedMinutes, getMonthRange } from './dates';
import { countAppointments, createAgenda } from './agenda';
import { createTimeSpan, listOccurrences } from './occurrences';

/** Lists the month's items by date, with `+` after a continuation. */
function listItemDates(dataset: Dataset, month: string): string[] {
  return [...createAgenda(dataset, getMonthRange(month))]
    .flatMap(([date, items]) =>
      items.map(({ isContinuation }) => `${date.slice(5)}${isContinuation ? '+' : ''}`),
    )
    .sort();
}

describe('createAgenda', () => {
  it('continues the last occurrence of an overnight series past its end date', () => {
    const dataset = buildDataset(
      buildSeries(
        { weekdays: [0], startDate: '2027-02-07', untilDate: '2027-02-21' },
        { startAt: '2027-02-07T22:00', endAt: '2027-02-08T03:00' },
      ),
    );

    expect(listItemDates(dataset, '2027-02')).toEqual([
      '02-07',
      '02-08+',
      '02-14',
      '02-15+',
      '02-21',
      '02-22+',
    ]);
  });

  it('shows nothing on the next day for an appointment that ends at midnight', () => {
    const span = createTimeSpan('2027-02-05', '19:00', '00:00');

    expect(countElapsedMinutes(span.startAt, span.endAt)).toBe(300);
    expect(listItemDates(buildDataset({ appointments: [buildAppointment(span)] }), '2027-02')).toEqual([
      '02-05',
    ]);
  });

  it('shows a shift across the month end in both months and counts it in the first', () => {
    const dataset = buildDataset({
      appointments: [buildAppointment(createTimeSpan('2027-01-31', '20:00', '02:00'))],
    });

    expect(listItemDates(dataset, '2027-01')).toEqual(['01-31']);
    expect(listItemDates(dataset, '2027-02')).toEqual(['02-01+']);
    expect(countAppointments(createAgenda(dataset, getMonthRange('2027-01')).get('2027-01-31') ?? [])).toBe(
      1,
    );
    expect(countAppointments(createAgenda(dataset, getMonthRange('2027-02')).get('2027-02-01') ?? [])).toBe(
      0,
    );
  });

  it('lists a cancelled appointment without counting it', () => {
    const dataset = buildDataset({ appointments: [buildAppointment({ status: 'cancelled' })] });

    const items = createAgenda(dataset, getMonthRange('2027-02')).get('2027-02-05') ?? [];

    expect(items).toHaveLength(1);
    expect(countAppointments(items)).toBe(0);
  });
});

describe('daylight saving in New York', () => {
  it('keeps a weekly 20:00 at 20:00', () => {
    const dataset = buildDataset(
      buildSeries({ weekdays: [6], startDate: '2027-03-06', untilDate: '2027-03-20' }),
    );

    const starts = listOccurrences(dataset, getMonthRange('2027-03')).map(({ startAt }) => startAt);

    expect(starts).toEqual(['2027-03-06T20:00', '2027-03-13T20:00', '2027-03-20T20:00']);
  });

  it.each([
    ['2027-11-06', '2027-11-07T04:00', 9],
    ['2027-03-13', '2027-03-14T04:00', 7],
  ])('ends 20:00 to 04:00 on %s at %s, after %i hours', (date, expectedEndAt, hourCount) => {
    const { startAt, endAt } = createTimeSpan(date, '20:00', '04:00');

    expect(endAt).toBe(expectedEndAt);
    expect(countElapsedMinutes(startAt, endAt) / 60).toBe(hourCount);
  });
});
