import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { DAY_MS } from '@/lib/domain/dates';

import { buildClients, LIFETIME_ENTITLEMENT } from '../support/builders';
import { createDeferred, type Deferred } from '../support/deferred';
import { createOnboardedServices, openApp, renderApp, reopenApp } from '../support/render-app';
import { pressControl, pressControls } from '../support/user-actions';

const OPEN_PAYWALL = ['Settings', /^Mitsuba Premium/];

async function renderPaywall(): Promise<FakeServices> {
  const services = await renderApp();
  await pressControls(...OPEN_PAYWALL);
  return services;
}

async function renderMonthlySubscriber(): Promise<FakeServices> {
  const services = await renderPaywall();
  await pressControls(/^Monthly/, 'Start free trial');
  return services;
}

function delayStore({ billing }: FakeServices): Deferred {
  const response = createDeferred();
  billing.store.waitForResponse = () => response.promise;
  return response;
}

/** Also shows that the Paywall is closed, because a covered screen is hidden from queries. */
async function expectPlan(name: string): Promise<void> {
  expect(await screen.findByRole('button', { name: `Plan, ${name}` })).toBeOnTheScreen();
}

describe('the Paywall', () => {
  it("shows three plans with the store's prices and the renewal terms", async () => {
    await renderPaywall();
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Annual, $29.99 a year, 7-day free trial, Save 49%',
      'Monthly, $4.99 a month, 7-day free trial',
      'Lifetime, $79.99, one time, Pay once',
    ]);
    expect(
      screen.getByText(/^Free for 7 days, then \$29\.99 a year\. Renews automatically/),
    ).toBeOnTheScreen();
  });

  it('promises no trial to an account that has had one', async () => {
    const { billing } = await renderMonthlySubscriber();
    await act(() => billing.store.changePurchases('active', 'expired'));
    await pressControl(/^Mitsuba Premium/);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  it('shows that prices are loading while the store is slow', async () => {
    const response = delayStore(await renderApp());
    await pressControls(...OPEN_PAYWALL);
    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    await act(async () => response.resolve());
    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  it('loads the prices on Retry after the store was unreachable', async () => {
    const { billing } = await renderApp();
    billing.store.isReachable = false;
    await pressControls(...OPEN_PAYWALL);
    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
    billing.store.isReachable = true;
    await pressControl('Retry');
    expect(screen.getByText('$29.99')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', /for up to 10 clients and 1 active venue/],
    ['Privacy', /the app never contacts our server/],
  ])('opens %s inside the app', async (label, expectedText) => {
    await renderPaywall();
    await pressControl(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a subscriber only lifetime, and warns that the subscription continues', async () => {
    await renderMonthlySubscriber();
    await pressControl('Plan, Monthly');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText(/does not cancel your subscription/)).toBeOnTheScreen();
    await pressControl('Buy Lifetime');
    await expectPlan('Lifetime');
  });

  it('offers a lifetime owner nothing', async () => {
    await renderApp({ device: { entitlement: LIFETIME_ENTITLEMENT } });
    await pressControls(...OPEN_PAYWALL);
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a purchase', () => {
  it('returns to Settings, which shows the plan and its date', async () => {
    await renderMonthlySubscriber();
    expect(screen.getByText('Premium is on. Thank you!')).toBeOnTheScreen();
    expect(screen.getByText('Monthly plan · renews or ends 12 Feb 2027')).toBeOnTheScreen();
  });

  it('shows no date while the server has not supplied one', async () => {
    const { billing } = await renderPaywall();
    billing.api.isReachable = false;
    await pressControl('Start free trial');
    expect(screen.getByText('Annual plan')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled. You have not been charged.'],
    ['refused', /^The store declined the purchase/],
  ] as const)('that is %s shows a message and leaves the user free', async (dialogResult, expectedText) => {
    const { billing } = await renderPaywall();
    billing.store.dialogResult = dialogResult;
    await pressControl('Start free trial');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressControl('Close');
    await expectPlan('Free');
  });

  it('that is pending unlocks Premium when it is approved', async () => {
    const { billing } = await renderPaywall();
    billing.store.dialogResult = 'pending';
    await pressControl('Start free trial');
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
    await act(() => billing.store.changePurchases('pending', 'active'));
    await expectPlan('Annual');
  });

  it('acts once on a double tap', async () => {
    const { billing } = await renderPaywall();
    const button = screen.getByRole('button', { name: 'Start free trial' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await expectPlan('Annual');
    expect([billing.store.dialogCount, billing.api.receivedProofs.length]).toEqual([1, 1]);
  });

  it('completes after the user closes the Paywall', async () => {
    const response = delayStore(await renderPaywall());
    await pressControl('Start free trial');
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    await pressControl('Close');
    await act(async () => response.resolve());
    await expectPlan('Annual');
  });

  it('that could not be saved is recovered by Restore', async () => {
    const { keyValueStorage } = await renderPaywall();
    keyValueStorage.faults.failsWrites = true;
    await pressControl('Start free trial');
    expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen();
    keyValueStorage.clearFaults();
    await pressControl('Restore');
    await expectPlan('Annual');
  });
});

describe('Settings', () => {
  it.each([
    [7, '7 of 10 free clients used'],
    [14, '14 clients kept. Premium lets you add more.'],
  ])('describes %d clients on the free plan', async (clientCount, expectedText) => {
    await renderApp({ clients: buildClients(clientCount) });
    await pressControl('Settings');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the store's subscriptions page", async () => {
    const { links } = await renderMonthlySubscriber();
    await pressControl('Manage subscription');
    expect(links.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
  });

  it('says when there is nothing to restore', async () => {
    await renderApp();
    await pressControls('Settings', 'Restore purchases');
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('returns to the free plan after a refund of lifetime', async () => {
    const services = await createOnboardedServices({ device: { entitlement: LIFETIME_ENTITLEMENT } });
    await services.billing.store.changePurchases('active', 'refunded');
    await openApp(services);
    await pressControl('Settings');
    await expectPlan('Free');
  });

  it('keeps an offline subscription for 7 days past its expiry and no longer', async () => {
    const services = await renderMonthlySubscriber();
    services.billing.api.isReachable = false;
    services.billing.store.isCacheFilled = false;
    await act(async () => services.clock.advance(14 * DAY_MS));
    await reopenApp(services);
    await pressControl('Settings');
    await expectPlan('Monthly');
    await act(async () => services.clock.advance(1));
    await expectPlan('Free');
  });
});
