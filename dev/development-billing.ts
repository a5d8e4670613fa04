import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBilling } from '@/lib/billing/create-billing';
import { createPurchaseApi } from '@/lib/billing/purchase-api';
import type { Billing } from '@/lib/services/billing';

import { type BillingServices, createFakeBilling } from './fakes/fake-billing';
import { type AccountStorage, createFakeStore, type FakeStore } from './fakes/fake-store';

const ACCOUNT_KEY = 'fake-store-account';

export interface DevelopmentBilling extends Billing {
  store: FakeStore;
  account: AccountStorage;
}

const persistentAccount: AccountStorage = {
  read: async () => JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? '[]'),
  write: (purchases) => AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(purchases)),
};

/**
 * The real billing logic and the real server over a fake store. With `isPremium`, the store account owns
 * lifetime until the next reload, and a fake answers in place of the server.
 */
export function createDevelopmentBilling(
  services: BillingServices,
  apiBaseUrl: string,
  { isPremium }: { isPremium: boolean },
): DevelopmentBilling {
  if (isPremium) {
    const billing = createFakeBilling(services);
    billing.seedPurchase({ premium: true, productType: 'lifetime' });
    return billing;
  }
  const store = createFakeStore(services.clock, persistentAccount);
  const api = createPurchaseApi(apiBaseUrl);
  return {
    ...createBilling({ ...services, storeName: 'google', storeClient: store, api }),
    store,
    account: persistentAccount,
  };
}
