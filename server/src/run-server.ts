import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppDependencies } from './app.js';
import { deleteStaleEntitlements } from './purchases/entitlement-cache.js';

const REQUEST_TIMEOUT_MS = 15_000;
/** Above the idle timeout of common load balancers, which otherwise reuse a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
}

/** Serves `app` until SIGTERM or SIGINT, then completes the requests in progress and closes the database. */
export async function runServer(app: RequestListener, dependencies: AppDependencies): Promise<void> {
  const { config, database, logger, getCurrentTime } = dependencies;
  const stopSignal = waitForStopSignal();
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(server.listen({ port: config.PORT, host: config.HOST }), 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'Listening');

  function cleanUpCache(): void {
    deleteStaleEntitlements(database, getCurrentTime()).catch((error: unknown) =>
      logger.error({ err: error }, 'Cache cleanup failed'),
    );
  }
  cleanUpCache();
  const cleanupTimer = setInterval(cleanUpCache, CLEANUP_INTERVAL_MS);

  const signal = await stopSignal;
  server.close();
  logger.info({ signal }, 'Shutting down');
  // `close` leaves a busy keep-alive connection open after its response.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, 'close');
  for (const timer of [cleanupTimer, idleTimer, shutdownTimer]) clearTimeout(timer);
  await database.$client.end();
}
