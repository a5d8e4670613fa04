import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import {
  appleNotificationSchema,
  entitlementSchema,
  errorSchema,
  googleNotificationSchema,
  healthSchema,
  MAX_BODY_BYTES,
  purchaseProofSchema,
} from './schemas.js';

function describeBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType = errorSchema): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

const postErrorResponses = {
  400: describeResponse('`invalid_request`: the body is not JSON or does not match the schema.'),
  413: describeResponse(`\`payload_too_large\`: the body exceeds ${MAX_BODY_BYTES} bytes.`),
  429: describeResponse('`rate_limited`: retry after the number of seconds in `Retry-After`.'),
  500: describeResponse('`internal_error`: the state of the purchase is unknown.'),
  503: describeResponse('`store_unavailable`: the state of the purchase is unknown.'),
};

export const verifyPurchaseRoute: RouteConfig = {
  method: 'post',
  path: '/v1/purchases/verify',
  operationId: 'verifyPurchase',
  summary: 'Returns the entitlement for a proof of purchase',
  description:
    'Status 400, 413 or 422 with an `ErrorResponse` body rejects the proof. ' +
    'Any other failure leaves the entitlement unknown and must not end Premium.',
  request: { body: describeBody(purchaseProofSchema) },
  responses: {
    200: describeResponse(
      'The current entitlement. `premium` is false for an expired, refunded, suspended or pending purchase.',
      entitlementSchema,
    ),
    422: describeResponse(
      '`proof_rejected`: the proof is forged, unknown to the store, or for another app or product.',
    ),
    ...postErrorResponses,
  },
};

const notificationResponses = {
  204: { description: 'The notification was processed, or concerns no Premium purchase.' },
  401: describeResponse('`unauthenticated`: the store did not sign the notification for this app.'),
  ...postErrorResponses,
  503: describeResponse('`store_unavailable` or `database_unavailable`: deliver the notification again.'),
};

export const appleNotificationRoute: RouteConfig = {
  method: 'post',
  path: '/v1/notifications/apple',
  operationId: 'receiveAppleNotification',
  summary: 'Receives an App Store Server Notification (version 2)',
  request: { body: describeBody(appleNotificationSchema) },
  responses: notificationResponses,
};

export const googleNotificationRoute: RouteConfig = {
  method: 'post',
  path: '/v1/notifications/google',
  operationId: 'receiveGoogleNotification',
  summary: 'Receives a real-time developer notification from a Pub/Sub push subscription',
  security: [{ pubSubToken: [] }],
  request: { body: describeBody(googleNotificationSchema) },
  responses: notificationResponses,
};

export const healthRoute: RouteConfig = {
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Checks the database',
  responses: {
    200: describeResponse('The database answers and has the cache table.', healthSchema),
    503: describeResponse('`database_unavailable`'),
  },
};
