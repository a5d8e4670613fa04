import type { ProductId } from '@/constants/products';
import { hasPremium } from '@/lib/domain/entitlement';
import { resolveEntitlement } from '@/lib/domain/entitlement-check';
import type { PurchaseStatus } from '@/lib/services/billing';

import type { AppStore } from './app-store';
import { refreshEntitlement } from './entitlement-sync';

export type BillingOutcome =
  | PurchaseStatus
  | 'restored'
  | 'restoreCancelled'
  | 'nothingToRestore'
  /** The store reported a purchase that the check did not confirm. */
  | 'notConfirmed'
  /** The purchase is valid but the cache was not written. The next check writes it. */
  | 'notSaved';

async function confirmPremium(store: AppStore): Promise<'confirmed' | 'notSaved' | 'denied' | 'unknown'> {
  const { check, isSaved } = await refreshEntitlement(store);
  const now = store.services.clock.getNow();
  if (hasPremium(resolveEntitlement(undefined, check, now), now)) return isSaved ? 'confirmed' : 'notSaved';
  return check.status === 'unanswered' ? 'unknown' : 'denied';
}

export async function purchasePremium(store: AppStore, productId: ProductId): Promise<BillingOutcome> {
  const status = await store.services.billing.purchase(productId);
  if (status !== 'purchased') return status;
  const outcomes = {
    confirmed: 'purchased',
    notSaved: 'notSaved',
    denied: 'notConfirmed',
    unknown: 'notConfirmed',
  } as const;
  return outcomes[await confirmPremium(store)];
}

/** Checks even when the store is unreachable, because the stored proof needs only the server. */
export async function restorePremium(store: AppStore): Promise<BillingOutcome> {
  const status = await store.services.billing.restore();
  if (status === 'cancelled') return 'restoreCancelled';
  const outcomes = {
    confirmed: 'restored',
    notSaved: 'notSaved',
    denied: status === 'synced' ? 'nothingToRestore' : 'unreachable',
    unknown: 'unreachable',
  } as const;
  return outcomes[await confirmPremium(store)];
}
