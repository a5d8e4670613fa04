import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildGoogleProof } from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { type ServerProcess, spawnServer } from './support/server-process.js';
import { defineTemporaryDatabase } from './support/temporary-database.js';

const database = defineTemporaryDatabase();
let server: ServerProcess;
let url: string;

beforeAll(async () => {
  server = spawnServer('dev/main.ts', { DATABASE_URL: database.url, RATE_LIMIT_PER_MINUTE: '60' });
  url = await server.waitForUrl();
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

function verifyToken(token: string): request.Test {
  return request(url).post('/v1/purchases/verify').send(buildGoogleProof('premium_monthly', token));
}

describe('the development entry point', () => {
  it('creates and migrates a missing database', async () => {
    expect((await request(url).get('/health')).body).toEqual({ status: 'ok' });
  });

  it('grants Premium for a fake subscription', async () => {
    const response = await verifyToken('dev.premium_monthly.active.1803859200000');

    expect(response.body).toMatchObject({
      premium: true,
      productType: 'monthly',
      expiresAt: '2027-03-01T00:00:00.000Z',
    });
  });

  it('reports a fake refund of a cached purchase', async () => {
    expect((await verifyToken('dev.premium_lifetime.active')).body).toMatchObject({ premium: true });
    expect((await verifyToken('dev.premium_lifetime.refunded')).body).toMatchObject({ premium: false });
  });

  it.each([
    ['dev.unavailable', '503 store_unavailable'],
    ['dev.premium_monthly.active', '422 proof_rejected'],
    ['other', '422 proof_rejected'],
  ])('answers the token %s with %s', async (token, expectedError) => {
    expect(describeError(await verifyToken(token))).toBe(expectedError);
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['http://127.0.0.1:4173', 'http://127.0.0.1:4173'],
    ['http://localhost.example.com', undefined],
  ])('answers a preflight from %s with allowed origin %s', async (origin, expectedOrigin) => {
    const response = await request(url).options('/v1/purchases/verify').set({ origin });

    expect(response.get('access-control-allow-origin')).toBe(expectedOrigin);
  });

  it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    // The socket directory does not exist, so the connection fails without using the network.
    const DATABASE_URL = 'postgres://user:sample-password@localhost/mitsuba?host=/nonexistent';

    const { exitCode, errorOutput } = await spawnServer('dev/main.ts', { DATABASE_URL }).exited;

    expect(exitCode).toBe(1);
    expect(errorOutput).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL .*\n$/);
    expect(errorOutput).not.toContain('sample-password');
  });
});
