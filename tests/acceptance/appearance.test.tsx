import { screen } from '@testing-library/react-native';

import { buildEarningEntry } from '../support/builders';
import { createOnboardedServices, openApp, renderApp, reopenApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

describe('themes', () => {
  it('keeps a free theme after a relaunch', async () => {
    const services = await renderApp();
    await pressControls('Settings', 'Theme, Sage', 'Slate');
    await reopenApp(services);
    await pressControl('Settings');
    expect(screen.getByRole('button', { name: 'Theme, Slate' })).toBeVisible();
  });

  it('unlocks a Premium theme through the paywall', async () => {
    await renderApp();
    await pressControls('Settings', 'Theme, Sage', 'Noir, Premium', 'Start free trial', 'Noir');
    expect(screen.getByRole('radio', { name: 'Noir' })).toBeChecked();
  });

  it('falls back to Sage when the stored theme needs Premium', async () => {
    await renderApp({ settings: { theme: 'plum' } });
    await pressControls('Settings', 'Theme, Sage');
    expect(screen.getByRole('radio', { name: 'Sage' })).toBeChecked();
  });

  it('gives the root window the dark background', async () => {
    const services = await renderApp();
    const setBackgroundColor = jest.spyOn(services.appWindow, 'setBackgroundColor');
    await pressControls('Settings', 'Light or dark, System', 'Dark');
    expect(setBackgroundColor).toHaveBeenLastCalledWith('#0D1B2A');
  });
});

it('overrides the language of the phone', async () => {
  await renderApp();
  await pressControls('Settings', 'Language, System', '日本語');
  expect(screen.getByRole('button', { name: '言語, 日本語' })).toBeVisible();
});

describe('currency', () => {
  async function chooseYen(): Promise<void> {
    await renderApp({ earnings: [buildEarningEntry()] });
    await pressControls('Settings', 'Currency, USD');
    await enterText('Search currencies', 'yen');
    await pressControl('Japanese Yen');
  }

  it('says that amounts are relabelled, and then relabels them', async () => {
    await chooseYen();
    expect(
      screen.getByText('Your amounts are relabelled, not converted: 100 USD becomes 100 JPY.'),
    ).toBeOnTheScreen();
    await pressControls('Change currency', 'Earnings');
    expect(screen.getByRole('button', { name: /^Sales, .*¥250$/ })).toBeVisible();
  });

  it('keeps the currency when the change is cancelled', async () => {
    await chooseYen();
    await pressControls('Cancel', 'Close');
    expect(screen.getByRole('button', { name: 'Currency, USD' })).toBeVisible();
  });

  it('says when a search has no match', async () => {
    await renderApp();
    await pressControls('Settings', 'Currency, USD');
    await enterText('Search currencies', 'doubloon');
    expect(screen.getByText(/^No currency matches/)).toBeVisible();
  });

  it('offers the currency of the phone when the list has no name for it', async () => {
    const services = await createOnboardedServices();
    services.localization.locale = { ...services.localization.locale, currency: 'TOP' };
    await openApp(services);
    await pressControls('Settings', 'Currency, USD', 'TOP', 'Change currency');
    expect(screen.getByRole('button', { name: 'Currency, TOP' })).toBeVisible();
  });
});
