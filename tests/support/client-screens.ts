import type { FakeServices } from '@/dev/fakes/fake-services';
import { listRecords } from '@/lib/domain/collection';
import type { Client } from '@/lib/domain/records';

import { buildClient, type DatasetOverrides } from './builders';
import { renderApp } from './render-app';
import { launchStore } from './test-store';
import { pressControl } from './user-actions';

export async function openClients(overrides?: DatasetOverrides): Promise<FakeServices> {
  const services = await renderApp(overrides);
  await pressControl('Clients');
  return services;
}

/** Opens the detail screen of the builders' default client, with `details` applied to that client. */
export async function openClientDetail(
  details?: Partial<Client>,
  overrides?: DatasetOverrides,
): Promise<FakeServices> {
  const services = await openClients({ ...overrides, clients: [buildClient(details)] });
  await pressControl(/^K(enta Mori|•••), /);
  return services;
}

export async function readStoredClients(services: FakeServices): Promise<Client[]> {
  const store = await launchStore(services);
  return listRecords(store.state.getState().dataset.clients);
}
