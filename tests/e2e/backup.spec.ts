import { expect, type Page } from '@playwright/test';

import { CSV_TABLE_NAMES } from '@/constants/csv';

import { chooseFile, downloadFile } from '../support/preview-files';
import { enterText, findControl, openPreview, pressControls, test } from '../support/preview-page';
import { enterPasscode } from '../support/unlock-preview';

/** Starts and ends on Settings. */
async function exportAllTables(page: Page): Promise<string[]> {
  const texts: string[] = [];
  await pressControls(page, 'CSV export');
  for (const tableName of CSV_TABLE_NAMES) {
    texts.push((await downloadFile(page, new RegExp(`^Export ${tableName}`, 'i'))).buffer.toString());
  }
  await pressControls(page, 'Back');
  return texts;
}

test('restores every record after an erase, and rejects a wrong password', async ({ page }) => {
  await openPreview(page, { premium: '1' });
  await pressControls(page, 'Settings');
  const originalTables = await exportAllTables(page);
  await pressControls(page, /^Backup, /);
  await enterText(page, 'Password', 'secret123');
  await enterText(page, 'Repeat password', 'secret123');
  const backup = await downloadFile(page, 'Create backup');
  expect(backup.name).toBe('mitsuba-2027-02-05.zip');

  await pressControls(page, 'Yes, it is saved', 'Erase all data');
  await enterText(page, 'Type ERASE to confirm', 'ERASE');
  await pressControls(page, 'Erase everything', 'Restore from a backup');
  await enterPasscode(page, '5678');
  await pressControls(page, 'Continue');
  await enterPasscode(page, '5678');
  await pressControls(page, 'Not now', 'Allow notifications');
  await chooseFile(page, 'Choose file', backup);
  await enterText(page, 'Password', 'secret124');
  await pressControls(page, 'Open backup');
  await expect(page.getByText('Password incorrect')).toBeVisible();
  await enterText(page, 'Password', 'secret123');
  await pressControls(page, 'Open backup');
  await expect(page.getByLabel(/^Clients: [1-9]\d* in the backup, 0 on this phone$/)).toBeVisible();
  await pressControls(page, 'Replace all data', 'Done', 'Settings');

  expect(await exportAllTables(page)).toEqual(originalTables);
});

test('imports its own client export into an empty phone, and undoes it', async ({ page }) => {
  await openPreview(page, { premium: '1' });
  await pressControls(page, 'Settings', 'CSV export');
  const file = await downloadFile(page, /^Export Clients/);
  expect([...file.buffer.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);

  await openPreview(page, { premium: '1', dataset: 'empty' });
  await pressControls(page, 'Settings', 'Import clients');
  await chooseFile(page, 'Choose file', file);
  await expect(findControl(page, 'Invalid 0')).toBeVisible();
  await pressControls(page, /^Import \d+ clients$/);
  await expect(findControl(page, /^Kenta Mori/).first()).toBeVisible();

  await pressControls(page, 'Undo');
  await expect(page.getByText('No clients yet.')).toBeVisible();
});

test('opens the Paywall for CSV export on the free tier', async ({ page }) => {
  await openPreview(page);

  await pressControls(page, 'Settings', 'CSV export, Premium');

  await expect(findControl(page, 'Start free trial')).toBeVisible();
});
