import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { createSnapshot, type Snapshot } from '@/lib/domain/dataset';

import { buildAppointment, buildClient, buildEarningEntry, buildMemo } from '../support/builders';
import { renderApp } from '../support/render-app';
import { launchStore } from '../support/test-store';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const DURING_VISIT = '2027-02-05T21:00';
const BOOKED = {
  clients: [buildClient({ warningNote: 'Shellfish allergy', drinks: ['Oolong'], topics: ['Marathon'] })],
  memos: [buildMemo()],
  appointments: [buildAppointment({ type: 'reservation', clientId: 'client-1', endAt: '2027-02-05T22:00' })],
};

async function readStoredRecords(services: FakeServices): Promise<Snapshot> {
  return createSnapshot((await launchStore(services)).state.getState().dataset);
}

describe('a client’s appointment', () => {
  it('opens with the client’s warning, drinks, topics and last memo', async () => {
    await renderApp(BOOKED);

    await pressControl(/^Kenta Mori, /);

    for (const text of [/Shellfish allergy/, /Oolong/, /Marathon/, /Prefers the corner table/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('has no Complete button before it starts', async () => {
    await renderApp(BOOKED, '2027-02-05T19:59');

    expect(screen.getByRole('button', { name: /^Kenta Mori, / })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Complete Kenta Mori' })).toBeNull();
  });

  it('edits its amounts when completed a second time', async () => {
    const services = await renderApp(BOOKED, DURING_VISIT);
    await pressControl('Complete Kenta Mori');
    await enterText('Amount spent', '1,250');
    await pressControls('Mark as done', 'Edit the record of Kenta Mori');
    expect(screen.getByDisplayValue('1250')).toBeOnTheScreen();

    await enterText('Amount spent', '1300');
    await pressControl('Save');

    expect(await readStoredRecords(services)).toMatchObject({
      earnings: [{ amount: '1300.00' }],
      visits: [{ spent: '1300.00' }],
    });
  });

  it('says that amounts after midnight count towards the shift’s date', async () => {
    const lateVisit = { ...BOOKED.appointments[0], startAt: '2027-02-06T00:30', endAt: '2027-02-06T01:30' };
    await renderApp(
      { ...BOOKED, appointments: [buildAppointment({ id: 'shift' }), lateVisit] },
      '2027-02-06T01:00',
    );

    await pressControl('Complete Kenta Mori');

    expect(screen.getByText(/^Counts towards Fri,? 5 Feb$/)).toBeVisible();
  });

  it('stays planned when an amount cannot be read', async () => {
    const services = await renderApp(BOOKED, DURING_VISIT);

    await pressControl('Complete Kenta Mori');
    await enterText('Tip', '1,2,3');
    await pressControl('Mark as done');

    expect(screen.getByDisplayValue('1,2,3')).toBeOnTheScreen();
    expect(await readStoredRecords(services)).toMatchObject({
      appointments: [{ status: 'planned' }],
      earnings: [],
    });
  });

  it('is booked again as it is completed', async () => {
    await renderApp(BOOKED, DURING_VISIT);

    await pressControls(
      'Complete Kenta Mori',
      'Book again',
      '3 weeks, 26 Feb',
      'Mark as done',
      /26 February 2027/,
    );

    expect(screen.getByRole('button', { name: 'Kenta Mori, 20:00–22:00, Reservation' })).toBeVisible();
  });

  it('is booked again from the client’s page', async () => {
    const services = await renderApp(BOOKED, '2027-02-20T12:00');

    await pressControls('Clients', /^Kenta Mori/, 'Book again', '2 weeks, 5 Mar', /^Book Fri/);

    const { appointments } = await readStoredRecords(services);
    expect(appointments.map(({ startAt }) => startAt).sort()).toEqual([
      '2027-02-05T20:00',
      '2027-03-05T20:00',
    ]);
  });
});

describe('a shift', () => {
  it('is completed after midnight with its actual end, adding only further amounts', async () => {
    const records = {
      appointments: [buildAppointment()],
      earnings: [buildEarningEntry({ date: '2027-02-05' })],
    };
    const services = await renderApp(records, '2027-02-06T02:40');

    await pressControls('Complete Shift from Fri 20:00, until 02:00', 'Now');
    expect(screen.getByText('$250')).toBeOnTheScreen();
    expect(screen.getByText('6 h 40 min')).toBeOnTheScreen();
    await enterText('Tip', '90');
    await pressControl('Mark as done');

    const { appointments, earnings } = await readStoredRecords(services);
    expect(appointments).toMatchObject([{ status: 'done', endAt: '2027-02-06T02:40' }]);
    expect(earnings.map(({ date, kind, amount }) => `${date} ${kind} ${amount}`).sort()).toEqual([
      '2027-02-05 sales 250.00',
      '2027-02-05 tip 90.00',
    ]);
  });
});
