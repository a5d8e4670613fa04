import { enterText, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';

const LONG_NAME = 'The Grand Imperial Rooftop Champagne Lounge and Supper Rooms';

defineScenario('venues', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, premium: '1' });
  await pressControls(page, t('tabs.Settings'), new RegExp(`^${t('venues.title')}`), t('venues.add'));
  await pressControls(page, t('common.save'));
  await capture('venues-editor-error');
  await enterText(page, t('venues.name'), LONG_NAME);
  await pressControls(page, t('common.save'));
  await capture('venues-list');

  await pressControls(page, /^Club Lumen/);
  await capture('venues-detail');
  await pressControls(page, new RegExp(`^${t('pay.period.title')}`));
  await capture('venues-pay-period-monthly');
  await pressControls(page, t('pay.period.kinds.weekly'));
  await capture('venues-pay-period-weekly');
  await pressControls(page, t('common.save'), t('pay.rates.add'));
  await capture('venues-hourly-rate');
  await pressControls(page, t('common.close'), t('common.delete'));
  await capture('venues-archive-dialog');
  await pressControls(page, t('common.cancel'), t('common.back'), LONG_NAME);
  await capture('venues-detail-long-name');
  await pressControls(page, t('common.back'), t('discreet.toggle'));
  await capture('venues-discreet');
});

defineScenario('venues on the free tier', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'empty' });
  await pressControls(page, t('tabs.Settings'), new RegExp(`^${t('venues.title')}`));
  await capture('venues-empty');
  await pressControls(page, t('venues.add'));
  await enterText(page, t('venues.name'), 'Bar Aster');
  await pressControls(page, t('common.save'));
  await capture('venues-at-limit');
  await pressControls(page, t('common.back'), new RegExp(`^${t('pay.title')}`));
  await capture('pay-locked');
});
