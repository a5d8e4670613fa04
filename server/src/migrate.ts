import { requireConfig, serverConfigSchema } from './config.js';
import { applyMigrations } from './database/migrations.js';

await applyMigrations(requireConfig(serverConfigSchema, process.env).DATABASE_URL);
