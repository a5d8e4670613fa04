import type { RequestHandler } from 'express';
import type { Entitlement } from '../purchases/entitlement-cache.js';
import type { PurchaseService } from '../purchases/purchase-service.js';
import type { StoreGateways } from '../purchases/store-gateway.js';
import { createSuccess } from '../result.js';
import { sendError, sendValidationError } from './error-responses.js';
import { type EntitlementBody, purchaseProofSchema } from './schemas.js';

function serializeEntitlement(entitlement: Entitlement): EntitlementBody {
  const checkedAt = entitlement.checkedAt.toISOString();
  if (!entitlement.premium) return { premium: false, checkedAt };
  const { productType, expiresAt } = entitlement;
  return { premium: true, productType, expiresAt: expiresAt?.toISOString(), checkedAt };
}

export function createPurchaseHandler(stores: StoreGateways, service: PurchaseService): RequestHandler {
  return async (request, response) => {
    const { data: proof, error } = purchaseProofSchema.safeParse(request.body);
    if (error) return sendValidationError(response, error);

    const purchase =
      proof.store === 'apple'
        ? await stores.apple.verifyTransaction(proof.signedTransaction)
        : createSuccess(stores.google.getPurchase(proof.productId, proof.purchaseToken));
    const entitlement = purchase.ok ? await service.checkPurchase(purchase.value) : purchase;
    if (!entitlement.ok) return sendError(response, 'proof_rejected', entitlement.reason);
    response.json(serializeEntitlement(entitlement.value));
  };
}
