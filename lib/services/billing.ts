import type { ProductId } from '@/constants/products';
import type { EntitlementCheck } from '@/lib/domain/entitlement-check';
import type { Product } from '@/lib/domain/products';

export type ProductsResult = { status: 'loaded'; products: Product[] } | { status: 'unreachable' };

/** `pending` waits for a parent's approval or a cash payment, and ends with a change event. */
export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unreachable';

export type RestoreStatus = 'synced' | 'cancelled' | 'unreachable';

/** No method rejects. `purchase` and `restore` change what the next `getEntitlement` finds. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  subscriptionsUrl: string;
  getProducts(): Promise<ProductsResult>;
  /** Opens the store's purchase dialog. A call made while it is open shares its result. */
  purchase(productId: ProductId): Promise<PurchaseStatus>;
  /** Reloads the store account's purchases. iOS asks the user to sign in, so call it only from a button. */
  restore(): Promise<RestoreStatus>;
  /** Sends the proof of purchase to the server. Without a proof it makes no request. Calls must not overlap. */
  getEntitlement(): Promise<EntitlementCheck>;
  /** Reports a change made outside `purchase`, such as an approval or a renewal. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
