import { expect } from '@playwright/test';

import { enterText, openPreview, pressControls, test } from '../support/preview-page';

test("shows a bartender's take-home pay apart from the month total", async ({ page }) => {
  await openPreview(page, { dataset: 'empty', premium: '1' });

  await test.step('add a venue that pays $10 an hour', async () => {
    await pressControls(page, 'Settings', /^Venues/, 'Add venue');
    await enterText(page, 'Name', 'Bar Aster');
    await pressControls(page, 'Save', 'Bar Aster', 'Add hourly rate');
    await enterText(page, 'Hourly rate', '10');
    await pressControls(page, 'Save', 'Back', 'Back');
  });

  await test.step('add a shift from 18:00 to 02:00 last night', async () => {
    await pressControls(page, 'Calendar', /^Thursday,? 4 February/, 'Add appointment');
    await pressControls(page, /^Start, /, 'Hour 18', 'Done', /^End, /, 'Hour 2', 'Done', 'Save');
  });

  await test.step('log $2,400 of sales and $450 of tips', async () => {
    await pressControls(page, 'Earnings', 'Add entry', 'Sales');
    await enterText(page, 'Amount', '2,400');
    await pressControls(page, 'Save', 'Add entry', 'Tip');
    await enterText(page, 'Amount', '450');
    await pressControls(page, 'Save');
  });

  await test.step('deduct a $70 tip-out', async () => {
    await pressControls(page, 'Analytics', /^Pay statements/, 'Add deduction', 'Tip-out');
    await enterText(page, 'Amount', '70');
    await pressControls(page, 'Save');
  });

  await expect(page.getByText('8 h × $10')).toBeVisible();
  await expect(page.getByText('$460', { exact: true })).toBeVisible();
  await expect(page.getByText('$57.50', { exact: true })).toBeVisible();

  await pressControls(page, 'Back', 'Back');
  await expect(page.getByRole('progressbar', { name: 'Month total, $2,850' })).toBeVisible();
});
