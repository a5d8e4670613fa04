import type { Page } from '@playwright/test';

import { enterText, findControl, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

async function scrollToControl(page: Page, label: string): Promise<void> {
  await findControl(page, label).scrollIntoViewIfNeeded();
}

defineScenario('client list', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Clients'));
  await capture('clients-list');
  await pressControls(page, new RegExp(`^${t('clients.views.toContact')}`));
  await capture('clients-to-contact');
  await pressControls(page, t('clients.views.birthdays'));
  await capture('clients-birthdays');
  await enterText(page, t('clients.list.search'), 'marcus');
  await capture('clients-no-match');
  await pressControls(page, t('clients.list.searchAll'));
  await enterText(page, t('clients.list.search'), 'ch');
  await capture('clients-search');
  await pressControls(page, t('discreet.toggle'));
  await capture('clients-discreet');
});

defineScenario('client detail', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Clients'), /^Kenta Mori/);
  await capture('client-detail');
  await scrollToControl(page, t('clients.delete.button'));
  await capture('client-detail-history');
  await pressControls(page, t('clients.visits.add'));
  await capture('client-visit-editor');
  await pressControls(page, t('common.close'), /Prefers the corner table/);
  await capture('client-memo-editor');
  await pressControls(page, t('common.close'), t('clients.delete.button'));
  await capture('client-delete');
  await pressControls(page, t('common.cancel'), t('clients.edit'));
  await capture('client-editor');
  await pressControls(page, t('discreet.toggle'));
  await capture('client-editor-discreet');
  await pressControls(page, t('common.close'));
  await scrollToControl(page, t('clients.contact.log'));
  await capture('client-detail-discreet');
});

defineScenario('client creation', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'empty' });
  await pressControls(page, t('tabs.Clients'));
  await capture('clients-empty');
  await pressControls(page, t('clients.list.addFirst'));
  await enterText(page, t('clients.fields.month'), '2');
  await enterText(page, t('clients.fields.day'), '30');
  await pressControls(page, t('common.save'));
  await capture('client-editor-errors');
  await enterText(page, t('clients.fields.name'), LONG_NAME);
  await enterText(page, t('clients.fields.day'), '6');
  await enterText(page, t('clients.fields.year'), '1990');
  await enterText(
    page,
    t('clients.drinks.input'),
    'Single malt from the top shelf, with one large cube of ice',
  );
  await pressControls(page, t('common.save'));
  await capture('clients-long-name');
  await pressControls(page, /^Maximiliana/);
  await capture('client-detail-long-name');
});

defineScenario('client picker', async ({ page, parameters, capture, t }) => {
  await openPreview(page, parameters);
  await pressControls(page, /Kenta Mori/);
  await capture('client-summary');
  await pressControls(page, `${t('clients.client')}, Kenta Mori`);
  await capture('client-picker');
  await enterText(page, t('clients.picker.search'), 'Ma');
  await capture('client-picker-search');
});

defineScenario('client list in five years of data', async ({ page, parameters, capture, t }) => {
  await openPreview(page, { ...parameters, dataset: 'large', premium: '1' });
  await pressControls(page, t('tabs.Clients'), t('clients.views.alphabetical'));
  await capture('clients-large');
});
