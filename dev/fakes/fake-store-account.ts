import { PRODUCT_IDS } from '@/constants/products';
import type { ProductType } from '@/constants/record-kinds';
import type { StoreOffer, StoreProduct } from '@/lib/billing/store-client';
import { DAY_MS } from '@/lib/domain/dates';

export const TRIAL_DAY_COUNT = 7;

const CATALOG = {
  monthly: { displayPrice: '$4.99', priceMicros: 4_990_000, period: 'P1M' },
  annual: { displayPrice: '$29.99', priceMicros: 29_990_000, period: 'P1Y' },
  lifetime: { displayPrice: '$79.99', priceMicros: 79_990_000 },
};

export const PERIOD_DAY_COUNTS = { monthly: 30, annual: 365 };

/** A purchase as the store's own servers know it. */
export interface AccountPurchase {
  productType: ProductType;
  state: 'active' | 'expired' | 'refunded' | 'pending';
  /** The end of the first period. Absent for lifetime. */
  expiresAtMs?: number;
  isRenewing: boolean;
}

export function createStoreProduct(productType: ProductType, isTrialEligible: boolean): StoreProduct {
  const regularPhase = CATALOG[productType];
  const trialPhase = { displayPrice: 'Free', priceMicros: 0, period: `P${TRIAL_DAY_COUNT}D` };
  const offers: StoreOffer[] = [{ offerToken: 'regular', phases: [regularPhase] }];
  if (isTrialEligible && productType !== 'lifetime')
    offers.push({ offerToken: 'trial', phases: [trialPhase, regularPhase] });
  return { productId: PRODUCT_IDS[productType], offers };
}

/** Returns `purchase` after the renewals or the expiry that are due at `now`. */
export function advancePurchase(purchase: AccountPurchase, now: Date): AccountPurchase {
  const { productType, state, expiresAtMs = Infinity, isRenewing } = purchase;
  if (productType === 'lifetime' || state !== 'active' || now.getTime() < expiresAtMs) return purchase;
  if (!isRenewing) return { ...purchase, state: 'expired' };
  const periodMs = PERIOD_DAY_COUNTS[productType] * DAY_MS;
  const renewalCount = Math.floor((now.getTime() - expiresAtMs) / periodMs) + 1;
  return { ...purchase, expiresAtMs: expiresAtMs + renewalCount * periodMs };
}

/** The development server has no store to ask, so the token itself carries the state. */
export function createToken({ productType, state, expiresAtMs }: AccountPurchase): string {
  return ['dev', PRODUCT_IDS[productType], state, expiresAtMs].filter((part) => part !== undefined).join('.');
}
