import { boolean, pgEnum, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { productTypeSchema } from '../purchases/products.js';

export const productTypeEnum = pgEnum('product_type', productTypeSchema.enum);

/**
 * The latest store answer for each purchase. Every row can be rebuilt by querying the store again,
 * so a migration makes the table unlogged, which Drizzle cannot express here.
 */
export const entitlements = pgTable('entitlements', {
  purchaseHash: text('purchase_hash').primaryKey(),
  premium: boolean('premium').notNull(),
  productType: productTypeEnum('product_type'),
  expiresAt: timestamp('expires_at', { withTimezone: true }),
  checkedAt: timestamp('checked_at', { withTimezone: true }).notNull(),
});
