import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { listRecords } from '@/lib/domain/collection';
import { toInstant } from '@/lib/domain/dates';
import type { EarningEntry } from '@/lib/domain/records';

import {
  buildAppointment,
  buildClient,
  buildEarningEntry,
  buildVenue,
  type DatasetOverrides,
} from '../support/builders';
import { renderApp, reopenApp } from '../support/render-app';
import { launchStore } from '../support/test-store';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const JANUARY_GOAL = { id: '2027-01', month: '2027-01', amount: '1000.00' };
const LINKED_ENTRY = buildEarningEntry({ clientId: 'client-1', venueId: 'venue-1', note: 'Birthday table' });
const LINKED_RECORDS = { clients: [buildClient()], venues: [buildVenue()], earnings: [LINKED_ENTRY] };

async function openEarnings(overrides?: DatasetOverrides, now?: string): Promise<FakeServices> {
  const services = await renderApp(overrides, now);
  await pressControl('Earnings');
  return services;
}

async function logEntry(kind: string, amount: string): Promise<void> {
  await pressControls('Add entry', kind);
  await enterText('Amount', amount);
  await pressControl('Save');
}

async function readStoredEntries(services: FakeServices): Promise<EarningEntry[]> {
  return listRecords((await launchStore(services)).state.getState().dataset.earnings);
}

describe('the month', () => {
  it('starts empty and without a goal', async () => {
    await openEarnings();
    expect(screen.getByText('Nothing logged this month.')).toBeVisible();
    expect(screen.getByText('Set a goal')).toBeVisible();
  });

  it('shows 400 and 40% for 250 of sales and 150 of tips against a goal of 1000', async () => {
    await openEarnings();
    await pressControl('Set a goal');
    await enterText('Monthly goal', '1000');
    await pressControl('Save');
    await logEntry('Sales', '250');
    await logEntry('Tip', '150');
    expect(screen.getByRole('progressbar', { name: 'Month total, $400 of $1,000' })).toBeVisible();
    expect(screen.getByText('40%')).toBeVisible();
  });

  it('shows the amount needed on each remaining shift', async () => {
    const appointments = [buildAppointment({ id: 'first' }), buildAppointment({ id: 'second' })];
    await openEarnings({ appointments, goals: [JANUARY_GOAL], earnings: [buildEarningEntry()] });
    expect(screen.getByText('$375 a shift over 2 more shifts reaches your goal')).toBeVisible();
  });

  it('shows the entries and shortfall of an earlier month', async () => {
    await openEarnings({ goals: [JANUARY_GOAL], earnings: [buildEarningEntry({ date: '2027-01-09' })] });
    await pressControl('Previous month');
    expect(screen.getByRole('button', { name: 'Sales, $250' })).toBeVisible();
    expect(screen.getByText('$750 short of your goal')).toBeVisible();
  });
});

describe('the goal', () => {
  it('must be above 0', async () => {
    await openEarnings();
    await pressControl('Set a goal');
    await enterText('Monthly goal', '0');
    await pressControl('Save');
    expect(screen.getByText('A goal must be above 0.')).toBeVisible();
  });

  it('falls back to the earlier goal when it is removed', async () => {
    await openEarnings({ goals: [JANUARY_GOAL, { id: '2027-02', month: '2027-02', amount: '5000.00' }] });
    await pressControls('Set goal', 'Remove goal');
    expect(screen.getByText('of $1,000')).toBeVisible();
  });
});

describe('the entry form', () => {
  it.each([
    ['', 'Enter an amount.'],
    ['-5', 'An amount cannot be negative.'],
    ['1.005', 'Use at most 2 decimal places.'],
    ['1000000000', 'Enter an amount below 1 billion.'],
    ['1,2,3', 'Enter the amount in digits, such as 1250.'],
  ])('refuses the amount %j', async (amount, message) => {
    const services = await openEarnings();
    await logEntry('Tip', amount);
    expect(screen.getByText(message)).toBeVisible();
    expect(await readStoredEntries(services)).toEqual([]);
  });

  it('stores full-width digits as an amount', async () => {
    const services = await openEarnings();
    await logEntry('Tip', '３０，０００');
    expect(await readStoredEntries(services)).toMatchObject([{ kind: 'tip', amount: '30000.00' }]);
  });

  it('logs a commission as pending', async () => {
    await openEarnings();
    await logEntry('Commission', '160');
    expect(screen.getByRole('button', { name: 'Commission, $160, Pending' })).toBeVisible();
  });

  it('marks a commission paid', async () => {
    const services = await openEarnings({
      earnings: [buildEarningEntry({ kind: 'commission', payoutStatus: 'pending' })],
    });
    await pressControls(/^Commission, /, 'Paid', 'Save');
    expect(await readStoredEntries(services)).toMatchObject([{ payoutStatus: 'paid' }]);
  });

  it('keeps the date, venue and client for another entry', async () => {
    const services = await openEarnings({ clients: [buildClient()], venues: [buildVenue()] });
    await pressControls('Add entry', /^Date, /, /^Tuesday,? 2 February 2027/, /^Client, /, /^Kenta Mori/);
    await enterText('Amount', '250');
    await enterText('Note', 'First round');
    await pressControls('Save and add another', 'Tip');
    await enterText('Amount', '40');
    await pressControl('Save');
    const entries = await readStoredEntries(services);
    expect(entries).toHaveLength(2);
    expect(entries.find((entry) => entry.kind === 'tip')).toMatchObject({
      date: '2027-02-02',
      venueId: 'venue-1',
      clientId: 'client-1',
      amount: '40.00',
      note: '',
    });
  });

  it('dates sales at 02:30 on 1 February in January, and says so', async () => {
    const appointments = [buildAppointment({ startAt: '2027-01-31T20:00', endAt: '2027-02-01T02:00' })];
    await openEarnings({ appointments }, '2027-02-01T02:30');
    await pressControl('Add entry');
    expect(screen.getByText(/^Counts towards Sun,? 31 Jan$/)).toBeVisible();
    await enterText('Amount', '250');
    await pressControl('Save');
    expect(screen.getByText('January 2027')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sales, $250' })).toBeVisible();
  });

  it('leaves the tab following the current month after a save', async () => {
    const services = await openEarnings({}, '2027-01-31T21:00');
    await pressControl('Add entry');
    await enterText('Amount', '250');
    await pressControl('Save');
    await act(async () => services.clock.setNow(toInstant('2027-02-01T18:00')));
    expect(screen.getByText('February 2027')).toBeVisible();
  });

  it('removes the venue from an entry', async () => {
    const services = await openEarnings(LINKED_RECORDS);
    await pressControls(/^Sales, /, /^Venue, /, 'No venue', 'Save');
    expect(await readStoredEntries(services)).toEqual([{ ...LINKED_ENTRY, venueId: undefined }]);
  });

  it('deletes an entry and restores it with Undo', async () => {
    const services = await openEarnings(LINKED_RECORDS);
    await pressControls(/^Sales, /, 'Delete entry');
    expect(screen.getByText('Nothing logged this month.')).toBeVisible();
    await pressControl('Undo');
    expect(await readStoredEntries(services)).toEqual([LINKED_ENTRY]);
  });

  it('stays open with its input after a failed write', async () => {
    const services = await openEarnings();
    services.keyValueStorage.faults.failsWrites = true;
    await logEntry('Tip', '150');
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('150')).toBeVisible();
  });

  it('asks before discarding a typed amount', async () => {
    await openEarnings();
    await pressControl('Add entry');
    await enterText('Amount', '150');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('discreet mode', () => {
  it('masks amounts and names, also after a relaunch', async () => {
    const services = await openEarnings({ ...LINKED_RECORDS, goals: [JANUARY_GOAL] });
    await pressControl('Discreet mode');
    await reopenApp(services);
    await pressControl('Earnings');
    expect(screen.getByRole('progressbar', { name: 'Month total, ••••• of •••••' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sales, •••••, K••• · ••••• · •••••' })).toBeVisible();
    expect(screen.queryByText(/\$|Kenta|Lumen|Birthday table/)).toBeNull();
  });

  it('leaves an entry unchanged when its masked form is saved', async () => {
    const services = await openEarnings({ ...LINKED_RECORDS, settings: { discreet: true } });
    await pressControl(/^Sales, /);
    expect(screen.getAllByDisplayValue('•••••')).toHaveLength(2);
    await pressControl('Save');
    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    expect(await readStoredEntries(services)).toEqual([LINKED_ENTRY]);
  });
});
