import { describe, expect, it } from 'vitest';
import { buildGoogleProof } from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { START_TIME, startTestSystem } from './support/test-system.js';

const NOT_PREMIUM = { premium: false, checkedAt: START_TIME };

describe('a Play subscription', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants Premium in state %s', async (state) => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const response = await verify(buildGoogleProof()).expect(200);

    expect(response.body).toEqual({
      premium: true,
      productType: 'monthly',
      expiresAt: '2027-03-01T00:00:00.000Z',
      checkedAt: START_TIME,
    });
  });

  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED', 'PENDING', 'PENDING_PURCHASE_CANCELED'])(
    'refuses Premium in state %s',
    async (state) => {
      const { googlePlay, verify } = await startTestSystem();
      googlePlay.setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

      expect((await verify(buildGoogleProof()).expect(200)).body).toEqual(NOT_PREMIUM);
    },
  );

  it('refuses Premium once a canceled subscription reaches its expiry', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      lineItems: [{ productId: 'premium_monthly', expiryTime: START_TIME }],
    });

    expect((await verify(buildGoogleProof())).body).toEqual(NOT_PREMIUM);
  });

  it('refuses Premium for a token that expired too long ago to be queried', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.overrideNextResponse('/subscriptionsv2/', 410);

    expect((await verify(buildGoogleProof())).body).toEqual(NOT_PREMIUM);
  });

  it('takes the product from the store, not from the request', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription();

    expect((await verify(buildGoogleProof('premium_annual'))).body).toMatchObject({ productType: 'monthly' });
  });

  it('reports the item in force after a deferred plan change', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({
      lineItems: [
        { productId: 'premium_monthly', expiryTime: '2027-02-01T00:00:00Z' },
        { productId: 'premium_annual', expiryTime: '2028-02-01T00:00:00.123456789Z' },
      ],
    });

    const response = await verify(buildGoogleProof());

    expect(response.body).toMatchObject({ productType: 'annual', expiresAt: '2028-02-01T00:00:00.123Z' });
  });

  it('reports the linked subscription after an abandoned plan change', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({}, 'earlier-token');
    googlePlay.setSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
      linkedPurchaseToken: 'earlier-token',
      lineItems: [{ productId: 'premium_annual' }],
    });

    const response = await verify(buildGoogleProof('premium_annual'));

    expect(response.body).toMatchObject({ premium: true, productType: 'monthly' });
  });

  it('sends a token with URL delimiters as one path segment', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({}, 'a/b?c#d%');

    const response = await verify(buildGoogleProof('premium_monthly', 'a/b?c#d%'));

    expect(response.body).toMatchObject({ premium: true });
  });
});

describe('a Play lifetime purchase', () => {
  it('grants Premium without an expiry', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setProduct();

    const response = await verify(buildGoogleProof('premium_lifetime'));

    expect(response.body).toEqual({ premium: true, productType: 'lifetime', checkedAt: START_TIME });
  });

  it.each([
    ['refunded', 1],
    ['pending', 2],
  ])('refuses Premium when %s', async (_name, purchaseState) => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setProduct({ purchaseState });

    expect((await verify(buildGoogleProof('premium_lifetime'))).body).toEqual(NOT_PREMIUM);
  });
});

describe('a Play token', () => {
  it.each([
    [400, 'invalid'],
    [400, 'purchaseTokenDoesNotMatchPackageName'],
    [404, 'purchaseTokenNotFound'],
  ])('is rejected on %i %s, and nothing is written', async (status, reason) => {
    const { googlePlay, verify, readRows } = await startTestSystem();
    googlePlay.overrideNextResponse('/subscriptionsv2/', status, { error: { errors: [{ reason }] } });

    expect(describeError(await verify(buildGoogleProof()))).toBe('422 proof_rejected');
    expect(await readRows()).toEqual([]);
  });

  it('is rejected when it is for another subscription product', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription({ lineItems: [{ productId: 'other', expiryTime: '2027-03-01T00:00:00Z' }] });

    expect(describeError(await verify(buildGoogleProof()))).toBe('422 proof_rejected');
  });

  it('is rejected when it is for another one-time product', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setProduct({ productId: 'coins_100' });

    expect(describeError(await verify(buildGoogleProof('premium_lifetime')))).toBe('422 proof_rejected');
  });

  it('is rejected when a cached subscription is presented as lifetime', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription();
    await verify(buildGoogleProof()).expect(200);

    expect(describeError(await verify(buildGoogleProof('premium_lifetime')))).toBe('422 proof_rejected');
  });
});
