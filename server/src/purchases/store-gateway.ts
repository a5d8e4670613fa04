import type { Result } from '../result.js';
import type { ProductId, ProductType } from './products.js';

/** `expiresAt` is null for lifetime. */
export type PurchaseStatus =
  { premium: false } | { premium: true; productType: ProductType; expiresAt: Date | null };

export interface StorePurchase {
  /** Equal for a purchase's proof and its notifications, and unique across stores. Never stored or logged. */
  identifier: string;
  /** Queries the store. Throws `StoreUnavailableError` when the store gives no usable answer. */
  fetchStatus(): Promise<Result<PurchaseStatus>>;
}

export interface AppleGateway {
  verifyTransaction(signedTransaction: string): Promise<Result<StorePurchase>>;
  /** The value is null for an authentic notification that concerns no Premium purchase. */
  verifyNotification(signedPayload: string): Promise<Result<StorePurchase | null>>;
}

export interface GoogleGateway {
  /** A Play token is opaque, so only `fetchStatus` can reject it. */
  getPurchase(productId: ProductId, purchaseToken: string): StorePurchase;
  /** `data` is the Pub/Sub message's base64 payload. The value is null when it concerns no purchase of this app. */
  verifyNotification(bearerToken: string, data: string): Promise<Result<StorePurchase | null>>;
}

export interface StoreGateways {
  apple: AppleGateway;
  google: GoogleGateway;
}
