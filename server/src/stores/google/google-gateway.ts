import { z } from 'zod';
import type { ProductionConfig } from '../../config.js';
import { parseJson } from '../../json.js';
import type { GoogleGateway, PurchaseStatus, StorePurchase } from '../../purchases/store-gateway.js';
import { createSuccess, type Result } from '../../result.js';
import { createPlayApi } from './play-api.js';
import { fetchLifetimePurchase, fetchSubscriptionPurchase, type PlayPurchase } from './play-purchases.js';
import { createPushAuthenticator } from './push-authentication.js';

type PurchaseKind = 'subscription' | 'lifetime';

const VOIDED_SUBSCRIPTION_PRODUCT_TYPE = 1;

const purchaseEventSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema.optional(),
  oneTimeProductNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.extend({ productType: z.number() }).optional(),
});

export function createGoogleGateway(config: ProductionConfig, getCurrentTime: () => Date): GoogleGateway {
  const api = createPlayApi(config, getCurrentTime);
  const authenticatePush = createPushAuthenticator(config);

  function fetchPurchase(kind: PurchaseKind, purchaseToken: string): Promise<Result<PlayPurchase>> {
    return kind === 'lifetime'
      ? fetchLifetimePurchase(api, purchaseToken)
      : fetchSubscriptionPurchase(api, purchaseToken, getCurrentTime());
  }

  /** Google refunds a purchase that stays unacknowledged for three days, so a failure to acknowledge throws. */
  async function fetchAcknowledgedStatus(
    kind: PurchaseKind,
    purchaseToken: string,
  ): Promise<Result<PurchaseStatus>> {
    let purchase = await fetchPurchase(kind, purchaseToken);
    if (purchase.ok && purchase.value.acknowledgePath) {
      try {
        await api.acknowledgePurchase(purchase.value.acknowledgePath);
      } catch (error) {
        // The app or another instance may have acknowledged it first.
        purchase = await fetchPurchase(kind, purchaseToken);
        if (purchase.ok && purchase.value.acknowledgePath) throw error;
      }
    }
    return purchase.ok ? createSuccess(purchase.value.status) : purchase;
  }

  function createPurchase(kind: PurchaseKind, purchaseToken: string): StorePurchase {
    return {
      identifier: `google:${kind}:${purchaseToken}`,
      fetchStatus: () => fetchAcknowledgedStatus(kind, purchaseToken),
    };
  }

  function findNotifiedPurchase(data: string): StorePurchase | null {
    const notification = notificationSchema.safeParse(parseJson(Buffer.from(data, 'base64').toString())).data;
    if (notification?.packageName !== config.APP_ID) return null;

    const { subscriptionNotification, oneTimeProductNotification, voidedPurchaseNotification } = notification;
    if (subscriptionNotification)
      return createPurchase('subscription', subscriptionNotification.purchaseToken);
    if (oneTimeProductNotification)
      return createPurchase('lifetime', oneTimeProductNotification.purchaseToken);
    if (!voidedPurchaseNotification) return null;
    const { productType, purchaseToken } = voidedPurchaseNotification;
    return createPurchase(
      productType === VOIDED_SUBSCRIPTION_PRODUCT_TYPE ? 'subscription' : 'lifetime',
      purchaseToken,
    );
  }

  return {
    getPurchase(productId, purchaseToken): StorePurchase {
      return createPurchase(productId === 'premium_lifetime' ? 'lifetime' : 'subscription', purchaseToken);
    },

    async verifyNotification(bearerToken, data): Promise<Result<StorePurchase | null>> {
      const authentication = await authenticatePush(bearerToken);
      return authentication.ok ? createSuccess(findNotifiedPurchase(data)) : authentication;
    },
  };
}
