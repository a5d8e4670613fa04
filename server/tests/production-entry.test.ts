import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildGoogleProof } from './support/fake-google-play.js';
import { spawnServer } from './support/server-process.js';
import { defineTemporaryDatabase } from './support/temporary-database.js';
import { startTestSystem } from './support/test-system.js';

describe('the production entry point', () => {
  it('refuses to start without store credentials, and names each one', async () => {
    const server = spawnServer('src/main.ts', { DATABASE_URL: defineTemporaryDatabase().url });

    expect(await server.exited).toEqual({
      exitCode: 1,
      errorOutput: `Invalid configuration:
  APPLE_ISSUER_ID: is required
  APPLE_KEY_ID: is required
  APPLE_PRIVATE_KEY: is required
  GOOGLE_SERVICE_ACCOUNT_EMAIL: is required
  GOOGLE_PRIVATE_KEY: is required
  GOOGLE_PUSH_AUDIENCE: is required
  GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: is required
`,
    });
  });

  it('completes a check in progress on SIGTERM and exits with status 0', async () => {
    const { googlePlay, environment } = await startTestSystem();
    googlePlay.setProduct();
    const server = spawnServer('src/main.ts', environment);
    onTestFinished(async () => void (await server.stop()));
    const heldResponse = googlePlay.holdNextResponse('/products/');
    const url = await server.waitForUrl();
    const check = request(url).post('/v1/purchases/verify').send(buildGoogleProof('premium_lifetime')).then();
    await heldResponse.calculated;

    const exited = server.stop();
    await server.waitForLog('Shutting down');
    heldResponse.release();

    expect((await check).body).toMatchObject({ premium: true });
    expect(await exited).toEqual({ exitCode: 0, errorOutput: '' });
  });

  it('is healthy only after migrations, which two processes may apply at once', async () => {
    const { environment } = await startTestSystem();
    const emptyDatabase = defineTemporaryDatabase();
    await emptyDatabase.create();
    onTestFinished(() => emptyDatabase.drop());
    const variables = { DATABASE_URL: emptyDatabase.url };
    const server = spawnServer('src/main.ts', { ...environment, ...variables });
    onTestFinished(async () => void (await server.stop()));
    const url = await server.waitForUrl();
    await request(url).get('/health').expect(503);

    const exits = await Promise.all([1, 2].map(() => spawnServer('src/migrate.ts', variables).exited));

    expect(exits).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    await request(url).get('/health').expect(200);
  });
});
