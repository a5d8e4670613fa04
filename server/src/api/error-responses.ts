import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { DatabaseUnavailableError, StoreUnavailableError } from '../errors.js';
import { type ErrorBody, type ErrorCode, MAX_BODY_BYTES } from './schemas.js';

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  not_found: 404,
  payload_too_large: 413,
  proof_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
  database_unavailable: 503,
};

/** The errors that `express.json` raises for a body that it cannot read. */
const bodyParserErrorSchema = z.object({ status: z.number().min(400).max(499) });

export function sendError(response: Response, code: ErrorCode, message: string): void {
  response.status(STATUS_CODES[code]).json({ error: { code, message } } satisfies ErrorBody);
}

export function sendValidationError(response: Response, error: z.ZodError): void {
  const descriptions = error.issues.map((issue) => `${['body', ...issue.path].join('.')}: ${issue.message}`);
  sendError(response, 'invalid_request', descriptions.join('; '));
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    // A body parser error quotes the body, so it is neither logged nor echoed.
    const bodyErrorStatus = bodyParserErrorSchema.safeParse(error).data?.status;
    if (bodyErrorStatus === 413) {
      return sendError(response, 'payload_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    if (bodyErrorStatus)
      return sendError(response, 'invalid_request', 'The body must be uncompressed UTF-8 JSON');

    logger.error({ err: error }, 'Request failed');
    if (error instanceof StoreUnavailableError) {
      return sendError(response, 'store_unavailable', 'The store gave no usable answer');
    }
    if (error instanceof DatabaseUnavailableError) {
      return sendError(response, 'database_unavailable', 'The database is unavailable');
    }
    sendError(response, 'internal_error', 'The request failed unexpectedly');
  };
}
