import { createApp } from './app.js';
import { productionConfigSchema, requireConfig } from './config.js';
import { createDatabase } from './database/client.js';
import { createLogger } from './logger.js';
import { runServer } from './run-server.js';
import { createAppleGateway } from './stores/apple/apple-gateway.js';
import { createGoogleGateway } from './stores/google/google-gateway.js';

const config = requireConfig(productionConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const getCurrentTime = (): Date => new Date();
const dependencies = {
  config,
  logger,
  getCurrentTime,
  database: createDatabase(config.DATABASE_URL, logger),
  stores: { apple: createAppleGateway(config), google: createGoogleGateway(config, getCurrentTime) },
};

await runServer(createApp(dependencies), dependencies);
