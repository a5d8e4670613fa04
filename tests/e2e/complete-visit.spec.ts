import { expect, type Page } from '@playwright/test';

import { findControl, openPreview, pressControls, test } from '../support/preview-page';

const MEMO = 'Booked the marathon hotel';

interface VisitEffects {
  rowButton: string;
  monthTotal: RegExp;
  lastContact: RegExp;
  clientTotal: string;
  memoCount: number;
}

/** Takes four taps: Complete, Tip, Memo and Mark as done. The amount field already has the focus. */
async function recordVisit(page: Page): Promise<void> {
  await openPreview(page, { now: '2027-02-05T19:30' });
  await pressControls(page, 'Complete Kenta Mori');
  await expect(page.getByRole('textbox', { name: 'Amount spent' })).toBeFocused();
  await page.keyboard.type('500');
  await page.getByRole('textbox', { name: 'Tip' }).click();
  await page.keyboard.type('80');
  await page.getByRole('textbox', { name: 'Memo' }).click();
  await page.keyboard.type(MEMO);
  await pressControls(page, 'Mark as done');
}

async function expectEffects(page: Page, expected: VisitEffects): Promise<void> {
  await expect(findControl(page, expected.rowButton)).toBeVisible();
  await pressControls(page, 'Earnings');
  await expect(page.getByRole('progressbar', { name: expected.monthTotal })).toBeVisible();
  await pressControls(page, 'Clients', expected.lastContact);
  await expect(page.getByText(expected.clientTotal, { exact: true })).toBeVisible();
  await expect(page.getByText(MEMO)).toHaveCount(expected.memoCount);
}

test('completing a visit records its status, earnings, contact, visit and memo', async ({ page }) => {
  await recordVisit(page);

  await expectEffects(page, {
    rowButton: 'Edit the record of Kenta Mori',
    monthTotal: /^Month total, \$2,980 /,
    lastContact: /^Kenta Mori.*Contacted today/,
    clientTotal: '$2,320',
    memoCount: 1,
  });
});

test('one Undo reverses all five effects', async ({ page }) => {
  await recordVisit(page);

  await pressControls(page, 'Undo');

  await expectEffects(page, {
    rowButton: 'Complete Kenta Mori',
    monthTotal: /^Month total, \$2,400 /,
    lastContact: /^Kenta Mori.*Contacted 2 days ago/,
    clientTotal: '$1,820',
    memoCount: 0,
  });
});
