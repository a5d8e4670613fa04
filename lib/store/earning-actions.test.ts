import { listRecords } from '@/lib/domain/collection';
import type { EntryFields } from '@/lib/domain/earning-form';
import type { EarningEntry } from '@/lib/domain/records';
import { buildAppointment, buildClient, buildEarningEntry, buildVisit } from '@/tests/support/builders';
import { createTestStore, launchStore } from '@/tests/support/test-store';

import type { AppStore } from './app-store';
import { deleteEntry, markCommissionsPaid, saveEntry, saveGoal } from './earning-actions';

const TIP: EntryFields = {
  date: '2027-02-05',
  kind: 'tip',
  amount: '40.00',
  payoutStatus: 'pending',
  note: '',
};

function listStoredEntries(store: AppStore): EarningEntry[] {
  return listRecords(store.state.getState().dataset.earnings);
}

function getPayoutStatuses(store: AppStore): Record<string, string | undefined> {
  return Object.fromEntries(listStoredEntries(store).map((entry) => [entry.id, entry.payoutStatus]));
}

describe('saveEntry', () => {
  it('stores a tip without a payout status', async () => {
    const { store, services } = await createTestStore();
    await saveEntry(store, TIP);
    expect(listStoredEntries(await launchStore(services))).toEqual([
      {
        id: expect.any(String),
        date: '2027-02-05',
        kind: 'tip',
        amount: '40.00',
        note: '',
        createdAt: '2027-02-05T14:00:00.000Z',
      },
    ]);
  });

  it('keeps the appointment link and creation time of an edited entry', async () => {
    const { store } = await createTestStore({
      appointments: [buildAppointment()],
      earnings: [buildEarningEntry({ appointmentId: 'appointment-1' })],
    });
    await saveEntry(store, TIP, 'entry-1');
    expect(listStoredEntries(store)).toMatchObject([
      {
        id: 'entry-1',
        amount: '40.00',
        appointmentId: 'appointment-1',
        createdAt: '2027-02-01T12:00:00.000Z',
      },
    ]);
  });
});

describe('the sales entry of a completed visit', () => {
  const completed = {
    clients: [buildClient()],
    appointments: [buildAppointment({ clientId: 'client-1', status: 'done' })],
    visits: [buildVisit({ appointmentId: 'appointment-1', spent: '250.00' })],
    earnings: [buildEarningEntry({ appointmentId: 'appointment-1' })],
  };

  function getSpent(store: AppStore): string | undefined {
    return listRecords(store.state.getState().dataset.visits)[0].spent;
  }

  it.each([
    ['sales', '40.00'],
    ['tip', undefined],
  ] as const)('when corrected to 40.00 of %s, sets the amount spent to %s', async (kind, expected) => {
    const { store } = await createTestStore(completed);
    await saveEntry(store, { ...TIP, kind }, 'entry-1');
    expect(getSpent(store)).toBe(expected);
  });

  it('leaves the amount spent on the visit when it is deleted', async () => {
    const { store } = await createTestStore(completed);
    await deleteEntry(store, 'entry-1');
    expect(getSpent(store)).toBe('250.00');
  });
});

describe('markCommissionsPaid', () => {
  const earnings = [
    buildEarningEntry({ id: 'first', kind: 'commission', payoutStatus: 'pending' }),
    buildEarningEntry({ id: 'second', kind: 'commission', payoutStatus: 'pending' }),
    buildEarningEntry({ id: 'settled', kind: 'commission', payoutStatus: 'paid' }),
    buildEarningEntry({ id: 'tip', kind: 'tip' }),
  ];

  it('changes only the given pending commissions', async () => {
    const { store } = await createTestStore({ earnings });
    await markCommissionsPaid(store, ['first', 'tip', 'deleted']);
    expect(getPayoutStatuses(store)).toEqual({ first: 'paid', second: 'pending', settled: 'paid' });
  });

  it('leaves an earlier payout paid after an undo', async () => {
    const { store } = await createTestStore({ earnings });
    const result = await markCommissionsPaid(store, ['first', 'second', 'settled']);
    expect(result.ok && (await result.undo()).ok).toBe(true);
    expect(getPayoutStatuses(store)).toEqual({ first: 'pending', second: 'pending', settled: 'paid' });
  });
});

describe('saveGoal', () => {
  it('keeps one goal for a month', async () => {
    const { store } = await createTestStore();
    await saveGoal(store, '2027-02', '1000.00');
    await saveGoal(store, '2027-02', '1200.00');
    expect(listRecords(store.state.getState().dataset.goals)).toMatchObject([{ amount: '1200.00' }]);
  });
});
