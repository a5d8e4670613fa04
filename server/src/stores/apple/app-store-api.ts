import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ProductionConfig } from '../../config.js';
import { parseStoreResponse, requestStore, type StoreResponse } from '../store-http.js';

/** App Review and TestFlight buy in the sandbox, so the production server accepts both. */
export const environmentSchema = z.enum(['Production', 'Sandbox']);
type Environment = z.infer<typeof environmentSchema>;

export const SUBSCRIPTION_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
} as const;

const subscriptionSchema = z.object({
  status: z.enum(SUBSCRIPTION_STATUS),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});
const transactionResponseSchema = z.object({ signedTransactionInfo: z.string() });

/**
 * Every status other than 200 throws `StoreUnavailableError`. That includes 404: callers pass identifiers
 * that Apple signed, and the API may not find a transaction for a short time after the purchase.
 */
interface AppStoreApi {
  /** Get All Subscription Statuses: every subscription of the transaction's customer in this app. */
  fetchSubscriptions(environment: Environment, transactionId: string): Promise<Subscription[]>;
  /** Get Transaction Info: the transaction's current state, as a JWS. */
  fetchSignedTransaction(environment: Environment, transactionId: string): Promise<string>;
}

export function createAppStoreApi(config: ProductionConfig): AppStoreApi {
  const baseUrls = { Production: config.APPLE_PRODUCTION_API_URL, Sandbox: config.APPLE_SANDBOX_API_URL };

  async function requestResource(
    environment: Environment,
    resource: 'subscriptions' | 'transactions',
    transactionId: string,
  ): Promise<StoreResponse> {
    const token = await new SignJWT({ bid: config.APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID, typ: 'JWT' })
      .setIssuer(config.APPLE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(config.APPLE_PRIVATE_KEY);
    return requestStore(
      `App Store ${environment} ${resource} request`,
      `${baseUrls[environment]}/inApps/v1/${resource}/${encodeURIComponent(transactionId)}`,
      { headers: { authorization: `Bearer ${token}` }, timeoutMs: config.STORE_TIMEOUT_MS },
    );
  }

  return {
    async fetchSubscriptions(environment, transactionId): Promise<Subscription[]> {
      const response = await requestResource(environment, 'subscriptions', transactionId);
      return parseStoreResponse(response, statusResponseSchema).data.flatMap(
        (group) => group.lastTransactions,
      );
    },

    async fetchSignedTransaction(environment, transactionId): Promise<string> {
      const response = await requestResource(environment, 'transactions', transactionId);
      return parseStoreResponse(response, transactionResponseSchema).signedTransactionInfo;
    },
  };
}
