import type { Page } from '@playwright/test';

import { SAMPLE_PASSCODE } from '@/dev/development-values';

/** Presses each digit on the visible keypad. */
export async function enterPasscode(page: Page, passcode: string): Promise<void> {
  for (const digit of passcode) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Enters the sample passcode and waits for the tabs. */
export async function unlockPreview(page: Page): Promise<void> {
  await enterPasscode(page, SAMPLE_PASSCODE);
  await page.getByRole('tablist').waitFor();
}
