import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { MAX_CACHE_TTL_SECONDS } from './purchases/entitlement-cache.js';
import { createRejection, createSuccess, type Result } from './result.js';

const APPLE_ROOT_CA_G3_FINGERPRINT = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

const requiredString = z.string({ error: 'is required' });

function createIntegerSchema(minimum: number, maximum: number, defaultValue: number): z.ZodType<number> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(minimum, error)
    .max(maximum, error)
    .default(defaultValue);
}

/** Store credentials travel to these URLs, so plain HTTP is allowed on loopback only. */
function createStoreUrlSchema(defaultUrl: string): z.ZodType<string> {
  return z
    .url()
    .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1:\d+(\/|$))/, 'must be an HTTPS URL')
    .transform((url) => url.replace(/\/$/, ''))
    .default(defaultUrl);
}

/** Accepts PEM with line breaks or with `\n` escapes, as in a service account's JSON file. */
function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject> {
  return requiredString
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue('must be a private key in PEM format');
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === keyType, `must be an ${keyType.toUpperCase()} key`);
}

const fingerprintListSchema = z
  .string()
  .transform((list) => list.replace(/[\s:]/g, '').toUpperCase().split(','))
  .pipe(z.array(z.string().regex(/^[0-9A-F]{64}$/, 'must be comma-separated SHA-256 fingerprints')));

export const serverConfigSchema = z.object({
  DATABASE_URL: requiredString.pipe(
    z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  ),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535, 3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000, 60),
  CACHE_TTL_SECONDS: createIntegerSchema(0, MAX_CACHE_TTL_SECONDS, 300),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const productionConfigSchema = serverConfigSchema.extend({
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be a reverse-DNS identifier')
    .default('app.mitsuba'),
  STORE_TIMEOUT_MS: createIntegerSchema(1, 60_000, 5000),
  APPLE_ISSUER_ID: requiredString,
  APPLE_KEY_ID: requiredString,
  APPLE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APPLE_ROOT_FINGERPRINTS: fingerprintListSchema.default([APPLE_ROOT_CA_G3_FINGERPRINT]),
  APPLE_PRODUCTION_API_URL: createStoreUrlSchema('https://api.storekit.apple.com'),
  APPLE_SANDBOX_API_URL: createStoreUrlSchema('https://api.storekit-sandbox.apple.com'),
  GOOGLE_SERVICE_ACCOUNT_EMAIL: requiredString.pipe(z.email()),
  GOOGLE_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  GOOGLE_PUSH_AUDIENCE: requiredString,
  GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: requiredString.pipe(z.email()),
  GOOGLE_API_URL: createStoreUrlSchema('https://androidpublisher.googleapis.com'),
  GOOGLE_TOKEN_URL: createStoreUrlSchema('https://oauth2.googleapis.com/token'),
  GOOGLE_JWKS_URL: createStoreUrlSchema('https://www.googleapis.com/oauth2/v3/certs'),
});
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** An empty variable counts as unset. A rejection names every invalid variable and quotes no value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Result<Config> {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (parsed.success) return createSuccess(parsed.data);
  const lines = parsed.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  return createRejection(['Invalid configuration:', ...lines].join('\n'));
}

/** For entry points: returns the configuration, or prints the invalid variables and exits with status 1. */
export function requireConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const config = parseConfig(schema, environment);
  if (config.ok) return config.value;
  console.error(config.reason);
  process.exit(1);
}
