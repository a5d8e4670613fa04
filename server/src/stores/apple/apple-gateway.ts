import { z } from 'zod';
import type { ProductionConfig } from '../../config.js';
import { StoreUnavailableError } from '../../errors.js';
import { PRODUCT_TYPES, productIdSchema } from '../../purchases/products.js';
import type { AppleGateway, PurchaseStatus, StorePurchase } from '../../purchases/store-gateway.js';
import { createRejection, createSuccess, type Result } from '../../result.js';
import { createAppStoreApi, environmentSchema, SUBSCRIPTION_STATUS } from './app-store-api.js';
import { createSignedDataVerifier } from './signed-data.js';

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  productId: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const subscriptionTransactionSchema = z.object({ productId: productIdSchema, expiresDate: z.number() });
const graceRenewalSchema = z.object({ gracePeriodExpiresDate: z.number() });
const notificationSchema = z.object({
  notificationType: z.string(),
  data: z.object({ bundleId: z.string(), signedTransactionInfo: z.string().optional() }).optional(),
});

export function createAppleGateway(config: ProductionConfig): AppleGateway {
  const api = createAppStoreApi(config);
  const verifySignedData = createSignedDataVerifier(config.APPLE_ROOT_FINGERPRINTS);
  const ownTransactionSchema = transactionSchema.extend({ bundleId: z.literal(config.APP_ID) });

  /** Invalid data from the API says nothing about the caller's proof, so it is an outage. */
  async function verifyApiData<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    const payload = await verifySignedData(jws, schema);
    if (!payload.ok) throw new StoreUnavailableError(`The App Store response is invalid: ${payload.reason}`);
    return payload.value;
  }

  async function fetchLifetimeStatus({ environment, transactionId }: Transaction): Promise<PurchaseStatus> {
    const signedTransaction = await api.fetchSignedTransaction(environment, transactionId);
    const { revocationDate } = await verifyApiData(signedTransaction, ownTransactionSchema);
    if (revocationDate !== undefined) return { premium: false };
    return { premium: true, productType: 'lifetime', expiresAt: null };
  }

  async function fetchSubscriptionStatus(transaction: Transaction): Promise<PurchaseStatus> {
    const { environment, originalTransactionId } = transaction;
    const subscriptions = await api.fetchSubscriptions(environment, originalTransactionId);
    const subscription = subscriptions.find((item) => item.originalTransactionId === originalTransactionId);
    if (!subscription) throw new StoreUnavailableError('The App Store response omits the subscription');

    const isInGracePeriod = subscription.status === SUBSCRIPTION_STATUS.gracePeriod;
    if (subscription.status !== SUBSCRIPTION_STATUS.active && !isInGracePeriod) return { premium: false };

    const latest = await verifyApiData(subscription.signedTransactionInfo, subscriptionTransactionSchema);
    const expiresAtMs = isInGracePeriod
      ? (await verifyApiData(subscription.signedRenewalInfo, graceRenewalSchema)).gracePeriodExpiresDate
      : latest.expiresDate;
    return { premium: true, productType: PRODUCT_TYPES[latest.productId], expiresAt: new Date(expiresAtMs) };
  }

  /** Returns null when the product is not Premium. */
  function createPurchase(transaction: Transaction): StorePurchase | null {
    const productId = productIdSchema.safeParse(transaction.productId);
    if (!productId.success) return null;
    if (productId.data === 'premium_lifetime') {
      return {
        identifier: `apple:${transaction.environment}:lifetime:${transaction.transactionId}`,
        fetchStatus: () => fetchLifetimeStatus(transaction).then(createSuccess),
      };
    }
    // Every renewal has a new transactionId and the same originalTransactionId.
    return {
      identifier: `apple:${transaction.environment}:subscription:${transaction.originalTransactionId}`,
      fetchStatus: () => fetchSubscriptionStatus(transaction).then(createSuccess),
    };
  }

  return {
    async verifyTransaction(signedTransaction): Promise<Result<StorePurchase>> {
      const transaction = await verifySignedData(signedTransaction, ownTransactionSchema);
      if (!transaction.ok) return transaction;
      const purchase = createPurchase(transaction.value);
      return purchase ? createSuccess(purchase) : createRejection('productId is not a Premium product');
    },

    async verifyNotification(signedPayload): Promise<Result<StorePurchase | null>> {
      const notification = await verifySignedData(signedPayload, notificationSchema);
      if (!notification.ok) return notification;
      const { data } = notification.value;
      if (data && data.bundleId !== config.APP_ID) return createRejection('data.bundleId is for another app');
      if (!data?.signedTransactionInfo) return createSuccess(null);

      const transaction = await verifySignedData(data.signedTransactionInfo, ownTransactionSchema);
      return transaction.ok ? createSuccess(createPurchase(transaction.value)) : transaction;
    },
  };
}
