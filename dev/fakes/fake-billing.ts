import { createBilling } from '@/lib/billing/create-billing';
import type { Entitlement } from '@/lib/domain/settings';
import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

import { createFakePurchaseApi, type FakePurchaseApi } from './fake-purchase-api';
import { type AccountStorage, createFakeStore, type FakeStore } from './fake-store';
import type { AccountPurchase } from './fake-store-account';

export type BillingServices = Pick<Services, 'clock' | 'secureStorage' | 'errorLog'>;

export interface FakeBilling extends Billing {
  store: FakeStore;
  api: FakePurchaseApi;
  account: AccountStorage;
  /** Gives the store account the purchase behind a seeded entitlement, which a check would otherwise end. */
  seedPurchase(entitlement: Pick<Entitlement, 'premium' | 'productType' | 'expiresAt'> | undefined): void;
}

/** The real billing logic over a fake store and a fake server, all in memory. */
export function createFakeBilling({ clock, secureStorage, errorLog }: BillingServices): FakeBilling {
  let purchases: AccountPurchase[] = [];
  const account: AccountStorage = {
    read: async () => purchases,
    write: async (nextPurchases) => void (purchases = nextPurchases),
  };
  const store = createFakeStore(clock, account);
  const api = createFakePurchaseApi(clock, account);

  return {
    ...createBilling({ storeName: 'google', storeClient: store, api, secureStorage, errorLog }),
    store,
    api,
    account,
    seedPurchase(entitlement) {
      if (!entitlement?.premium) return;
      const { productType = 'lifetime', expiresAt } = entitlement;
      const expiresAtMs = expiresAt === undefined ? undefined : Date.parse(expiresAt);
      purchases = [{ productType, state: 'active', expiresAtMs, isRenewing: false }];
    },
  };
}
