import { openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';

defineScenario('pay statement', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, premium: '1' });
  await pressControls(page, t('tabs.Settings'), t('pay.title'));
  await capture('pay-statement');
  await page.getByText(t('pay.disclaimer')).scrollIntoViewIfNeeded();
  await capture('pay-statement-deductions');

  await pressControls(page, new RegExp(`^${t('pay.deductions.kinds.transport')}`));
  await capture('pay-deduction-editor');
  await pressControls(page, `${t('venues.venue')}, Club Lumen`);
  await capture('venues-picker');
  await pressControls(page, t('common.close'), t('common.close'), t('pay.deductions.add'), t('common.save'));
  await capture('pay-deduction-error');
  await pressControls(page, t('common.close'), t('venues.none'));
  await capture('pay-statement-empty');
  await pressControls(page, 'Club Lumen', t('discreet.toggle'));
  await capture('pay-statement-discreet');
});
