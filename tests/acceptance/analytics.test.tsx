import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';

import {
  buildClient,
  buildEarningEntry,
  buildVenue,
  type DatasetOverrides,
  LIFETIME_ENTITLEMENT,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls } from '../support/user-actions';

const PENDING_COMMISSION = { kind: 'commission', payoutStatus: 'pending' } as const;
const RECORDS: DatasetOverrides = {
  clients: [buildClient()],
  venues: [buildVenue()],
  earnings: [
    buildEarningEntry({
      id: 'sales',
      date: '2027-01-09',
      amount: '4640.00',
      venueId: 'venue-1',
      clientId: 'client-1',
    }),
    buildEarningEntry({ id: 'old-tip', date: '2026-04-09', kind: 'tip', amount: '70.00' }),
    buildEarningEntry({ id: 'first', date: '2027-02-02', amount: '160.00', ...PENDING_COMMISSION }),
    buildEarningEntry({ id: 'second', date: '2027-02-04', amount: '40.00', ...PENDING_COMMISSION }),
  ],
};

async function openAnalytics(overrides?: DatasetOverrides): Promise<FakeServices> {
  const services = await renderApp({ ...overrides, device: { entitlement: LIFETIME_ENTITLEMENT } });
  await pressControls('Earnings', 'Analytics');
  return services;
}

function layOutMonthChart(width: number): void {
  fireEvent(screen.getByRole('img', { name: /January 2027, .*;/ }), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

describe('without Premium', () => {
  it('opens the paywall, and Analytics after a purchase', async () => {
    await renderApp(RECORDS);
    await pressControls('Earnings', 'Analytics, Premium', 'Start free trial', 'Analytics');
    expect(screen.getByRole('heading', { name: 'By month' })).toBeVisible();
  });

  it('locks the open screen when the entitlement runs out', async () => {
    const expiresAt = '2027-02-06T00:00:00.000Z';
    const entitlement = { ...LIFETIME_ENTITLEMENT, productType: 'monthly', expiresAt } as const;
    const services = await renderApp({ ...RECORDS, device: { entitlement } });
    await pressControls('Earnings', 'Analytics');
    await act(async () => services.clock.setNow(new Date('2027-03-01T00:00:00.000Z')));
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeVisible();
    expect(screen.queryByText('By month')).toBeNull();
  });
});

describe('the charts', () => {
  it('say when the period has no entries', async () => {
    await openAnalytics();
    expect(screen.getByText('Nothing to chart yet')).toBeVisible();
  });

  it('each have a text equivalent', async () => {
    await openAnalytics(RECORDS);
    await pressControl('3 months');
    expect(screen.getAllByRole('img').map((chart) => chart.props['aria-label'])).toEqual([
      'December 2026, $0; January 2027, $4,640; February 2027, $200',
      'Sales, $4,640',
      'Tips, $0',
      'Commission, $200',
      'Club Lumen, $4,640',
      'No venue, $200',
    ]);
    expect(screen.getByRole('button', { name: 'Kenta Mori, $4,640' })).toBeVisible();
  });

  it('include older entries in a longer period', async () => {
    await openAnalytics(RECORDS);
    await pressControl('12 months');
    expect(screen.getByText('$4,910')).toBeVisible();
  });

  it('move the period back by a month', async () => {
    await openAnalytics(RECORDS);
    await pressControls('3 months', 'Previous month');
    expect(screen.getByText('Nov ’26 – Jan ’27')).toBeVisible();
    expect(screen.getByText('No commissions in this period.')).toBeVisible();
  });

  it('label a month with its compact amount', async () => {
    await openAnalytics(RECORDS);
    layOutMonthChart(324);
    expect(screen.getByText('4.6k')).toBeVisible();
  });

  it('list the exact amount of each month on request', async () => {
    await openAnalytics(RECORDS);
    await pressControl('Show exact amounts');
    expect(screen.getByRole('img', { name: 'January 2027, $4,640' })).toBeVisible();
  });

  it('show no amount or name in discreet mode', async () => {
    await openAnalytics({ ...RECORDS, settings: { discreet: true } });
    layOutMonthChart(324);
    const privateValue = /\$|4\.6k|640|\b200\b|Lumen|Kenta/;
    expect(screen.queryAllByText(privateValue, { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByLabelText(privateValue, { includeHiddenElements: true })).toEqual([]);
    expect(screen.getByRole('button', { name: 'K•••, •••••' })).toBeVisible();
  });
});

describe('payouts', () => {
  it('marks one commission paid', async () => {
    await openAnalytics(RECORDS);
    await pressControls('2 pending commissions', /^Mark paid: \$160/, 'Close');
    expect(screen.getByRole('button', { name: '1 pending commission' })).toBeVisible();
    expect(screen.getByText('$160')).toBeVisible();
  });

  it('marks all paid, and Undo makes them pending again', async () => {
    await openAnalytics(RECORDS);
    await pressControls('2 pending commissions', 'Mark all paid');
    expect(screen.queryByRole('button', { name: /pending commission/ })).toBeNull();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: '2 pending commissions' })).toBeVisible();
  });
});

it('opens pay statements', async () => {
  await openAnalytics(RECORDS);
  await pressControl(/^Pay statements/);
  expect(screen.getByRole('heading', { name: /^Pay statement/ })).toBeVisible();
});
