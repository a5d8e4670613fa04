import type { EntitlementCheck } from '@/lib/domain/entitlement-check';
import type { Entitlement } from '@/lib/domain/settings';
import type { Services } from '@/lib/services/services';

import type { PurchaseApi } from './purchase-api';
import { readStoredReceipt, type Receipt, toProof, toReceipts, writeStoredReceipt } from './receipts';
import type { StoreClient, StoreName, StorePurchase } from './store-client';

export interface BillingDependencies extends Pick<Services, 'secureStorage' | 'errorLog'> {
  storeName: StoreName;
  storeClient: StoreClient;
  api: PurchaseApi;
}

interface KnownPurchases {
  purchases: StorePurchase[];
  listedReceipts: Receipt[];
  storedReceipt: Receipt | undefined;
  /** False when the store or secure storage could not be read, so a purchase may be missing. */
  isComplete: boolean;
}

interface VerificationResult {
  /** The first receipt that the server confirmed or, failing that, the first that got no response. */
  receipt?: Receipt;
  entitlement?: Entitlement;
}

async function listKnownPurchases(
  { storeClient, secureStorage, errorLog }: BillingDependencies,
  newPurchases: StorePurchase[],
): Promise<KnownPurchases> {
  let isComplete = true;
  function recordFailure(error: unknown): undefined {
    errorLog.record(error);
    isComplete = false;
  }
  const listedPurchases = await storeClient.listPurchases().catch(recordFailure);
  const storedReceipt = await readStoredReceipt(secureStorage).catch(recordFailure);
  const purchases = [...newPurchases, ...(listedPurchases ?? [])];
  return { purchases, listedReceipts: toReceipts(purchases), storedReceipt, isComplete };
}

async function verifyReceipts(
  { api, storeName, errorLog }: BillingDependencies,
  receipts: Receipt[],
): Promise<VerificationResult> {
  let unansweredReceipt: Receipt | undefined;
  let endedEntitlement: Entitlement | undefined;
  for (const receipt of receipts) {
    try {
      const entitlement = await api.verifyPurchase(toProof(storeName, receipt));
      if (entitlement?.premium) return { receipt, entitlement };
      endedEntitlement = entitlement ?? endedEntitlement;
    } catch (error) {
      errorLog.record(error);
      unansweredReceipt ??= receipt;
    }
  }
  return unansweredReceipt ? { receipt: unansweredReceipt } : { entitlement: endedEntitlement };
}

/** Neither failure loses the purchase: the store lists it again, and the next check repeats both steps. */
async function storeAndAcknowledge(
  { storeClient, secureStorage, errorLog }: BillingDependencies,
  { purchases, storedReceipt }: KnownPurchases,
  receipt: Receipt,
): Promise<void> {
  if (receipt.token !== storedReceipt?.token)
    await writeStoredReceipt(secureStorage, receipt).catch(errorLog.record);
  if (purchases.some(({ token, isAcknowledged }) => token === receipt.token && !isAcknowledged))
    await storeClient.acknowledgePurchase(receipt.token).catch(errorLog.record);
}

/**
 * Verifies the purchases that the store lists, then the stored one if the store omits its product.
 * `newPurchases` come from the purchase dialog, and the store's cache may not list them yet.
 */
export async function checkEntitlement(
  dependencies: BillingDependencies,
  newPurchases: StorePurchase[],
): Promise<EntitlementCheck> {
  const knownPurchases = await listKnownPurchases(dependencies, newPurchases);
  const { listedReceipts, storedReceipt } = knownPurchases;
  const isStoredListed = listedReceipts.some(({ productType }) => productType === storedReceipt?.productType);
  const receipts = storedReceipt && !isStoredListed ? [...listedReceipts, storedReceipt] : listedReceipts;
  if (receipts.length === 0) return { status: knownPurchases.isComplete ? 'noPurchase' : 'unanswered' };

  const { receipt, entitlement } = await verifyReceipts(dependencies, receipts);
  if (receipt) await storeAndAcknowledge(dependencies, knownPurchases, receipt);
  // An ended purchase is removed, so that the app stops contacting the server about it.
  else await dependencies.secureStorage.remove('purchaseProof').catch(dependencies.errorLog.record);

  if (entitlement) return { status: 'answered', entitlement };
  if (!receipt) return { status: 'noPurchase' };
  return {
    status: 'unanswered',
    listedType: listedReceipts.includes(receipt) ? receipt.productType : undefined,
  };
}
