import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createErrorHandler, sendError } from './api/error-responses.js';
import {
  createAppleNotificationHandler,
  createGoogleNotificationHandler,
} from './api/notification-handlers.js';
import { createPurchaseHandler } from './api/purchase-handler.js';
import { createRateLimiter } from './api/rate-limit.js';
import { createRequestLogger } from './api/request-log.js';
import {
  appleNotificationRoute,
  googleNotificationRoute,
  healthRoute,
  verifyPurchaseRoute,
} from './api/routes.js';
import { MAX_BODY_BYTES } from './api/schemas.js';
import type { ServerConfig } from './config.js';
import type { Database } from './database/client.js';
import { assertCacheReadable } from './purchases/entitlement-cache.js';
import { createPurchaseService } from './purchases/purchase-service.js';
import type { StoreGateways } from './purchases/store-gateway.js';

export interface AppDependencies {
  config: ServerConfig;
  database: Database;
  stores: StoreGateways;
  logger: Logger;
  getCurrentTime: () => Date;
}

export function createApp({ config, database, stores, logger, getCurrentTime }: AppDependencies): Express {
  const cacheTtlSeconds = config.CACHE_TTL_SECONDS;
  const service = createPurchaseService({ database, logger, cacheTtlSeconds, getCurrentTime });
  const parseBody = express.json({ limit: MAX_BODY_BYTES, inflate: false });
  const limitChecks = createRateLimiter(config.RATE_LIMIT_PER_MINUTE, 'all');
  // The stores send every notification from a few addresses, so authentic ones are not counted.
  const limitNotifications = createRateLimiter(config.RATE_LIMIT_PER_MINUTE, 'client-errors');

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet());

  app.post(verifyPurchaseRoute.path, limitChecks, parseBody, createPurchaseHandler(stores, service));
  app.post(
    appleNotificationRoute.path,
    limitNotifications,
    parseBody,
    createAppleNotificationHandler(stores.apple, service),
  );
  app.post(
    googleNotificationRoute.path,
    limitNotifications,
    parseBody,
    createGoogleNotificationHandler(stores.google, service),
  );
  app.get(healthRoute.path, async (_request, response) => {
    await assertCacheReadable(database);
    response.json({ status: 'ok' });
  });

  app.use((_request, response) => sendError(response, 'not_found', 'No route matches the method and path'));
  app.use(createErrorHandler(logger));
  return app;
}
