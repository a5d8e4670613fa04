import { randomBytes } from 'node:crypto';
import { replaceDatabaseName, runAdminStatement } from '../../dev/database-admin.js';
import { readDevelopmentEnvironment } from '../../dev/environment.js';

interface TemporaryDatabase {
  url: string;
  create(): Promise<void>;
  /** Ends the database's connections and refuses new ones until `endOutage`. */
  startOutage(): Promise<void>;
  endOutage(): Promise<void>;
  drop(): Promise<void>;
}

/** Names a database, not yet created, on the PostgreSQL server of the development `DATABASE_URL`. */
export function defineTemporaryDatabase(): TemporaryDatabase {
  const serverUrl = readDevelopmentEnvironment().DATABASE_URL;
  const name = `mitsuba_test_${randomBytes(6).toString('hex')}`;

  return {
    url: replaceDatabaseName(serverUrl, name),
    create: () => runAdminStatement(serverUrl, `create database ${name}`),
    async startOutage(): Promise<void> {
      await runAdminStatement(serverUrl, `alter database ${name} allow_connections false`);
      await runAdminStatement(
        serverUrl,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${name}' and backend_type = 'client backend'`,
      );
    },
    endOutage: () => runAdminStatement(serverUrl, `alter database ${name} allow_connections true`),
    drop: () => runAdminStatement(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
