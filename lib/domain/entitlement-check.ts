import type { ProductType } from '@/constants/record-kinds';

import { DAY_MS } from './dates';
import type { Entitlement } from './settings';

const PROVISIONAL_DURATION_MS = DAY_MS;

export type EntitlementCheck =
  | { status: 'answered'; entitlement: Entitlement }
  /** Nothing proves a purchase: there is no proof, or the server rejected it. */
  | { status: 'noPurchase' }
  /** The state is unknown. `listedType` is a purchase that the store lists and the server did not verify. */
  | { status: 'unanswered'; listedType?: ProductType };

function grantProvisionally(
  cached: Entitlement | undefined,
  productType: ProductType,
  now: Date,
): Entitlement {
  const expiresAtMs = now.getTime() + PROVISIONAL_DURATION_MS;
  if (cached?.premium && (!cached.expiresAt || Date.parse(cached.expiresAt) >= expiresAtMs)) return cached;
  return {
    premium: true,
    productType,
    expiresAt: new Date(expiresAtMs).toISOString(),
    checkedAt: now.toISOString(),
    isProvisional: true,
  };
}

/** Returns the entitlement to cache after `check`, which is `cached` itself when nothing needs to be written. */
export function resolveEntitlement(
  cached: Entitlement | undefined,
  check: EntitlementCheck,
  now: Date,
): Entitlement | undefined {
  switch (check.status) {
    case 'answered':
      return check.entitlement;
    case 'noPurchase':
      return cached?.premium ? { premium: false, checkedAt: now.toISOString() } : cached;
    case 'unanswered':
      return check.listedType ? grantProvisionally(cached, check.listedType, now) : cached;
  }
}
