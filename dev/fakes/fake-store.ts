import { PRODUCT_IDS } from '@/constants/products';
import { PRODUCT_TYPES, type ProductType } from '@/constants/record-kinds';
import type { StoreClient, StorePurchase } from '@/lib/billing/store-client';
import { DAY_MS } from '@/lib/domain/dates';
import type { Clock } from '@/lib/services/system';

import { createEmitter } from './emitter';
import {
  type AccountPurchase,
  advancePurchase,
  createStoreProduct,
  createToken,
  PERIOD_DAY_COUNTS,
  TRIAL_DAY_COUNT,
} from './fake-store-account';

export type DialogResult = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Holds the store account's purchases, which outlive the app's own data. */
export interface AccountStorage {
  read(): Promise<AccountPurchase[]>;
  write(purchases: AccountPurchase[]): Promise<void>;
}

export interface FakeStore extends StoreClient {
  dialogResult: DialogResult;
  isReachable: boolean;
  /** False on a phone whose store cache is empty: nothing is listed until a purchase or a restore. */
  isCacheFilled: boolean;
  /** Awaited before each answer that needs the network. Replace it to make the store slow. */
  waitForResponse: () => Promise<void>;
  dialogCount: number;
  acknowledgedTokens: string[];
  reportChange(): void;
  /** Approves, expires or refunds: moves each purchase in state `from` to state `to`, and reports the change. */
  changePurchases(from: AccountPurchase['state'], to: AccountPurchase['state']): Promise<void>;
}

/** Keeps listing an ended purchase, as a stale Play cache does, so that its token tells the server. */
export function createFakeStore(clock: Clock, account: AccountStorage): FakeStore {
  const changes = createEmitter();

  async function reachStore(): Promise<void> {
    await store.waitForResponse();
    if (!store.isReachable) throw new Error('Simulated unreachable store');
  }

  async function readPurchases(): Promise<AccountPurchase[]> {
    return (await account.read()).map((purchase) => advancePurchase(purchase, clock.getNow()));
  }

  function toStorePurchase(purchase: AccountPurchase): StorePurchase {
    const token = createToken(purchase);
    return {
      productId: PRODUCT_IDS[purchase.productType],
      token,
      isPending: purchase.state === 'pending',
      isAcknowledged: store.acknowledgedTokens.includes(token),
    };
  }

  function createPurchase(productType: ProductType, isTrial: boolean): AccountPurchase {
    const state = store.dialogResult === 'pending' ? 'pending' : 'active';
    if (productType === 'lifetime') return { productType, state, isRenewing: false };
    const dayCount = isTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[productType];
    return {
      productType,
      state,
      expiresAtMs: clock.getNow().getTime() + dayCount * DAY_MS,
      isRenewing: true,
    };
  }

  const store: FakeStore = {
    dialogResult: 'purchased',
    isReachable: true,
    isCacheFilled: true,
    waitForResponse: async () => undefined,
    dialogCount: 0,
    acknowledgedTokens: [],
    reportChange: changes.emit,
    async changePurchases(from, to) {
      const purchases = await readPurchases();
      await account.write(
        purchases.map((purchase) => {
          const canChange =
            purchase.state === from && (to !== 'expired' || purchase.productType !== 'lifetime');
          return canChange ? { ...purchase, state: to } : purchase;
        }),
      );
      changes.emit();
    },
    async listProducts() {
      await reachStore();
      const hasSubscribed = (await readPurchases()).some(
        ({ productType, state }) => productType !== 'lifetime' && state !== 'pending',
      );
      return PRODUCT_TYPES.map((productType) => createStoreProduct(productType, !hasSubscribed));
    },
    async purchase(productId, offerToken) {
      store.dialogCount += 1;
      await reachStore();
      const productType = PRODUCT_TYPES.find((type) => PRODUCT_IDS[type] === productId);
      if (!productType) throw new Error(`Unknown productId ${productId}`);
      if (store.dialogResult === 'cancelled' || store.dialogResult === 'refused')
        return { status: store.dialogResult };

      store.isCacheFilled = true;
      const purchases = await readPurchases();
      if (purchases.some((other) => other.productType === productType && other.state === 'active'))
        return { status: 'alreadyOwned' };
      const purchase = createPurchase(productType, offerToken === 'trial');
      await account.write([...purchases.filter((other) => other.productType !== productType), purchase]);
      return { status: 'purchased', purchase: toStorePurchase(purchase) };
    },
    listPurchases: async () => (store.isCacheFilled ? (await readPurchases()).map(toStorePurchase) : []),
    async syncPurchases() {
      await reachStore();
      store.isCacheFilled = true;
      return 'synced';
    },
    acknowledgePurchase: async (token) => void store.acknowledgedTokens.push(token),
    addListener: (_eventName, listener) => ({ remove: changes.subscribe(listener) }),
  };
  return store;
}
