import { describe, expect, it } from 'vitest';
import { buildGoogleProof } from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { startTestSystem } from './support/test-system.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.mitsuba/purchases';
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

describe('acknowledgement', () => {
  it('acknowledges a new subscription', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription(UNACKNOWLEDGED);

    await verify(buildGoogleProof()).expect(200);

    expect(googlePlay.requests.at(-1)).toBe(
      `POST ${PURCHASES_PATH}/subscriptions/premium_monthly/tokens/sampletoken.AO-J1Oy_sample:acknowledge`,
    );
  });

  it('acknowledges a new lifetime purchase', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setProduct({ acknowledgementState: 0 });

    await verify(buildGoogleProof('premium_lifetime')).expect(200);

    expect(googlePlay.requests.at(-1)).toBe(
      `POST ${PURCHASES_PATH}/products/premium_lifetime/tokens/sampletoken.AO-J1Oy_sample:acknowledge`,
    );
  });

  it.each([
    ['acknowledged', {}],
    ['unpaid', { ...UNACKNOWLEDGED, subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
  ])('does not acknowledge an %s subscription', async (_name, subscription) => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription(subscription);

    await verify(buildGoogleProof()).expect(200);

    expect(googlePlay.countRequests(':acknowledge')).toBe(0);
  });

  it('reports a failure as unknown and acknowledges on the next check', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription(UNACKNOWLEDGED);
    googlePlay.overrideNextResponse(':acknowledge', 500);

    expect(describeError(await verify(buildGoogleProof()))).toBe('503 store_unavailable');
    await verify(buildGoogleProof()).expect(200);
    expect(googlePlay.countRequests(':acknowledge')).toBe(2);
  });

  it('grants Premium when another instance acknowledged first', async () => {
    const { googlePlay, verify, addInstance } = await startTestSystem();
    googlePlay.setSubscription(UNACKNOWLEDGED);
    const heldResponse = googlePlay.holdNextResponse('/subscriptionsv2/');
    const slowCheck = verify(buildGoogleProof()).then();
    await heldResponse.calculated;
    await addInstance().verify(buildGoogleProof()).expect(200);

    heldResponse.release();

    expect((await slowCheck).body).toMatchObject({ premium: true });
  });
});

describe('the access token', () => {
  it.each([
    [3538, 1],
    [3539, 2],
  ])('after %i seconds has been requested %i times', async (elapsedSeconds, expectedCount) => {
    const { googlePlay, verify, advanceClock } = await startTestSystem();
    googlePlay.setSubscription();
    await verify(buildGoogleProof()).expect(200);

    advanceClock(elapsedSeconds);
    await verify(buildGoogleProof()).expect(200);

    expect(googlePlay.countRequests('/oauth/token')).toBe(expectedCount);
  });

  it('is replaced after the API refuses it', async () => {
    const { googlePlay, verify } = await startTestSystem();
    googlePlay.setSubscription();
    googlePlay.overrideNextResponse('/subscriptionsv2/', 401);
    await verify(buildGoogleProof()).expect(503);

    await verify(buildGoogleProof()).expect(200);

    expect(googlePlay.countRequests('/oauth/token')).toBe(2);
  });
});

describe('a Google failure', () => {
  it.each<[string, string, number, (object | string)?]>([
    ['status 401', '/subscriptionsv2/', 401],
    ['status 403', '/subscriptionsv2/', 403],
    ['status 429', '/subscriptionsv2/', 429],
    ['status 500', '/subscriptionsv2/', 500],
    ["a proxy's 404", '/subscriptionsv2/', 404, '<html>Not Found</html>'],
    [
      'an unknown APP_ID',
      '/subscriptionsv2/',
      404,
      { error: { errors: [{ reason: 'applicationNotFound' }] } },
    ],
    [
      'an unspecified state',
      '/subscriptionsv2/',
      200,
      { subscriptionState: 'SUBSCRIPTION_STATE_UNSPECIFIED', lineItems: [] },
    ],
    ['refused credentials', '/oauth/token', 400, { error: 'invalid_grant' }],
  ])('reports %s as unknown and writes nothing', async (_name, pathPart, status, body) => {
    const { googlePlay, verify, readRows } = await startTestSystem();
    googlePlay.setSubscription();
    googlePlay.overrideNextResponse(pathPart, status, body);

    expect(describeError(await verify(buildGoogleProof()))).toBe('503 store_unavailable');
    expect(await readRows()).toEqual([]);
  });

  it('reports a timeout as unknown', async () => {
    const { googlePlay, verify } = await startTestSystem({ STORE_TIMEOUT_MS: '50' });
    googlePlay.setSubscription();
    googlePlay.holdNextResponse('/subscriptionsv2/');

    expect(describeError(await verify(buildGoogleProof()))).toBe('503 store_unavailable');
  });
});
