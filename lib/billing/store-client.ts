import type { PurchaseStatus } from '@/lib/services/billing';

export type StoreName = 'apple' | 'google';

interface PricingPhase {
  displayPrice: string;
  priceMicros: number;
  /** An ISO 8601 duration such as `P1W`. Absent for a one-time price. */
  period?: string;
}

/** One way to buy a product. Its last phase is the regular price. */
export interface StoreOffer {
  /** Identifies a subscription offer to Play. The App Store applies an introductory offer by itself. */
  offerToken?: string;
  phases: PricingPhase[];
}

export interface StoreProduct {
  productId: string;
  /** Only the offers for which the store account is eligible. */
  offers: StoreOffer[];
}

export interface StorePurchase {
  productId: string;
  /** Apple's signed transaction or Play's purchase token. */
  token: string;
  isPending: boolean;
  isAcknowledged: boolean;
}

export interface StorePurchaseResult {
  status: PurchaseStatus | 'alreadyOwned';
  purchase?: StorePurchase;
}

/** StoreKit 2 or Play Billing, as plain values. A method rejects when the store cannot answer. */
export interface StoreClient {
  /** Omits ids that the store does not sell. */
  listProducts(subscriptionIds: string[], oneTimeIds: string[]): Promise<StoreProduct[]>;
  /** `productId` and `offerToken` must come from the latest `listProducts`. */
  purchase(productId: string, offerToken: string | null): Promise<StorePurchaseResult>;
  /** Answers from the store's cache on the phone, which can be empty or stale. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Refreshes that cache. */
  syncPurchases(): Promise<'synced' | 'cancelled'>;
  /** Confirms delivery. Play refunds a purchase that is not acknowledged within 3 days. */
  acknowledgePurchase(token: string): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
