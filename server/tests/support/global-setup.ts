import { describeDatabaseFailure, runAdminStatement } from '../../dev/database-admin.js';
import { readDevelopmentEnvironment } from '../../dev/environment.js';

/** Fails the run with one message when PostgreSQL is unreachable. */
export async function setup(): Promise<void> {
  const databaseUrl = readDevelopmentEnvironment().DATABASE_URL;
  try {
    await runAdminStatement(databaseUrl, 'select 1');
  } catch (error) {
    throw new Error(describeDatabaseFailure(databaseUrl, error), { cause: error });
  }
}
