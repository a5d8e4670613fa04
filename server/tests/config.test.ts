import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from '../src/config.js';
import { credentialVariables } from './support/credentials.js';

const requiredVariables = { ...credentialVariables, DATABASE_URL: 'postgres://database.example.com/mitsuba' };
const exampleVariables = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));

describe('the production configuration', () => {
  it('uses the defaults for the empty values of .env.example', () => {
    expect(parseConfig(productionConfigSchema, { ...exampleVariables, ...requiredVariables })).toMatchObject({
      value: {
        PORT: 3000,
        APP_ID: 'app.mitsuba',
        TRUSTED_PROXY_COUNT: 0,
        RATE_LIMIT_PER_MINUTE: 60,
        STORE_TIMEOUT_MS: 5000,
        APPLE_ROOT_FINGERPRINTS: ['63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179'],
      },
    });
  });

  it('has exactly the variables of .env.example', () => {
    expect(Object.keys(productionConfigSchema.shape).sort()).toEqual(Object.keys(exampleVariables).sort());
  });

  it('accepts a private key with escaped line breaks', () => {
    const GOOGLE_PRIVATE_KEY = credentialVariables.GOOGLE_PRIVATE_KEY.replaceAll('\n', '\\n');

    expect(parseConfig(productionConfigSchema, { ...requiredVariables, GOOGLE_PRIVATE_KEY }).ok).toBe(true);
  });

  it('accepts root fingerprints as OpenSSL prints them', () => {
    const APPLE_ROOT_FINGERPRINTS = `${'ab:'.repeat(31)}ab, ${'CD'.repeat(32)}`;

    expect(
      parseConfig(productionConfigSchema, { ...requiredVariables, APPLE_ROOT_FINGERPRINTS }),
    ).toMatchObject({
      value: { APPLE_ROOT_FINGERPRINTS: ['AB'.repeat(32), 'CD'.repeat(32)] },
    });
  });

  it.each([
    ['DATABASE_URL', 'must be a postgres:// URL', 'mysql://database.example.com/mitsuba'],
    ['PORT', 'must be an integer from 0 to 65535', 'http'],
    ['CACHE_TTL_SECONDS', 'must be an integer from 0 to 3600', '3601'],
    ['RATE_LIMIT_PER_MINUTE', 'must be an integer from 1 to 1000000', '0'],
    ['APPLE_KEY_ID', 'is required', ''],
    ['APPLE_PRIVATE_KEY', 'must be a private key in PEM format', 'not a key'],
    ['APPLE_PRIVATE_KEY', 'must be an EC key', credentialVariables.GOOGLE_PRIVATE_KEY],
    ['APPLE_ROOT_FINGERPRINTS', 'must be comma-separated SHA-256 fingerprints', 'ABCD'],
    ['GOOGLE_TOKEN_URL', 'must be an HTTPS URL', 'http://oauth.example.com/token'],
  ])('reports that %s %s', (name, message, value) => {
    expect(parseConfig(productionConfigSchema, { ...requiredVariables, [name]: value })).toEqual({
      ok: false,
      reason: `Invalid configuration:\n  ${name}: ${message}`,
    });
  });
});
