import { createFakeServices, type FakeServices } from '@/dev/fakes/fake-services';
import { toInstant } from '@/lib/domain/dates';
import { createRepository } from '@/lib/storage/repository';
import { type AppStore, createAppStore } from '@/lib/store/app-store';

import { buildDataset, type DatasetOverrides } from './builders';

/** A Friday morning. */
export const DEFAULT_NOW = '2027-02-05T09:00';

/** Returns fake services whose storage holds `overrides`. `now` is a local date-time. */
export async function createSeededServices(
  overrides?: DatasetOverrides,
  now = DEFAULT_NOW,
): Promise<FakeServices> {
  const services = createFakeServices(toInstant(now));
  await createRepository(services.keyValueStorage, services.random).save(buildDataset(overrides));
  services.billing.seedPurchase(overrides?.device?.entitlement);
  return services;
}

/** Loads a new store from the storage of `services`, as a launch does. */
export async function launchStore(services: FakeServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.load();
  return store;
}

export async function createTestStore(
  overrides?: DatasetOverrides,
  now?: string,
): Promise<{ store: AppStore; services: FakeServices }> {
  const services = await createSeededServices(overrides, now);
  return { store: await launchStore(services), services };
}
