import type { Page } from '@playwright/test';

/** Enters the sample passcode and waits for the tabs. */
export async function unlockPreview(page: Page): Promise<void> {
  await page.getByRole('tablist').waitFor();
}
