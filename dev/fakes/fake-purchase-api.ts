import { PRODUCT_IDS } from '@/constants/products';
import type { PurchaseApi, PurchaseProof } from '@/lib/billing/purchase-api';
import type { Clock } from '@/lib/services/system';

import type { AccountStorage } from './fake-store';
import { advancePurchase } from './fake-store-account';

export interface FakePurchaseApi extends PurchaseApi {
  isReachable: boolean;
  rejectsProofs: boolean;
  receivedProofs: PurchaseProof[];
}

/** Answers as the server does: with the store account's current state, however old the proof is. */
export function createFakePurchaseApi(clock: Clock, account: AccountStorage): FakePurchaseApi {
  const api: FakePurchaseApi = {
    isReachable: true,
    rejectsProofs: false,
    receivedProofs: [],
    async verifyPurchase(proof) {
      api.receivedProofs.push(proof);
      if (!api.isReachable) throw new Error('Simulated unreachable server');
      const purchase = (await account.read()).find(
        ({ productType }) => proof.store === 'google' && proof.productId === PRODUCT_IDS[productType],
      );
      if (!purchase || api.rejectsProofs) return null;

      const { productType, state, expiresAtMs } = advancePurchase(purchase, clock.getNow());
      const checkedAt = clock.getNow().toISOString();
      if (state !== 'active') return { premium: false, checkedAt };
      if (expiresAtMs === undefined) return { premium: true, productType, checkedAt };
      return { premium: true, productType, expiresAt: new Date(expiresAtMs).toISOString(), checkedAt };
    },
  };
  return api;
}
