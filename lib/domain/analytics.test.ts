import fc from 'fast-check';

import { EARNING_KINDS } from '@/constants/record-kinds';
import { buildDataset, buildEarningEntry } from '@/tests/support/builders';

import { type Analytics, calculateAnalytics } from './analytics';
import type { Dataset } from './dataset';
import { addDays } from './dates';
import { groupEntriesByDay, listMonthEntries } from './earnings';
import { fromHundredths } from './money';
import type { EarningEntry } from './records';

function analyzeQuarter(overrides: Partial<EarningEntry>[]): Analytics {
  const earnings = overrides.map((fields, index) => buildEarningEntry({ id: `entry-${index}`, ...fields }));
  return calculateAnalytics(buildDataset({ earnings }), { endMonth: '2027-02', monthCount: 3 });
}

describe('calculateAnalytics', () => {
  it('lists every month of the period and none outside it', () => {
    const dates = ['2026-11-30', '2026-12-01', '2027-02-28', '2027-03-01'];
    expect(analyzeQuarter(dates.map((date) => ({ date, amount: '10.00' }))).byMonth).toEqual([
      { month: '2026-12', total: 1000 },
      { month: '2027-01', total: 0 },
      { month: '2027-02', total: 1000 },
    ]);
  });

  it('ranks venues and keeps the entries without one', () => {
    const { byVenue } = analyzeQuarter([
      { venueId: 'a', amount: '1.00' },
      { amount: '2.00' },
      { venueId: 'b', amount: '3.00' },
    ]);
    expect(byVenue).toEqual([
      { id: 'b', total: 300 },
      { id: undefined, total: 200 },
      { id: 'a', total: 100 },
    ]);
  });

  it('ranks the five clients with the largest totals', () => {
    const clientEntries = [1, 2, 3, 4, 5, 6].map((value) => ({
      clientId: `c${value}`,
      amount: `${value}.00`,
    }));
    const { topClients } = analyzeQuarter([...clientEntries, { amount: '900.00' }]);
    expect(topClients.map(({ id }) => id)).toEqual(['c6', 'c5', 'c4', 'c3', 'c2']);
  });

  it('splits commissions into paid and pending', () => {
    const analytics = analyzeQuarter([
      { kind: 'commission', payoutStatus: 'paid', amount: '40.00' },
      { kind: 'commission', payoutStatus: 'pending', amount: '16.50' },
      { kind: 'tip', amount: '99.00' },
    ]);
    expect(analytics).toMatchObject({
      paidTotal: 4000,
      pendingTotal: 1650,
      pendingEntries: [{ id: 'entry-1' }],
    });
  });
});

describe('the totals of any month', () => {
  const MONTH = '2027-02';
  const entryListArbitrary = fc.array(
    fc.record({
      date: fc.integer({ min: -5, max: 33 }).map((dayCount) => addDays('2027-02-01', dayCount)),
      kind: fc.constantFrom(...EARNING_KINDS),
      venueId: fc.constantFrom('a', 'b', 'c', undefined),
      hundredths: fc.integer({ min: 0, max: 99_999_999_999 }),
    }),
    { maxLength: 120, size: 'max' },
  );

  function analyzeMonth(dataset: Dataset): Analytics {
    return calculateAnalytics(dataset, { endMonth: MONTH, monthCount: 1 });
  }

  it.each<[string, (dataset: Dataset) => number[]]>([
    ['day', (dataset) => groupEntriesByDay(listMonthEntries(dataset, MONTH)).map(({ total }) => total)],
    ['kind', (dataset) => Object.values(analyzeMonth(dataset).byKind)],
    ['venue', (dataset) => analyzeMonth(dataset).byVenue.map(({ total }) => total)],
    ['month', (dataset) => analyzeMonth(dataset).byMonth.map(({ total }) => total)],
  ])('by %s sum exactly to the month total', (_, listTotals) => {
    fc.assert(
      fc.property(entryListArbitrary, (samples) => {
        const earnings = samples.map(({ hundredths, ...fields }, index) =>
          buildEarningEntry({ ...fields, id: `entry-${index}`, amount: fromHundredths(hundredths) }),
        );
        const expectedTotal = samples
          .filter(({ date }) => date.startsWith(MONTH))
          .reduce((sum, { hundredths }) => sum + BigInt(hundredths), 0n);
        const totals = listTotals(buildDataset({ earnings }));
        expect(totals.reduce((sum, total) => sum + BigInt(total), 0n)).toBe(expectedTotal);
      }),
      { seed: 1 },
    );
  });
});
