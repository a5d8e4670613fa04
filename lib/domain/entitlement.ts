import { DAY_MS } from './dates';
import type { Entitlement } from './settings';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

/** A cached entitlement holds until 7 days past `expiresAt`. Without `expiresAt` it is a lifetime purchase. */
export function hasPremium(entitlement: Entitlement | undefined, now: Date): boolean {
  if (!entitlement?.premium) return false;
  return (
    entitlement.expiresAt === undefined ||
    now.getTime() <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS
  );
}
