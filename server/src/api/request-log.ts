import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the matched route, status and duration. The address, URL, headers and body are never logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info({ route: route?.path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
