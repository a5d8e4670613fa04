import { PRODUCT_IDS } from '@/constants/products';
import type { ProductType } from '@/constants/record-kinds';
import type { Product } from '@/lib/domain/products';

import type { StoreOffer, StoreProduct } from './store-client';

const DISPLAY_ORDER: ProductType[] = ['annual', 'monthly', 'lifetime'];

export interface Offer {
  product: Product;
  offerToken: string | null;
}

/** Returns the length of a free trial, in days or weeks, that leads straight to the regular price. */
function getTrialDayCount({ phases }: StoreOffer): number | undefined {
  if (phases.length !== 2 || phases[0].priceMicros !== 0) return undefined;
  const match = /^P(\d+)([DW])$/.exec(phases[0].period ?? '');
  return match ? Number(match[1]) * (match[2] === 'W' ? 7 : 1) : undefined;
}

/**
 * Selects one offer for each product that the store sells: the free trial, or else the regular price.
 * Any other offer is ignored, because the Paywall could not state its terms.
 */
export function selectOffers(storeProducts: StoreProduct[]): Offer[] {
  return DISPLAY_ORDER.flatMap((type) => {
    const id = PRODUCT_IDS[type];
    const offers = storeProducts.find(({ productId }) => productId === id)?.offers ?? [];
    const offer = offers.find(getTrialDayCount) ?? offers.find(({ phases }) => phases.length === 1);
    if (!offer) return [];
    const { displayPrice, priceMicros } = offer.phases[offer.phases.length - 1];
    const product = { id, type, displayPrice, priceMicros, trialDayCount: getTrialDayCount(offer) };
    return [{ product, offerToken: offer.offerToken ?? null }];
  });
}
