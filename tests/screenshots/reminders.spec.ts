import { enterText, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';
import { pressPanelButton } from './developer-panel';

defineScenario('reminders', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, now: '2027-02-05T12:00' });
  await pressControls(page, t('calendar.reminders'));
  await capture('reminders-list');

  await pressPanelButton(page, 'Notification permission', 'denied');
  await pressControls(page, t('discreet.toggle'));
  await page.getByRole('button', { name: t('reminders.permission.openSettings') }).waitFor();
  await capture('reminders-denied-discreet');
});

defineScenario('reminder settings', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'empty' });
  await pressControls(page, t('calendar.reminders'));
  await capture('reminders-empty');

  await pressControls(
    page,
    t('common.back'),
    t('tabs.Settings'),
    new RegExp(`^${t('reminders.style.title')}`),
  );
  await capture('reminders-notification-text');
  await pressControls(page, t('common.close'), new RegExp(`^${t('reminders.birthdayLeadDays.title')}`));
  await capture('reminders-lead-time');
  await enterText(page, t('reminders.birthdayLeadDays.label'), '45');
  await pressControls(page, t('common.save'));
  await capture('reminders-lead-time-error');
});
