import { expect, type Request } from '@playwright/test';

import { type DevelopmentServer, startDevelopmentServer } from '../support/development-server';
import { enterText, findControl, openPreview, pressControls, test } from '../support/preview-page';
import { unlockPreview } from '../support/unlock-preview';

let server: DevelopmentServer | undefined;

test.beforeAll(async () => {
  server = await startDevelopmentServer();
});
test.afterAll(() => server?.stop());

test("a journey's only API request is the purchase check, which holds no user data", async ({
  page,
  baseURL,
}) => {
  const apiRequests: Request[] = [];
  page.on('request', (request) => {
    const isPreviewFile = request.method() === 'GET' && request.url().startsWith(`${baseURL}/`);
    if (!isPreviewFile && request.url().startsWith('http')) apiRequests.push(request);
  });

  await openPreview(page, { dataset: 'empty', serverPort: String(server?.port) });
  await pressControls(page, 'Add appointment', 'Save', 'Clients', 'Add client');
  await enterText(page, 'Name', 'Lena Ortiz');
  await pressControls(page, 'Save', 'Earnings', 'Add entry');
  await enterText(page, 'Amount', '250');
  await pressControls(page, 'Save', 'Analytics, Premium', /^Monthly/);
  expect(apiRequests).toEqual([]);

  await pressControls(page, 'Start free trial', 'Analytics');
  await expect(page.getByRole('heading', { name: 'By month' })).toBeVisible();
  await pressControls(page, 'Back', 'Settings');
  // Only the server's answer has a date.
  await expect(page.getByText('Monthly plan · renews or ends 12 Feb 2027')).toBeVisible();

  expect(apiRequests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    `POST http://127.0.0.1:${server?.port}/v1/purchases/verify`,
  ]);
  expect(apiRequests[0].postDataJSON()).toEqual({
    store: 'google',
    productId: 'premium_monthly',
    purchaseToken: expect.stringMatching(/^dev\.premium_monthly\.active\.\d+$/),
  });
  const headerNames = Object.keys(await apiRequests[0].allHeaders());
  expect(headerNames.filter((name) => /^(cookie|authorization|x-)/.test(name))).toEqual([]);
});

test('a purchase survives a relaunch, and a refund ends it', async ({ page }) => {
  // The developer panel shows only in a wide window.
  await page.setViewportSize({ width: 1280, height: 1000 });
  await openPreview(page, { serverPort: String(server?.port) });
  await pressControls(page, 'Settings', 'Plan, Free', /^Lifetime/, 'Buy Lifetime');
  await expect(findControl(page, 'Plan, Lifetime')).toBeVisible();

  await page.reload();
  await unlockPreview(page);
  await pressControls(page, 'Settings');
  await expect(findControl(page, 'Plan, Lifetime')).toBeVisible();

  await pressControls(page, 'Refund');
  await expect(findControl(page, 'Plan, Free')).toBeVisible();
});
