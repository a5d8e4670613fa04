import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/mitsuba';

/** Returns the process environment, over server/.env, over the development default of `DATABASE_URL`. */
export function readDevelopmentEnvironment(): NodeJS.ProcessEnv & { DATABASE_URL: string } {
  const fileVariables = existsSync(ENV_FILE_URL) ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) : {};
  const environment = { ...fileVariables, ...process.env };
  return { ...environment, DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL };
}
