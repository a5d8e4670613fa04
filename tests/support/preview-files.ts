import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressControls } from './preview-page';

interface BrowserFile {
  name: string;
  buffer: Buffer;
}

/** Presses the control that opens the file picker, and picks `file`. */
export async function chooseFile(page: Page, label: string, file: BrowserFile): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, label)]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Presses the control that shares a file, and returns that file. */
export async function downloadFile(page: Page, label: string | RegExp): Promise<BrowserFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    pressControls(page, label),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
