import { THEME_NAMES } from '@/constants/appearance';

import { findControl, openPreview, pressControls } from '../support/preview-page';
import { unlockPreview } from '../support/unlock-preview';
import { defineScenario } from './define-scenario';
import { pressPanelButton } from './developer-panel';

const FULL_SETTINGS_HEIGHT = 1900;

defineScenario('settings', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'));
  await page.setViewportSize({ width: await page.evaluate(() => innerWidth), height: FULL_SETTINGS_HEIGHT });
  await capture('settings');
});

defineScenario('storage failures', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressPanelButton(page, 'Storage', 'fails writes');
  await pressControls(page, t('calendar.add'), t('common.save'));
  await page.getByText(t('storage.writeFailed')).first().waitFor();
  await capture('storage-write-failed');

  await pressPanelButton(page, 'Storage', 'fails reads');
  await pressPanelButton(page, 'Phone', 'Relaunch');
  await unlockPreview(page);
  await findControl(page, t('common.retry')).waitFor();
  await capture('storage-read-failed');
});

defineScenario('themes', async ({ page, parameters, capture }) => {
  for (const theme of THEME_NAMES) {
    await openPreview(page, { ...parameters, premium: '1', theme });
    await capture(`theme-${theme}`);
  }
});
