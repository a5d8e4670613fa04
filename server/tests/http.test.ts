import { describe, expect, it } from 'vitest';
import { buildAppleNotification, buildAppleProof, buildTransaction } from './support/fake-app-store.js';
import { buildGoogleProof, PURCHASE_TOKEN } from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { START_TIME, startTestSystem } from './support/test-system.js';

describe('a bad request', () => {
  it.each([
    ['an empty object', {}],
    ['an array', []],
    ['an unknown store', { store: 'other', purchaseToken: 'a' }],
    ['an unknown productId', buildGoogleProof('coins_100')],
    ['an empty purchaseToken', buildGoogleProof('premium_monthly', '')],
    ['a purchaseToken that is a dot segment', buildGoogleProof('premium_monthly', '..')],
    ['a purchaseToken with a lone surrogate', buildGoogleProof('premium_monthly', '\ud800')],
    ['a purchaseToken of 4,097 characters', buildGoogleProof('premium_monthly', 'a'.repeat(4097))],
    ['a signedTransaction of 16,385 characters', { store: 'apple', signedTransaction: 'a'.repeat(16_385) }],
    ['a numeric signedTransaction', { store: 'apple', signedTransaction: 1 }],
    ['an extra field', { ...buildGoogleProof(), deviceId: 'a' }],
  ])('with %s gets 400, and reaches neither store nor database', async (_name, body) => {
    const { verify, appStore, googlePlay, readRows } = await startTestSystem();

    expect(describeError(await verify(body))).toBe('400 invalid_request');
    expect([...appStore.requests, ...googlePlay.requests, ...(await readRows())]).toEqual([]);
  });

  it('is told which field is invalid', async () => {
    const { verify } = await startTestSystem();

    expect((await verify({ store: 'apple' })).text).toContain('body.signedTransaction: ');
  });

  it.each([
    ['malformed JSON', { 'content-type': 'application/json' }, '{"store":'],
    ['another content type', { 'content-type': 'text/plain' }, JSON.stringify(buildGoogleProof())],
    ['an unsupported charset', { 'content-type': 'application/json; charset=latin1' }, '{}'],
    ['a compressed body', { 'content-type': 'application/json', 'content-encoding': 'gzip' }, '{}'],
  ])('with %s gets 400', async (_name, headers, body) => {
    const { http } = await startTestSystem();

    expect(describeError(await http.post('/v1/purchases/verify').set(headers).send(body))).toBe(
      '400 invalid_request',
    );
  });

  it.each(['/v1/purchases/verify', '/v1/notifications/apple', '/v1/notifications/google'])(
    'to %s with a body over 64 KiB gets 413',
    async (path) => {
      const { http } = await startTestSystem();

      expect(describeError(await http.post(path).send({ data: 'a'.repeat(65_536) }))).toBe(
        '413 payload_too_large',
      );
    },
  );

  it('to an unknown path gets 404', async () => {
    const { http } = await startTestSystem();

    expect(describeError(await http.get('/v1/purchases'))).toBe('404 not_found');
  });
});

describe('the rate limit', () => {
  it('refuses checks past the limit and says when to retry', async () => {
    const { verify } = await startTestSystem({ RATE_LIMIT_PER_MINUTE: '2' });
    await verify({}).expect(400);
    await verify({}).expect(400);

    const response = await verify({}).expect('retry-after', /^\d+$/);

    expect(describeError(response)).toBe('429 rate_limited');
  });

  it.each([
    ['ignores X-Forwarded-For by default', '0', 429],
    ['counts each client behind a trusted proxy separately', '1', 400],
  ])('%s', async (_name, proxyCount, expectedStatus) => {
    const { verify } = await startTestSystem({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: proxyCount });
    await verify({}).set('x-forwarded-for', '203.0.113.1');

    expect((await verify({}).set('x-forwarded-for', '203.0.113.2')).status).toBe(expectedStatus);
  });

  it('counts only refused notifications', async () => {
    const { appStore, notifyApple } = await startTestSystem({ RATE_LIMIT_PER_MINUTE: '1' });
    appStore.setPurchase({ transaction: buildTransaction() });
    const authentic = await buildAppleNotification('DID_RENEW');
    const forged = { signedPayload: 'forged' };

    const statuses = [];
    for (const body of [authentic, authentic, forged, forged])
      statuses.push((await notifyApple(body)).status);

    expect(statuses).toEqual([204, 204, 401, 429]);
  });
});

describe('privacy', () => {
  it('stores only a hash of the purchase identifier and the entitlement', async () => {
    const { googlePlay, verify, readRows } = await startTestSystem();
    googlePlay.setSubscription();

    await verify(buildGoogleProof());

    expect(await readRows()).toEqual([
      {
        purchaseHash: '429e1e39cbbb99331cd12d45d74215adb1fc0fb4e324fa80f47585a8f78368f8',
        premium: true,
        productType: 'monthly',
        expiresAt: new Date('2027-03-01T00:00:00Z'),
        checkedAt: new Date(START_TIME),
      },
    ]);
  });

  it('logs no address, header, proof or purchase identifier, on success or failure', async () => {
    const system = await startTestSystem({ TRUSTED_PROXY_COUNT: '1' });
    const { appStore, googlePlay, verify, http, logLines } = system;
    const headers = { 'x-forwarded-for': '203.0.113.9', 'user-agent': 'SamplePhone' };
    const appleProof = await buildAppleProof();
    appStore.setPurchase({ transaction: buildTransaction() });
    googlePlay.setSubscription();
    googlePlay.overrideNextResponse('/subscriptionsv2/', 200, `${PURCHASE_TOKEN} is not JSON`);

    await verify(appleProof).set(headers).expect(200);
    await verify(buildGoogleProof()).set(headers).expect(503);
    await http
      .post('/v1/purchases/verify')
      .type('json')
      .send(`{"purchaseToken": ${PURCHASE_TOKEN}}`)
      .expect(400);
    await http.get(`/${PURCHASE_TOKEN}?token=${PURCHASE_TOKEN}`).expect(404);
    await system.startDatabaseOutage();
    await verify(buildGoogleProof()).set(headers).expect(200);

    expect(logLines.filter((line) => line.includes('Request completed'))).toHaveLength(5);
    expect(logLines.join()).not.toMatch(
      /203\.0\.113\.9|SamplePhone|sampletok|2000000111111111|eyJ|access-token/,
    );
  });

  it('allows no browser origin in production', async () => {
    const { http } = await startTestSystem();

    const response = await http.get('/health').set('origin', 'http://localhost:8081').expect(200);

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});
