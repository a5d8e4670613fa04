import { describe, expect, it } from 'vitest';
import { serviceAccountKeys } from './support/credentials.js';
import {
  buildGoogleProof,
  buildPushBody,
  PURCHASE_TOKEN,
  signPushToken,
} from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { startTestSystem } from './support/test-system.js';

const NOTIFICATION_TYPE = { renewed: 2, purchased: 4, revoked: 12, expired: 13 };

function buildSubscriptionBody(notificationType = NOTIFICATION_TYPE.renewed): object {
  return buildPushBody({ subscriptionNotification: { notificationType, purchaseToken: PURCHASE_TOKEN } });
}

function buildVoidedBody(productType: number): object {
  return buildPushBody({ voidedPurchaseNotification: { productType, purchaseToken: PURCHASE_TOKEN } });
}

describe('a Play notification', () => {
  it.each([
    ['revoked', buildSubscriptionBody(NOTIFICATION_TYPE.revoked)],
    ['voided', buildVoidedBody(1)],
  ])('ends a cached subscription that was %s', async (_name, body) => {
    const { googlePlay, verify, notifyGoogle } = await startTestSystem();
    googlePlay.setSubscription();
    await verify(buildGoogleProof());
    googlePlay.setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

    expect((await notifyGoogle(body)).status).toBe(204);
    expect((await verify(buildGoogleProof())).body).toMatchObject({ premium: false });
  });

  it('ends a cached lifetime purchase that was voided', async () => {
    const { googlePlay, verify, notifyGoogle } = await startTestSystem();
    googlePlay.setProduct();
    await verify(buildGoogleProof('premium_lifetime'));
    googlePlay.setProduct({ purchaseState: 1 });

    await notifyGoogle(buildVoidedBody(2));

    expect((await verify(buildGoogleProof('premium_lifetime'))).body).toMatchObject({ premium: false });
  });

  it('ends a cached purchase that the store no longer recognizes', async () => {
    const { googlePlay, verify, notifyGoogle, readRows } = await startTestSystem();
    googlePlay.setProduct();
    await verify(buildGoogleProof('premium_lifetime'));
    googlePlay.overrideNextResponse('/products/', 404, {
      error: { errors: [{ reason: 'purchaseTokenNotFound' }] },
    });

    await notifyGoogle(buildVoidedBody(2));

    expect(await readRows()).toMatchObject([{ premium: false, productType: null }]);
  });

  it('acknowledges, once, a payment that completed while the app was closed', async () => {
    const { googlePlay, notifyGoogle } = await startTestSystem();
    googlePlay.setProduct({ acknowledgementState: 0 });
    const body = buildPushBody({
      oneTimeProductNotification: { notificationType: 1, purchaseToken: PURCHASE_TOKEN },
    });

    await notifyGoogle(body);
    await notifyGoogle(body);

    expect(googlePlay.countRequests(':acknowledge')).toBe(1);
  });

  it.each([
    ['repeated', ['renewed', 'renewed', 'renewed'], 'ACTIVE', true],
    ['delivered after a later revocation', ['revoked', 'purchased'], 'EXPIRED', false],
    ['delivered after a later renewal', ['renewed', 'expired'], 'ACTIVE', true],
  ] as const)("leaves the store's current state when %s", async (_name, typeNames, state, premium) => {
    const { googlePlay, notifyGoogle, advanceClock, readRows } = await startTestSystem();
    googlePlay.setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    for (const typeName of typeNames) {
      advanceClock(1);
      expect((await notifyGoogle(buildSubscriptionBody(NOTIFICATION_TYPE[typeName]))).status).toBe(204);
    }

    expect(await readRows()).toMatchObject([{ premium }]);
  });

  it.each([
    ['a test', buildPushBody({ testNotification: { version: '1.0' } })],
    [
      'for another app',
      buildPushBody({ packageName: 'com.example.other', subscriptionNotification: { purchaseToken: 'a' } }),
    ],
    ['not JSON', { message: { data: 'AAAA' } }],
    ['empty', { message: {} }],
  ])('is accepted without a store query when it is %s', async (_name, body) => {
    const { googlePlay, notifyGoogle } = await startTestSystem();

    expect((await notifyGoogle(body)).status).toBe(204);
    expect(googlePlay.countRequests('/purchases/')).toBe(0);
  });
});

describe('push authentication', () => {
  it('refuses a request without a bearer token', async () => {
    const { http } = await startTestSystem();

    const response = await http.post('/v1/notifications/google').send(buildSubscriptionBody());

    expect(describeError(response)).toBe('401 unauthenticated');
  });

  it.each([
    ['that is malformed', Promise.resolve('not-a-jwt')],
    ['signed with another key', signPushToken({}, serviceAccountKeys.privateKey)],
    ['from another issuer', signPushToken({ iss: 'https://example.com' })],
    ['for another audience', signPushToken({ aud: 'https://example.com' })],
    ['for another service account', signPushToken({ email: 'other@example.com' })],
    ['with an unverified email address', signPushToken({ email_verified: false })],
    ['that has expired', signPushToken({ exp: 1 })],
  ])('refuses a token %s', async (_name, token) => {
    const { googlePlay, notifyGoogle } = await startTestSystem();

    const response = await notifyGoogle(buildSubscriptionBody(), await token);

    expect(describeError(response)).toBe('401 unauthenticated');
    expect(googlePlay.countRequests('/purchases/')).toBe(0);
  });

  it("fails temporarily when Google's keys are unavailable", async () => {
    const { googlePlay, notifyGoogle } = await startTestSystem();
    googlePlay.overrideNextResponse('/oauth/certs', 500);

    expect(describeError(await notifyGoogle(buildSubscriptionBody()))).toBe('503 store_unavailable');
  });
});
