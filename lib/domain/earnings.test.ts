import { buildDataset, buildEarningEntry } from '@/tests/support/builders';

import { groupEntriesByDay, listEntries } from './earnings';

describe('listEntries', () => {
  it('includes both ends of a range that spans months, oldest first', () => {
    const earnings = ['2027-02-16', '2027-02-15', '2027-01-16', '2027-01-15'].map((date) =>
      buildEarningEntry({ id: date, date }),
    );
    const entries = listEntries(buildDataset({ earnings }), {
      startDate: '2027-01-16',
      endDate: '2027-02-15',
    });
    expect(entries.map((entry) => entry.date)).toEqual(['2027-01-16', '2027-02-15']);
  });
});

describe('groupEntriesByDay', () => {
  it('puts the newest day and entry first, with a total for each day', () => {
    const days = groupEntriesByDay([
      buildEarningEntry({
        id: 'b',
        date: '2027-02-04',
        amount: '1.10',
        createdAt: '2027-02-04T20:00:00.000Z',
      }),
      buildEarningEntry({
        id: 'c',
        date: '2027-02-02',
        amount: '5.00',
        createdAt: '2027-02-05T09:00:00.000Z',
      }),
      buildEarningEntry({
        id: 'a',
        date: '2027-02-04',
        amount: '2.20',
        createdAt: '2027-02-04T21:00:00.000Z',
      }),
    ]);
    expect(days).toMatchObject([
      { date: '2027-02-04', total: 330, entries: [{ id: 'a' }, { id: 'b' }] },
      { date: '2027-02-02', total: 500, entries: [{ id: 'c' }] },
    ]);
  });
});
