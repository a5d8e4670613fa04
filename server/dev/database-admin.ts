import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { applyMigrations } from '../src/database/migrations.js';

const MISSING_DATABASE_ERROR_CODE = '3D000';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Applies the migrations, and first creates the database if it is missing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await applyMigrations(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE_ERROR_CODE)) throw error;
    await runAdminStatement(databaseUrl, `create database ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
    await applyMigrations(databaseUrl);
  }
}

/** Returns one line that names `DATABASE_URL` and omits its password. */
export function describeDatabaseFailure(databaseUrl: string, error: unknown): string {
  // A host name with several addresses fails with an AggregateError, whose own message is empty.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return (
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${String(cause)}). ` +
    'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.'
  );
}
