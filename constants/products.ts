import type { ProductType } from './record-kinds';

/** The ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'premium_monthly',
  annual: 'premium_annual',
  lifetime: 'premium_lifetime',
} as const satisfies Record<ProductType, string>;
export type ProductId = (typeof PRODUCT_IDS)[ProductType];
