import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';

import type { DatasetOverrides } from './builders';
import { createOnboardedServices, launchApp } from './render-app';

export async function launchLocked(
  overrides?: DatasetOverrides,
  prepare?: (services: FakeServices) => void,
): Promise<FakeServices> {
  const services = await createOnboardedServices(overrides);
  prepare?.(services);
  await launchApp(services);
  return services;
}

export function queryCalendarHeading(): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('heading', { name: 'Calendar' });
}
