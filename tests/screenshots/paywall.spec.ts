import { expect } from '@playwright/test';

import { findControl, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';
import { pressPanelButton } from './developer-panel';

defineScenario('paywall', async ({ page, parameters, capture, t }) => {
  const premiumCard = new RegExp(`^${t('paywall.name')}`);
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'));
  await capture('paywall-settings-card');

  await pressPanelButton(page, 'Store connection', 'unreachable');
  await pressControls(page, premiumCard);
  await capture('paywall-unreachable');
  await pressPanelButton(page, 'Store connection', 'slow');
  await pressControls(page, t('common.retry'));
  await capture('paywall-loading');
  await expect(findControl(page, t('paywall.startTrial'))).toBeVisible();
  await capture('paywall-plans');

  await pressPanelButton(page, 'Purchase result', 'refused');
  await pressControls(page, t('paywall.startTrial'));
  await capture('paywall-purchasing');
  await expect(page.getByText(t('paywall.outcomes.refused'))).toBeVisible();
  await capture('paywall-refused');

  await pressPanelButton(page, 'Store connection', 'works');
  await pressControls(page, t('paywall.restore'));
  await capture('paywall-nothing-to-restore');
  await pressPanelButton(page, 'Purchase result', 'pending');
  await pressControls(page, t('paywall.startTrial'));
  await capture('paywall-pending');

  await pressControls(page, t('legal.terms.link'));
  await capture('paywall-terms');
  await pressControls(page, t('common.close'), t('legal.privacy.link'));
  await capture('paywall-privacy');
});

defineScenario('paywall for owners', async ({ page, parameters, capture, t }) => {
  const premiumCard = new RegExp(`^${t('paywall.name')}`);
  const checkedAt = '2027-02-05T14:00:00.000Z';
  await page.route('**/v1/purchases/verify', (route) =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { premium: true, productType: 'annual', expiresAt: '2028-02-05T14:00:00.000Z', checkedAt },
    }),
  );
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'), premiumCard, t('paywall.startTrial'));
  await capture('paywall-success');
  await findControl(page, t('legal.privacy.title')).scrollIntoViewIfNeeded();
  await capture('paywall-settings-rows');
  await pressControls(page, premiumCard);
  await capture('paywall-subscriber');

  await openPreview(page, { ...parameters, premium: '1', theme: 'noir' });
  await pressControls(page, t('tabs.Settings'), premiumCard);
  await capture('paywall-lifetime');
});
