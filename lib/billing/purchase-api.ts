import createClient from 'openapi-fetch';
import { z } from 'zod';

import { instantSchema } from '@/lib/domain/field-schemas';
import type { Entitlement } from '@/lib/domain/settings';

import type { components, paths } from './api-types.generated';

const DEFAULT_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];
export type PurchaseProof = Schemas['PurchaseProof'];

export interface PurchaseApi {
  /** Resolves null when the server rejects `proof`. Rejects when it gives no answer, for any reason. */
  verifyPurchase(proof: PurchaseProof): Promise<Entitlement | null>;
}

/** A proxy can also answer 400, so only the server's own error code rejects a proof. */
const REJECTION_CODES: Partial<Record<number, Schemas['ErrorCode']>> = {
  400: 'invalid_request',
  413: 'payload_too_large',
  422: 'proof_rejected',
};

/** Requires `expiresAt` of a subscription, which would otherwise be cached as lifetime. */
const answerSchema = z.union([
  z.object({ premium: z.literal(false), checkedAt: instantSchema }),
  z.object({ premium: z.literal(true), productType: z.literal('lifetime'), checkedAt: instantSchema }),
  z.object({
    premium: z.literal(true),
    productType: z.enum(['monthly', 'annual']),
    expiresAt: instantSchema,
    checkedAt: instantSchema,
  }),
]) satisfies z.ZodType<Schemas['Entitlement']>;

export function createPurchaseApi(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): PurchaseApi {
  const client = createClient<paths>({ baseUrl, credentials: 'omit' });
  return {
    async verifyPurchase(proof) {
      const { data, error, response } = await client.POST('/v1/purchases/verify', {
        body: proof,
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok) return answerSchema.parse(data);
      const rejectionCode = REJECTION_CODES[response.status];
      if (rejectionCode && error?.error?.code === rejectionCode) return null;
      throw new Error(`POST /v1/purchases/verify failed with status ${response.status}`);
    },
  };
}
