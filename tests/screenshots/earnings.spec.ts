import { enterText, findControl, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';

defineScenario('earnings', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Earnings'));
  await capture('earnings');
  await pressControls(page, t('earnings.goal.edit'));
  await capture('earnings-goal');
  await pressControls(page, t('common.close'), t('picker.previousMonth'), t('picker.previousMonth'));
  await capture('earnings-past-month');
  await pressControls(page, t('picker.nextMonth'), t('picker.nextMonth'), t('discreet.toggle'));
  await capture('earnings-discreet');
  await pressControls(page, new RegExp(`^${t('earnings.kinds.commission')}, `));
  await capture('earnings-entry-discreet');
});

defineScenario('earnings entry', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, now: '2027-02-06T02:30' });
  await pressControls(page, t('tabs.Earnings'), t('earnings.add'));
  await capture('earnings-entry-overnight');
  await enterText(page, t('amount.label'), '1,2,3');
  await pressControls(page, t('earnings.kinds.commission'), t('common.save'));
  await capture('earnings-entry-error');
  await enterText(page, t('amount.label'), '999,999,999.99');
  await pressControls(page, t('common.save'));
  await capture('earnings-largest-amount');
});

defineScenario('earnings empty', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'empty', premium: '1' });
  await pressControls(page, t('tabs.Earnings'));
  await capture('earnings-empty');
  await pressControls(page, t('analytics.title'));
  await capture('analytics-empty');
});

defineScenario('earnings analytics', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, premium: '1' });
  await pressControls(page, t('tabs.Earnings'), t('analytics.title'));
  await capture('analytics');
  await page.getByText(t('analytics.payStatementsDetail')).last().scrollIntoViewIfNeeded();
  await capture('analytics-end');
  await pressControls(page, t('analytics.monthCount', { count: 12 }), t('discreet.toggle'));
  await capture('analytics-discreet');
});

defineScenario('earnings large', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'large', premium: '1' });
  await pressControls(page, t('tabs.Earnings'));
  await capture('earnings-large');
  await pressControls(page, t('analytics.title'), t('analytics.monthCount', { count: 12 }));
  await capture('analytics-large');
  await pressControls(page, t('analytics.showAmounts'));
  await capture('analytics-amounts');
  await pressControls(page, new RegExp(t('analytics.payouts.pendingTitle'), 'i'));
  await capture('analytics-pending');
});

defineScenario('earnings appearance', async ({ page, parameters, capture, t }) => {
  const findRow = (title: string): RegExp => new RegExp(`^${title}, `);
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'));
  await findControl(page, findRow(t('currency.title'))).scrollIntoViewIfNeeded();
  await pressControls(page, findRow(t('appearance.theme')));
  await capture('appearance-themes');
  await pressControls(page, t('common.close'), findRow(t('appearance.colorScheme')));
  await capture('appearance-color-scheme');
  await pressControls(page, t('common.close'), findRow(t('appearance.language')));
  await capture('appearance-language');
  await pressControls(page, t('common.close'), findRow(t('currency.title')));
  await capture('appearance-currency');
  await enterText(page, t('currency.search'), 'eur');
  await pressControls(page, t('currency.names.EUR'));
  await capture('appearance-currency-confirmation');
});
