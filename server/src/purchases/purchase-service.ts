import type { Logger } from 'pino';
import type { Database } from '../database/client.js';
import { createSuccess, type Result } from '../result.js';
import { type Entitlement, findActiveEntitlement, saveEntitlement } from './entitlement-cache.js';
import type { StorePurchase } from './store-gateway.js';

export interface PurchaseService {
  /** Answers from the cache or the store. A database outage is logged and only bypasses the cache. */
  checkPurchase(purchase: StorePurchase): Promise<Result<Entitlement>>;
  /**
   * Replaces the cached entitlement with the store's current answer, so repeated and reordered
   * notifications have the same effect. Throws in a database outage, so that the store delivers again.
   */
  refreshPurchase(purchase: StorePurchase): Promise<void>;
}

interface PurchaseServiceDependencies {
  database: Database;
  logger: Logger;
  cacheTtlSeconds: number;
  getCurrentTime: () => Date;
}

export function createPurchaseService(dependencies: PurchaseServiceDependencies): PurchaseService {
  const { database, logger, cacheTtlSeconds, getCurrentTime } = dependencies;
  // Concurrent checks of one purchase share one store query. Correctness does not depend on it.
  const pendingChecks = new Map<string, Promise<Result<Entitlement>>>();

  function logCacheFailure(error: unknown): null {
    logger.error({ err: error }, 'The entitlement cache is unavailable');
    return null;
  }

  async function loadEntitlement(purchase: StorePurchase): Promise<Result<Entitlement>> {
    const cachedEntitlement = await findActiveEntitlement(database, purchase.identifier, {
      now: getCurrentTime(),
      ttlSeconds: cacheTtlSeconds,
    }).catch(logCacheFailure);
    if (cachedEntitlement) return createSuccess(cachedEntitlement);

    const checkedAt = getCurrentTime();
    const status = await purchase.fetchStatus();
    if (!status.ok) return status;
    const entitlement = { ...status.value, checkedAt };
    await saveEntitlement(database, purchase.identifier, entitlement).catch(logCacheFailure);
    return createSuccess(entitlement);
  }

  return {
    checkPurchase(purchase): Promise<Result<Entitlement>> {
      let check = pendingChecks.get(purchase.identifier);
      if (!check) {
        check = loadEntitlement(purchase).finally(() => pendingChecks.delete(purchase.identifier));
        pendingChecks.set(purchase.identifier, check);
      }
      return check;
    },

    async refreshPurchase(purchase): Promise<void> {
      const checkedAt = getCurrentTime();
      const status = await purchase.fetchStatus();
      // A purchase that the store no longer recognizes must not stay Premium in the cache.
      const entitlement: Entitlement = status.ok
        ? { ...status.value, checkedAt }
        : { premium: false, checkedAt };
      await saveEntitlement(database, purchase.identifier, entitlement);
    },
  };
}
