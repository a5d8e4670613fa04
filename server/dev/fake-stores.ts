import { StoreUnavailableError } from '../src/errors.js';
import { PRODUCT_TYPES, productIdSchema } from '../src/purchases/products.js';
import type { PurchaseStatus, StoreGateways, StorePurchase } from '../src/purchases/store-gateway.js';
import { createRejection, createSuccess, type Result } from '../src/result.js';

const TOKEN_PATTERN = /^dev\.(\w+)\.(active|expired|refunded|pending)(?:\.(\d{1,15}))?$/;

/**
 * Reads the token of the app's fake store: `dev.<productId>.<state>.<expiresAtMs>`, without the expiry for
 * lifetime. The state is taken as given, because the app's development clock can be moved. A new state is
 * a new token, so the cache never hides it. The token `dev.unavailable` simulates a store outage.
 */
function readTokenStatus(token: string): Result<PurchaseStatus> {
  if (token === 'dev.unavailable') throw new StoreUnavailableError('The fake store is unavailable');
  const [, productIdText, state, expiresAtMs] = TOKEN_PATTERN.exec(token) ?? [];
  const productId = productIdSchema.safeParse(productIdText);
  if (!productId.success) return createRejection('The token is not dev.<productId>.<state>.<expiresAtMs>');
  if (state !== 'active') return createSuccess({ premium: false });

  const productType = PRODUCT_TYPES[productId.data];
  if (productType === 'lifetime') return createSuccess({ premium: true, productType, expiresAt: null });
  if (!expiresAtMs) return createRejection('An active subscription token needs expiresAtMs');
  return createSuccess({ premium: true, productType, expiresAt: new Date(Number(expiresAtMs)) });
}

function createFakePurchase(token: string): StorePurchase {
  return { identifier: `fake:${token}`, fetchStatus: () => Promise.resolve(token).then(readTokenStatus) };
}

function rejectNotification(): Promise<Result<null>> {
  return Promise.resolve(createRejection('The fake stores send no notifications'));
}

export const fakeStores: StoreGateways = {
  apple: {
    verifyTransaction: (token) => Promise.resolve(createSuccess(createFakePurchase(token))),
    verifyNotification: rejectNotification,
  },
  google: {
    getPurchase: (_productId, token) => createFakePurchase(token),
    verifyNotification: rejectNotification,
  },
};
