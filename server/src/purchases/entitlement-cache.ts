import { createHash } from 'node:crypto';
import { and, eq, gt, isNull, lt, lte, or } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { entitlements } from '../database/schema.js';
import { DatabaseUnavailableError } from '../errors.js';
import type { PurchaseStatus } from './store-gateway.js';

/** The upper bound of `CACHE_TTL_SECONDS`, and the age at which a row is deleted. */
export const MAX_CACHE_TTL_SECONDS = 3600;

/** `checkedAt` is the time at which the store query started. */
export type Entitlement = PurchaseStatus & { checkedAt: Date };

function hashIdentifier(purchaseIdentifier: string): string {
  return createHash('sha256').update(purchaseIdentifier).digest('hex');
}

async function runQuery<Rows>(query: PromiseLike<Rows>): Promise<Rows> {
  try {
    return await query;
  } catch (error) {
    throw new DatabaseUnavailableError('The entitlements query failed', { cause: error });
  }
}

/**
 * Returns the cached entitlement if it grants Premium at `now` and is younger than `ttlSeconds`.
 * A refusal is never served: a resubscription or a completed pending payment keeps its identifier,
 * and must unlock Premium at once.
 */
export async function findActiveEntitlement(
  database: Database,
  purchaseIdentifier: string,
  { now, ttlSeconds }: { now: Date; ttlSeconds: number },
): Promise<Entitlement | null> {
  const [row] = await runQuery(
    database
      .select()
      .from(entitlements)
      .where(
        and(
          eq(entitlements.purchaseHash, hashIdentifier(purchaseIdentifier)),
          gt(entitlements.checkedAt, new Date(now.getTime() - ttlSeconds * 1000)),
          or(isNull(entitlements.expiresAt), gt(entitlements.expiresAt, now)),
        ),
      ),
  );
  if (!row?.premium || !row.productType) return null;
  return { premium: true, productType: row.productType, expiresAt: row.expiresAt, checkedAt: row.checkedAt };
}

/** Keeps an existing row with a later `checkedAt`, so a slow store query cannot undo a refund. */
export async function saveEntitlement(
  database: Database,
  purchaseIdentifier: string,
  entitlement: Entitlement,
): Promise<void> {
  const columns = { productType: null, expiresAt: null, ...entitlement };
  await runQuery(
    database
      .insert(entitlements)
      .values({ purchaseHash: hashIdentifier(purchaseIdentifier), ...columns })
      .onConflictDoUpdate({
        target: entitlements.purchaseHash,
        set: columns,
        setWhere: lte(entitlements.checkedAt, entitlement.checkedAt),
      }),
  );
}

export async function deleteStaleEntitlements(database: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - MAX_CACHE_TTL_SECONDS * 1000);
  await runQuery(database.delete(entitlements).where(lt(entitlements.checkedAt, cutoff)));
}

/** Throws `DatabaseUnavailableError` unless the database answers and has been migrated. */
export async function assertCacheReadable(database: Database): Promise<void> {
  await runQuery(database.select().from(entitlements).limit(0));
}
