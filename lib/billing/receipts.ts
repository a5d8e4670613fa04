import { z } from 'zod';

import { PRODUCT_IDS } from '@/constants/products';
import { PRODUCT_TYPES, type ProductType } from '@/constants/record-kinds';
import type { SecureStorage } from '@/lib/services/storage';

import type { PurchaseProof } from './purchase-api';
import type { StoreName, StorePurchase } from './store-client';

const LONGEST_FIRST: ProductType[] = ['lifetime', 'annual', 'monthly'];

const receiptSchema = z.object({ productType: z.enum(PRODUCT_TYPES), token: z.string() });

/** What the app keeps of a purchase: enough to build its proof again. */
export type Receipt = z.infer<typeof receiptSchema>;

/** Returns the paid Premium purchases, longest product first, with the first purchase of each product. */
export function toReceipts(purchases: StorePurchase[]): Receipt[] {
  return LONGEST_FIRST.flatMap((productType) => {
    const purchase = purchases.find(
      ({ productId, isPending }) => productId === PRODUCT_IDS[productType] && !isPending,
    );
    return purchase ? [{ productType, token: purchase.token }] : [];
  });
}

export function toProof(storeName: StoreName, { productType, token }: Receipt): PurchaseProof {
  return storeName === 'apple'
    ? { store: 'apple', signedTransaction: token }
    : { store: 'google', productId: PRODUCT_IDS[productType], purchaseToken: token };
}

/** Rejects when the value cannot be read or parsed. */
export async function readStoredReceipt(secureStorage: SecureStorage): Promise<Receipt | undefined> {
  const text = await secureStorage.read('purchaseProof');
  return text === null ? undefined : receiptSchema.parse(JSON.parse(text));
}

export function writeStoredReceipt(secureStorage: SecureStorage, receipt: Receipt): Promise<void> {
  return secureStorage.write('purchaseProof', JSON.stringify(receipt));
}
