import { z } from 'zod';
import { StoreUnavailableError } from '../../errors.js';
import { PRODUCT_TYPES, productIdSchema } from '../../purchases/products.js';
import type { PurchaseStatus } from '../../purchases/store-gateway.js';
import { createRejection, createSuccess, type Result } from '../../result.js';
import type { PlayApi } from './play-api.js';

export interface PlayPurchase {
  status: PurchaseStatus;
  /** Present when the purchase grants Premium and has not been acknowledged. */
  acknowledgePath?: string;
}

const PURCHASE_STATE = { purchased: 0, canceled: 1, pending: 2 } as const;

const productSchema = z.object({
  productId: z.string().optional(),
  purchaseState: z.enum(PURCHASE_STATE),
  acknowledgementState: z.number(),
});

const subscriptionSchema = z.object({
  // An unlisted state fails parsing, which makes the entitlement unknown.
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_EXPIRED',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
  ]),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
});
type Subscription = z.infer<typeof subscriptionSchema>;

const NOT_PREMIUM = createSuccess<PlayPurchase>({ status: { premium: false } });
const OTHER_PRODUCT = createRejection('purchaseToken is not for a Premium product');

export async function fetchLifetimePurchase(
  api: PlayApi,
  purchaseToken: string,
): Promise<Result<PlayPurchase>> {
  const path = `products/premium_lifetime/tokens/${encodeURIComponent(purchaseToken)}`;
  const response = await api.fetchPurchase(path, productSchema);
  if (!response.ok) return response;
  const product = response.value;
  if (product?.productId && product.productId !== 'premium_lifetime') return OTHER_PRODUCT;
  if (product?.purchaseState !== PURCHASE_STATE.purchased) return NOT_PREMIUM;
  return createSuccess({
    status: { premium: true, productType: 'lifetime', expiresAt: null },
    acknowledgePath: product.acknowledgementState === 0 ? path : undefined,
  });
}

export async function fetchSubscriptionPurchase(
  api: PlayApi,
  purchaseToken: string,
  now: Date,
): Promise<Result<PlayPurchase>> {
  const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
  const response = await api.fetchPurchase(path, subscriptionSchema);
  if (!response.ok) return response;
  const subscription = response.value;

  switch (subscription?.subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
    case 'SUBSCRIPTION_STATE_CANCELED':
      return readPaidSubscription(subscription, purchaseToken, now);
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      // An abandoned plan change leaves the earlier subscription in force.
      return subscription.linkedPurchaseToken
        ? fetchSubscriptionPurchase(api, subscription.linkedPurchaseToken, now)
        : NOT_PREMIUM;
    default:
      return NOT_PREMIUM;
  }
}

function readPaidSubscription(
  subscription: Subscription,
  purchaseToken: string,
  now: Date,
): Result<PlayPurchase> {
  // A deferred plan change lists two items. The one in force has the latest expiryTime.
  const [item] = subscription.lineItems
    .flatMap(({ productId, expiryTime }) =>
      expiryTime ? [{ productId, expiresAt: new Date(expiryTime) }] : [],
    )
    .sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
  if (!item) throw new StoreUnavailableError('The Play subscription has no line item with an expiryTime');

  const productId = productIdSchema.safeParse(item.productId);
  if (!productId.success) return OTHER_PRODUCT;
  // CANCELED only means that the subscription will not renew.
  if (subscription.subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' && item.expiresAt <= now) {
    return NOT_PREMIUM;
  }
  const path = `subscriptions/${productId.data}/tokens/${encodeURIComponent(purchaseToken)}`;
  return createSuccess({
    status: { premium: true, productType: PRODUCT_TYPES[productId.data], expiresAt: item.expiresAt },
    acknowledgePath: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' ? path : undefined,
  });
}
