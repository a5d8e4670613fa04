import { z } from 'zod';
import { productIdSchema, productTypeSchema } from '../purchases/products.js';

export const MAX_BODY_BYTES = 64 * 1024;

const appleProofSchema = z
  .strictObject({
    store: z.literal('apple'),
    signedTransaction: z
      .string()
      .min(1)
      .max(16_384)
      .meta({ description: "The `jwsRepresentation` of StoreKit's `VerificationResult`." }),
  })
  .meta({ id: 'AppleProof' });

const googleProofSchema = z
  .strictObject({
    store: z.literal('google'),
    productId: productIdSchema,
    // A token becomes a URL path segment, where "." and ".." would change the path.
    purchaseToken: z
      .string()
      .max(4096)
      .regex(/^(?!\.+$)[!-~]+$/)
      .meta({ description: "The `purchaseToken` of Play Billing's `Purchase`." }),
  })
  .meta({ id: 'GoogleProof' });

export const purchaseProofSchema = z
  .discriminatedUnion('store', [appleProofSchema, googleProofSchema])
  .meta({ id: 'PurchaseProof' });

export const entitlementSchema = z
  .object({
    premium: z.boolean(),
    productType: productTypeSchema.optional().meta({ description: 'Present when `premium` is true.' }),
    expiresAt: z.iso.datetime().optional().meta({
      description:
        'End of the paid, trial or grace period. Present when `premium` is true, except for lifetime.',
    }),
    checkedAt: z.iso.datetime().meta({ description: 'When the server queried the store.' }),
  })
  .meta({ id: 'Entitlement' });
export type EntitlementBody = z.infer<typeof entitlementSchema>;

export const appleNotificationSchema = z
  .object({ signedPayload: z.string().min(1) })
  .meta({ id: 'AppleNotification' });

export const googleNotificationSchema = z
  .object({ message: z.object({ data: z.string().default('') }) })
  .meta({ id: 'GoogleNotification' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthenticated',
    'not_found',
    'payload_too_large',
    'proof_rejected',
    'rate_limited',
    'internal_error',
    'store_unavailable',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });
export type ErrorBody = z.infer<typeof errorSchema>;
