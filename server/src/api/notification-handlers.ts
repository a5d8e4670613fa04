import type { RequestHandler, Response } from 'express';
import type { PurchaseService } from '../purchases/purchase-service.js';
import type { AppleGateway, GoogleGateway, StorePurchase } from '../purchases/store-gateway.js';
import type { Result } from '../result.js';
import { sendError, sendValidationError } from './error-responses.js';
import { appleNotificationSchema, googleNotificationSchema } from './schemas.js';

async function processNotification(
  purchase: Result<StorePurchase | null>,
  service: PurchaseService,
  response: Response,
): Promise<void> {
  if (!purchase.ok) return sendError(response, 'unauthenticated', purchase.reason);
  if (purchase.value) await service.refreshPurchase(purchase.value);
  response.status(204).end();
}

export function createAppleNotificationHandler(
  apple: AppleGateway,
  service: PurchaseService,
): RequestHandler {
  return async (request, response) => {
    const { data: body, error } = appleNotificationSchema.safeParse(request.body);
    if (error) return sendValidationError(response, error);
    await processNotification(await apple.verifyNotification(body.signedPayload), service, response);
  };
}

export function createGoogleNotificationHandler(
  google: GoogleGateway,
  service: PurchaseService,
): RequestHandler {
  return async (request, response) => {
    const bearerToken = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!bearerToken)
      return sendError(response, 'unauthenticated', 'The Authorization header has no bearer token');
    const { data: body, error } = googleNotificationSchema.safeParse(request.body);
    if (error) return sendValidationError(response, error);
    await processNotification(
      await google.verifyNotification(bearerToken, body.message.data),
      service,
      response,
    );
  };
}
