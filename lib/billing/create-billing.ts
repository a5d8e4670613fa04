import { PRODUCT_IDS, type ProductId } from '@/constants/products';
import type { Billing, PurchaseStatus } from '@/lib/services/billing';

import { type BillingDependencies, checkEntitlement } from './check-entitlement';
import { type Offer, selectOffers } from './offers';
import type { StoreName, StorePurchase } from './store-client';

const SUBSCRIPTIONS_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function createBilling(dependencies: BillingDependencies): Billing {
  const { storeName, storeClient, errorLog } = dependencies;
  const uncheckedPurchases: StorePurchase[] = [];
  let activePurchase: Promise<PurchaseStatus> | undefined;

  function recordStoreFailure(error: unknown): 'unreachable' {
    errorLog.record(error);
    return 'unreachable';
  }

  async function listOffers(): Promise<Offer[]> {
    const { monthly, annual, lifetime } = PRODUCT_IDS;
    const offers = selectOffers(await storeClient.listProducts([monthly, annual], [lifetime]));
    if (offers.length === 0) throw new Error(`The store sells none of ${monthly}, ${annual} and ${lifetime}`);
    return offers;
  }

  async function runPurchaseDialog(productId: ProductId): Promise<PurchaseStatus> {
    const offer = (await listOffers()).find(({ product }) => product.id === productId);
    if (!offer) return 'refused';
    const { status, purchase } = await storeClient.purchase(productId, offer.offerToken);
    if (purchase?.isPending) return 'pending';
    if (purchase) uncheckedPurchases.unshift(purchase);
    return status === 'alreadyOwned' ? 'purchased' : status;
  }

  return {
    subscriptionsUrl: SUBSCRIPTIONS_URLS[storeName],
    getProducts: () =>
      listOffers().then(
        (offers) => ({ status: 'loaded', products: offers.map(({ product }) => product) }),
        (error: unknown) => ({ status: recordStoreFailure(error) }),
      ),
    purchase(productId) {
      activePurchase ??= runPurchaseDialog(productId)
        .catch(recordStoreFailure)
        .finally(() => (activePurchase = undefined));
      return activePurchase;
    },
    restore: () => storeClient.syncPurchases().catch(recordStoreFailure),
    getEntitlement: () => checkEntitlement(dependencies, uncheckedPurchases.splice(0)),
    subscribe(listener) {
      const subscription = storeClient.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
