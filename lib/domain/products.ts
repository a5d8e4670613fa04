import type { ProductId } from '@/constants/products';
import type { ProductType } from '@/constants/record-kinds';

export interface Product {
  id: ProductId;
  type: ProductType;
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
  /** Present only when this store account is eligible for the free trial. */
  trialDayCount?: number;
}

/** Returns the saving of the annual plan over twelve monthly payments, rounded down, or 0 when there is none. */
export function getAnnualSavingPercent(products: Product[]): number {
  const monthly = products.find(({ type }) => type === 'monthly');
  const annual = products.find(({ type }) => type === 'annual');
  if (!monthly || !annual) return 0;
  const twelveMonthMicros = monthly.priceMicros * 12;
  if (annual.priceMicros >= twelveMonthMicros) return 0;
  return Math.floor(((twelveMonthMicros - annual.priceMicros) * 100) / twelveMonthMicros);
}

/** A subscriber is offered only lifetime, because Play would charge for a second subscription beside the first. */
export function listPurchasableProducts(products: Product[], isSubscriber: boolean): Product[] {
  return isSubscriber ? products.filter(({ type }) => type === 'lifetime') : products;
}
