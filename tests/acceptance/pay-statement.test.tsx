import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildDeduction,
  buildEarningEntry,
  buildVenue,
  type DatasetOverrides,
  LIFETIME_ENTITLEMENT,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const venueId = 'venue-1';
const VENUE = buildVenue({
  hourlyRates: [{ effectiveDate: '2027-01-01', amount: '10.00' }],
  payPeriod: { kind: 'monthly', closingDay: 15 },
});
const TIPPED_NIGHT: DatasetOverrides = {
  venues: [VENUE],
  earnings: [buildEarningEntry({ kind: 'tip', amount: '450.00', venueId })],
  deductions: [buildDeduction({ venueId })],
};

async function openStatement(overrides: DatasetOverrides, now?: string): Promise<void> {
  await renderApp({ ...overrides, device: { entitlement: LIFETIME_ENTITLEMENT } }, now);
  await pressControls('Settings', 'Pay statements');
}

it('offers Premium instead of a statement on the free tier', async () => {
  await renderApp(TIPPED_NIGHT);
  await pressControls('Settings', 'Pay statements, Premium');
  expect(screen.queryByText('$380')).toBeNull();
  await pressControls('See Premium', 'Start free trial');
  expect(await screen.findByText('$380')).toBeOnTheScreen();
});

it('shows an overnight shift on the closing day in the period that closed', async () => {
  const shift = buildAppointment({ startAt: '2027-02-15T20:00', endAt: '2027-02-16T02:00', venueId });
  await openStatement({ venues: [VENUE], appointments: [shift] }, '2027-02-17T09:00');
  expect(screen.getByText('No income in this period')).toBeOnTheScreen();
  await pressControl('Previous period');
  expect(screen.getByText('16 Jan – 15 Feb')).toBeOnTheScreen();
  expect(screen.getByText('6 h × $10')).toBeOnTheScreen();
});

it('pays an earlier period once a rate is added from its statement', async () => {
  const shift = buildAppointment({ startAt: '2027-01-08T20:00', endAt: '2027-01-09T02:00', venueId });
  await openStatement({ venues: [buildVenue()], appointments: [shift] });
  await pressControls('Previous period', 'Hourly pay, 6 h with no hourly rate, $0');
  await enterText('Hourly rate', '15');
  await pressControl('Save');
  expect(await screen.findByText('6 h × $15')).toBeOnTheScreen();
});

it('subtracts a new deduction from the sales of a freelancer who has no venue', async () => {
  await openStatement({ earnings: [buildEarningEntry({ amount: '250.00' })] });
  await pressControls('Add deduction', 'Supplies');
  await enterText('Amount', '30');
  await pressControl('Save');
  expect(await screen.findByText('$220')).toBeOnTheScreen();
});

it('refuses a deduction amount that it would have to round', async () => {
  await openStatement(TIPPED_NIGHT);
  await pressControl(/^Tip-out/);
  await enterText('Amount', '70.555');
  await pressControl('Save');
  expect(await screen.findByText(/decimal/)).toBeOnTheScreen();
});

it('edits a deduction', async () => {
  await openStatement(TIPPED_NIGHT);
  await pressControl(/^Tip-out/);
  await enterText('Amount', '50');
  await pressControl('Save');
  expect(await screen.findByText('$400')).toBeOnTheScreen();
});

it('deletes a deduction, and restores it on Undo', async () => {
  await openStatement(TIPPED_NIGHT);
  await pressControls(/^Tip-out/, 'Delete deduction');
  expect(screen.queryByText('$380')).toBeNull();
  await pressControl('Undo');
  expect(await screen.findByText('$380')).toBeOnTheScreen();
});

it('moves a deduction to the statement without a venue', async () => {
  await openStatement(TIPPED_NIGHT);
  await pressControls(/^Tip-out/, 'Venue, Club Lumen', 'No venue', 'Save', 'No venue');
  expect(await screen.findByText('-$70')).toBeOnTheScreen();
});

it('selects a venue that is created in the venue field', async () => {
  await openStatement({});
  await pressControls('Add deduction', 'Venue, None', 'Add venue');
  await enterText('Name', 'Bar Aster');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Venue, Bar Aster' })).toBeOnTheScreen();
});

it("marks only this period's commissions paid", async () => {
  const commission = buildEarningEntry({
    kind: 'commission',
    amount: '40.00',
    payoutStatus: 'pending',
    venueId,
  });
  const dates = ['2027-01-15', '2027-01-16', '2027-02-04'];
  await openStatement({
    venues: [VENUE],
    earnings: dates.map((date) => ({ ...commission, id: date, date })),
  });
  await pressControl('Mark 2 commissions paid');
  expect(screen.queryByText(/pending/)).toBeNull();
  await pressControl('Previous period');
  expect(screen.getByText('$40 pending')).toBeOnTheScreen();
});

it('keeps the amount of a deduction that is saved in discreet mode', async () => {
  await openStatement({ ...TIPPED_NIGHT, settings: { discreet: true } });
  expect(screen.queryByText(/\$|Lumen/)).toBeNull();
  await pressControls(/^Tip-out/, 'Save', 'Discreet mode');
  expect(await screen.findByText('$380')).toBeOnTheScreen();
});
