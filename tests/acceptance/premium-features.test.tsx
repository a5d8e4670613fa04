import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PASSCODE } from '@/dev/development-values';

import { buildClients, buildEarningEntry, buildVenue, LIFETIME_ENTITLEMENT } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { createOnboardedServices, enterPasscode, openApp, renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const RECORDS = { earnings: [buildEarningEntry()] };

async function expectCsvAndAnalyticsUnlocked(): Promise<void> {
  await pressControls('Settings', 'CSV export');
  expect(screen.getByRole('button', { name: 'Export Earnings, 1 row' })).toBeVisible();
  await pressControls('Back', 'Earnings', 'Analytics');
  expect(screen.getByRole('heading', { name: 'By month' })).toBeVisible();
}

/** Leaves the Paywall above the client picker, above an entry of 250 that is not saved yet. */
async function reachClientLimitInDraft(): Promise<void> {
  await pressControls('Earnings', 'Add entry');
  await enterText('Amount', '250');
  await pressControl('Client, None');
  await enterText('Search or type a new name', 'Lena');
  await pressControl('Add “Lena”, As a new client');
}

async function expectDraftToContinue(): Promise<void> {
  await pressControl('Add “Lena”, As a new client');
  expect(screen.getByRole('button', { name: 'Client, Lena' })).toBeVisible();
  expect(screen.getByDisplayValue('250')).toBeVisible();
}

it('unlocks CSV export and Analytics after a monthly purchase', async () => {
  await renderApp(RECORDS);
  await pressControls('Settings', 'CSV export, Premium', /^Monthly/, 'Start free trial');
  await expectCsvAndAnalyticsUnlocked();
});

it('unlocks them again with Restore after a reinstall', async () => {
  const firstInstall = await renderApp();
  await pressControls('Settings', 'CSV export, Premium', /^Monthly/, 'Start free trial');
  screen.unmount();

  const secondInstall = await createOnboardedServices(RECORDS);
  await secondInstall.billing.account.write(await firstInstall.billing.account.read());
  secondInstall.billing.store.isCacheFilled = false;
  await openApp(secondInstall);
  await pressControls('Earnings', 'Analytics, Premium', 'Restore');
  expect(screen.getByText('Premium restored.')).toBeOnTheScreen();
  await expectCsvAndAnalyticsUnlocked();
});

it.each([
  ['You have used all 10 free clients.', ['Clients', 'Add client']],
  ['The free plan holds 1 venue.', ['Settings', /^Venues/, 'Add venue']],
  ['This theme comes with Premium.', ['Settings', 'Theme, Sage', 'Noir, Premium']],
  ['Analytics comes with Premium.', ['Earnings', 'Analytics, Premium']],
  ['CSV export comes with Premium.', ['Settings', 'CSV export, Premium']],
])('says why the Paywall opened: %s', async (expectedText, labels) => {
  await renderApp({ clients: buildClients(10), venues: [buildVenue()] });
  await pressControls(...labels);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('returns to the draft that opened the Paywall', async () => {
  await renderApp({ clients: buildClients(10) });
  await reachClientLimitInDraft();
  await pressControl('Start free trial');
  await expectDraftToContinue();
});

it('keeps the purchase and the draft when the app locks behind the purchase dialog', async () => {
  const { billing, lifecycle } = await renderApp({ clients: buildClients(10) });
  await reachClientLimitInDraft();
  const dialog = createDeferred();
  billing.store.waitForResponse = () => dialog.promise;
  await pressControl('Start free trial');

  await act(async () => lifecycle.setState('background'));
  await act(async () => lifecycle.setState('active'));
  await act(async () => dialog.resolve());
  expect(screen.getByText('Enter your passcode')).toBeVisible();
  await enterPasscode(SAMPLE_PASSCODE);
  await expectDraftToContinue();
});

it('keeps extra clients editable after a refund, and refuses another', async () => {
  const { billing } = await renderApp({
    clients: buildClients(11),
    device: { entitlement: LIFETIME_ENTITLEMENT },
  });
  await act(() => billing.store.changePurchases('active', 'refunded'));
  await pressControls('Clients', /^Client 11/, 'Edit client');
  await enterText('Name', 'Lena Ortiz');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Lena Ortiz' })).toBeVisible();
  await pressControls('Back', 'Add client');
  expect(screen.getByText('Room for every client')).toBeVisible();
});
