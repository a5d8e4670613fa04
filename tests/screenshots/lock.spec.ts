import { SAMPLE_PASSCODE } from '@/dev/development-values';

import { enterText, openPreview, pressControls } from '../support/preview-page';
import { enterPasscode } from '../support/unlock-preview';
import { defineScenario } from './define-scenario';

defineScenario('onboarding', async ({ page, parameters, t, capture }) => {
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByText(t('onboarding.tagline')).waitFor();
  await capture('onboarding-1-welcome');
  await pressControls(page, t('onboarding.start'));
  await enterPasscode(page, '25801');
  await capture('onboarding-2-passcode');
  await pressControls(page, t('passcode.continue'));
  await enterPasscode(page, '25');
  await capture('onboarding-3-confirm');
  await enterPasscode(page, '000');
  await capture('onboarding-4-mismatch');
  await enterPasscode(page, SAMPLE_PASSCODE);
  await pressControls(page, t('passcode.continue'));
  await enterPasscode(page, SAMPLE_PASSCODE);
  await capture('onboarding-5-biometrics');
  await pressControls(page, t('onboarding.skip'));
  await capture('onboarding-6-notifications');
});

defineScenario('lock screen', async ({ page, parameters, t, capture }) => {
  await page.goto(`/?${new URLSearchParams({ ...parameters, dataset: 'sample' })}`);
  await enterPasscode(page, '00');
  await capture('lock-1-entry');
  await enterPasscode(page, '00');
  await page.getByText(t('lock.wrongPasscode')).waitFor();
  await capture('lock-2-wrong');
  for (const count of [3, 2, 1]) {
    await enterPasscode(page, '0000');
    await page.getByText(t('lock.remainingAttempts', { count })).waitFor();
  }
  await enterPasscode(page, '0000');
  await page.getByText(t('lock.lockedOut')).waitFor();
  await capture('lock-3-lockout');
  await pressControls(page, t('lock.forgot'));
  await capture('lock-4-forgot');

  await page.evaluate(() => localStorage.removeItem('passcodeHash'));
  await page.reload();
  await page.getByText(t('lock.unavailableTitle')).waitFor();
  await capture('lock-5-unavailable');
});

defineScenario('privacy settings', async ({ page, parameters, t, capture }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'), t('biometrics.unlockWith', { name: 'Face ID' }));
  await pressControls(page, new RegExp(`^${t('lock.timeoutTitle')}`));
  await capture('privacy-1-timeout');
  await pressControls(page, t('common.close'), t('passcode.change'));
  await capture('privacy-2-current-passcode');
  await enterPasscode(page, SAMPLE_PASSCODE);
  await page.getByText(t('passcode.newTitle')).waitFor();
  await capture('privacy-3-new-passcode');
  await pressControls(page, t('common.back'), t('erase.title'));
  await enterText(page, t('erase.confirmationLabel', { word: t('erase.word') }), t('erase.word'));
  await capture('privacy-4-erase');
});
