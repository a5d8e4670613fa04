import { createHmac, randomBytes } from 'node:crypto';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { sendError } from './error-responses.js';

/**
 * Limits each client address to `limitPerMinute` counted requests on this instance. The counters are in
 * memory, under a keyed hash of the address. `client-errors` counts only requests that end in a 4xx.
 */
export function createRateLimiter(
  limitPerMinute: number,
  countedRequests: 'all' | 'client-errors',
): RequestHandler {
  const hashKey = randomBytes(32);
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    skipSuccessfulRequests: countedRequests === 'client-errors',
    requestWasSuccessful: (_request, { statusCode }) => statusCode < 400 || statusCode >= 500,
    keyGenerator: (request) =>
      createHmac('sha256', hashKey)
        .update(ipKeyGenerator(request.ip ?? ''))
        .digest('base64'),
    handler: (_request, response) =>
      sendError(response, 'rate_limited', `The limit is ${limitPerMinute} requests per minute`),
  });
}
