import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const DATABASE_TIMEOUT_MS = 2000;

export type Database = NodePgDatabase & { $client: Pool };

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, a database restart would end the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'An idle database connection failed'));
  return drizzle(pool);
}
