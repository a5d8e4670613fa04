import { expect } from '@playwright/test';

import { findControl, pressControls, test } from '../support/preview-page';
import { enterPasscode } from '../support/unlock-preview';

const PASSCODE = '2705';

test('a new user books a weekly overnight shift and finds it after a relaunch', async ({ page }) => {
  await page.goto('/?now=2027-02-05T09:00');
  await pressControls(page, 'Get started');
  await enterPasscode(page, PASSCODE);
  await pressControls(page, 'Continue');
  await expect(page.getByText('Enter it again')).toBeVisible();
  await enterPasscode(page, PASSCODE);
  await pressControls(page, 'Not now', 'Allow notifications');
  await expect(page.getByText('No appointments — tap + to add.')).toBeVisible();

  await pressControls(page, 'Add appointment', 'Repeat, Never', 'Weekly', 'Save');
  const shiftRow = findControl(page, 'Shift, 20:00–02:00, +1 day, 6 h, Weekly');
  await expect(shiftRow).toBeVisible();

  await page.reload();
  await expect(page.getByText('Enter your passcode')).toBeVisible();
  await expect(shiftRow).toBeHidden();
  await enterPasscode(page, PASSCODE);

  await expect(shiftRow).toBeVisible();
  await pressControls(page, /^Saturday,? 6 February/);
  await expect(findControl(page, 'Shift from Fri 20:00, until 02:00')).toBeVisible();
  await pressControls(page, /^Friday,? 26 February/);
  await expect(shiftRow).toBeVisible();
});
