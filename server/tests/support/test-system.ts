import request from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { parseConfig, productionConfigSchema } from '../../src/config.js';
import { createDatabase, type Database } from '../../src/database/client.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { entitlements } from '../../src/database/schema.js';
import { createLogger } from '../../src/logger.js';
import { createAppleGateway } from '../../src/stores/apple/apple-gateway.js';
import { createGoogleGateway } from '../../src/stores/google/google-gateway.js';
import { buildEnvironment } from './environment.js';
import { type FakeAppStore, startFakeAppStore } from './fake-app-store.js';
import { type FakeGooglePlay, signPushToken, startFakeGooglePlay } from './fake-google-play.js';
import { defineTemporaryDatabase } from './temporary-database.js';

export const START_TIME = '2027-02-05T09:00:00.000Z';

interface Instance {
  database: Database;
  http: request.Agent;
  verify: (proof: object) => request.Test;
  notifyApple: (body: object) => request.Test;
  /** Sends a valid push token unless `bearerToken` is given. */
  notifyGoogle: (body: object, bearerToken?: string) => Promise<request.Response>;
}

interface TestSystem extends Instance {
  appStore: FakeAppStore;
  googlePlay: FakeGooglePlay;
  environment: NodeJS.ProcessEnv;
  logLines: string[];
  advanceClock: (seconds: number) => void;
  readRows: () => Promise<(typeof entitlements.$inferSelect)[]>;
  /** Starts another instance on the same database, stores and clock. */
  addInstance: () => Instance;
  startDatabaseOutage: () => Promise<void>;
  endDatabaseOutage: () => Promise<void>;
}

// Each test file that imports this module has its own database.
const temporaryDatabase = defineTemporaryDatabase();
beforeAll(async () => {
  await temporaryDatabase.create();
  await applyMigrations(temporaryDatabase.url);
});
afterAll(() => temporaryDatabase.drop());

function createInstance(
  environment: NodeJS.ProcessEnv,
  logLines: string[],
  getCurrentTime: () => Date,
): Instance {
  const parsedConfig = parseConfig(productionConfigSchema, environment);
  if (!parsedConfig.ok) throw new Error(parsedConfig.reason);
  const config = parsedConfig.value;
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = createDatabase(config.DATABASE_URL, logger);
  onTestFinished(() => database.$client.end());

  const stores = { apple: createAppleGateway(config), google: createGoogleGateway(config, getCurrentTime) };
  const app = createApp({ config, database, stores, logger, getCurrentTime });
  return {
    database,
    http: request(app),
    verify: (proof) => request(app).post('/v1/purchases/verify').send(proof),
    notifyApple: (body) => request(app).post('/v1/notifications/apple').send(body),
    notifyGoogle: async (body, bearerToken) =>
      request(app)
        .post('/v1/notifications/google')
        .auth(bearerToken ?? (await signPushToken()), { type: 'bearer' })
        .send(body),
  };
}

/** Starts the app with the real gateways, an empty cache and both fake stores, for the current test. */
export async function startTestSystem(variables: NodeJS.ProcessEnv = {}): Promise<TestSystem> {
  const appStore = await startFakeAppStore();
  const googlePlay = await startFakeGooglePlay();
  onTestFinished(async () => {
    await Promise.all([appStore.close(), googlePlay.close()]);
  });

  const urls = { database: temporaryDatabase.url, appStore: appStore.url, googlePlay: googlePlay.url };
  const environment = { ...buildEnvironment(urls), STORE_TIMEOUT_MS: '60000', ...variables };
  const logLines: string[] = [];
  let currentTimeMs = Date.parse(START_TIME);
  const addInstance = (): Instance => createInstance(environment, logLines, () => new Date(currentTimeMs));
  const instance = addInstance();
  await instance.database.delete(entitlements);

  return {
    ...instance,
    appStore,
    googlePlay,
    environment,
    logLines,
    addInstance,
    advanceClock: (seconds) => void (currentTimeMs += seconds * 1000),
    readRows: () => instance.database.select().from(entitlements),
    startDatabaseOutage: (): Promise<void> => {
      onTestFinished(() => temporaryDatabase.endOutage());
      return temporaryDatabase.startOutage();
    },
    endDatabaseOutage: () => temporaryDatabase.endOutage(),
  };
}
