import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { requireConfig, serverConfigSchema } from '../src/config.js';
import { createDatabase } from '../src/database/client.js';
import { createLogger } from '../src/logger.js';
import { runServer } from '../src/run-server.js';
import { describeDatabaseFailure, prepareDatabase } from './database-admin.js';
import { readDevelopmentEnvironment } from './environment.js';
import { fakeStores } from './fake-stores.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const config = requireConfig(serverConfigSchema, readDevelopmentEnvironment());
try {
  await prepareDatabase(config.DATABASE_URL);
} catch (error) {
  console.error(describeDatabaseFailure(config.DATABASE_URL, error));
  process.exit(1);
}

const logger = createLogger(config.LOG_LEVEL);
const dependencies = {
  config,
  logger,
  getCurrentTime: (): Date => new Date(),
  database: createDatabase(config.DATABASE_URL, logger),
  stores: fakeStores,
};

const app = express().use(cors({ origin: PREVIEW_ORIGIN_PATTERN }), createApp(dependencies));
await runServer(app, dependencies);
