import type { Page } from '@playwright/test';

const DESKTOP = { width: 1280, height: 1000 };

/** Widens the window for the press, because the developer panel shows only in a wide one. */
export async function pressPanelButton(page: Page, group: string, label: string): Promise<void> {
  const viewport = page.viewportSize() ?? DESKTOP;
  await page.setViewportSize(DESKTOP);
  await page.getByRole('group', { name: group }).getByRole('button', { name: label }).click();
  await page.setViewportSize(viewport);
}
