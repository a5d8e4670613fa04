import { z } from 'zod';

/** The product identifiers, identical in App Store Connect and Play Console. */
export const productIdSchema = z.enum(['premium_monthly', 'premium_annual', 'premium_lifetime']);
export type ProductId = z.infer<typeof productIdSchema>;

export const productTypeSchema = z.enum(['monthly', 'annual', 'lifetime']);
export type ProductType = z.infer<typeof productTypeSchema>;

export const PRODUCT_TYPES: Record<ProductId, ProductType> = {
  premium_monthly: 'monthly',
  premium_annual: 'annual',
  premium_lifetime: 'lifetime',
};
