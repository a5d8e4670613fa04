import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { unlockPreview } from './unlock-preview';

const DEFAULT_PARAMETERS = { dataset: 'sample', now: '2027-02-05T09:00' };
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'] as const;

/** Fails a test on any console error, uncaught exception or request beyond loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        problems.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the preview with these query parameters, over the sample dataset on a Friday morning, and unlocks it. */
export async function openPreview(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ ...DEFAULT_PARAMETERS, ...parameters })}`);
  await unlockPreview(page);
}

/** Finds the control with this accessibility label in the top layer. */
export function findControl(page: Page, label: string | RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: label, exact: true })).reduce((all, next) =>
    all.or(next),
  );
}

export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await findControl(page, label).first().click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page
    .getByRole('textbox', { name: label, exact: true })
    .or(page.getByRole('searchbox', { name: label, exact: true }))
    .fill(text);
}
