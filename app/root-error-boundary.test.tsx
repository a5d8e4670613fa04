import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { buildClient } from '@/tests/support/builders';
import { createOnboardedServices, launchApp } from '@/tests/support/render-app';
import { pressControl } from '@/tests/support/user-actions';

const RENDER_ERROR = new Error('Cannot draw Kenta Mori');

async function launchFailingApp(services: FakeServices): Promise<void> {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.backButton, 'subscribe').mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await launchApp(services);
}

afterEach(() => jest.restoreAllMocks());

it('logs the error and shows none of it', async () => {
  const services = await createOnboardedServices();

  await launchFailingApp(services);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(screen.queryByText(/Kenta/, { includeHiddenElements: true })).toBeNull();
  expect(services.errorLog.errors).toEqual([RENDER_ERROR]);
});

it('restarts with the records still stored', async () => {
  const services = await createOnboardedServices({ clients: [buildClient({ name: 'Kenta Mori' })] });
  await launchFailingApp(services);

  await pressControl('Restart');

  expect(services.lifecycle.restartCount).toBe(1);
  expect([...services.keyValueStorage.values.values()].join()).toContain('Kenta Mori');
});
