import { describeDatabaseFailure, runAdminStatement } from '../../dev/database-admin.js';
import { readDevelopmentEnvironment } from '../../dev/environment.js';

/** Fails the run with one message when PostgreSQL is unreachable. */
export async function setup(): Promise<void> {
  const databaseUrl = readDevelopmentEnvironment().DATABASE_URL;
  try {
    await runAdminStatement(databaseUrl, 'select 1');
  } catch (error) {
    // Vitest reports an error thrown here under a misleading "No test files found".
    console.error(describeDatabaseFailure(databaseUrl, error));
    process.exit(1);
  }
}
