import { describe, expect, it } from 'vitest';
import { deleteStaleEntitlements } from '../src/purchases/entitlement-cache.js';
import { buildAppleProof, buildTransaction } from './support/fake-app-store.js';
import { buildGoogleProof, buildPushBody, PURCHASE_TOKEN } from './support/fake-google-play.js';
import { describeError } from './support/responses.js';
import { START_TIME, startTestSystem } from './support/test-system.js';

const pushBody = buildPushBody({ subscriptionNotification: { purchaseToken: PURCHASE_TOKEN } });

describe('the entitlement cache', () => {
  it.each([
    [299, START_TIME, 1],
    [300, '2027-02-05T09:05:00.000Z', 2],
  ])('after %i seconds answers with checkedAt %s', async (elapsedSeconds, checkedAt, expectedQueryCount) => {
    const { googlePlay, verify, advanceClock } = await startTestSystem();
    googlePlay.setSubscription();
    await verify(buildGoogleProof());

    advanceClock(elapsedSeconds);
    const response = await verify(buildGoogleProof());

    expect(response.body).toEqual({
      premium: true,
      productType: 'monthly',
      expiresAt: '2027-03-01T00:00:00.000Z',
      checkedAt,
    });
    expect(googlePlay.countRequests('/subscriptionsv2/')).toBe(expectedQueryCount);
  });

  it('is shared between instances', async () => {
    const { googlePlay, verify, addInstance } = await startTestSystem();
    googlePlay.setProduct();
    await verify(buildGoogleProof('premium_lifetime'));

    const response = await addInstance().verify(buildGoogleProof('premium_lifetime'));

    expect(response.body).toEqual({ premium: true, productType: 'lifetime', checkedAt: START_TIME });
    expect(googlePlay.countRequests('/products/')).toBe(1);
  });

  it('queries the store again once the cached period has ended', async () => {
    const { appStore, verify, advanceClock } = await startTestSystem();
    appStore.setPurchase({
      transaction: buildTransaction({ expiresDate: Date.parse('2027-02-05T09:01:00Z') }),
    });
    await verify(await buildAppleProof());
    appStore.setPurchase({ transaction: buildTransaction() });

    advanceClock(60);

    expect((await verify(await buildAppleProof())).body).toMatchObject({
      expiresAt: '2027-03-01T00:00:00.000Z',
    });
  });

  it('grants Premium at once when a lapsed subscriber subscribes again', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction: buildTransaction(), status: 2 });
    await verify(await buildAppleProof());
    const transaction = buildTransaction({ transactionId: '2' });
    appStore.setPurchase({ transaction });

    expect((await verify(await buildAppleProof(transaction))).body).toMatchObject({ premium: true });
  });

  it('does not answer a production transaction from a sandbox one with the same identifier', async () => {
    const { appStore, verify } = await startTestSystem();
    const sandboxTransaction = buildTransaction({ environment: 'Sandbox' });
    appStore.setPurchase({ transaction: sandboxTransaction });
    await verify(await buildAppleProof(sandboxTransaction)).expect(200);
    appStore.setPurchase({ transaction: buildTransaction(), status: 2 });

    expect((await verify(await buildAppleProof())).body).toMatchObject({ premium: false });
  });

  it('deletes only rows older than one hour', async () => {
    const { googlePlay, verify, advanceClock, database, readRows } = await startTestSystem();
    googlePlay.setSubscription();
    googlePlay.setProduct();
    await verify(buildGoogleProof());
    advanceClock(1);
    await verify(buildGoogleProof('premium_lifetime'));

    await deleteStaleEntitlements(database, new Date('2027-02-05T10:00:01Z'));

    expect(await readRows()).toMatchObject([{ productType: 'lifetime' }]);
  });
});

describe('concurrent checks of one purchase', () => {
  it('query the store once', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction: buildTransaction() });
    const proof = await buildAppleProof();

    await Promise.all(Array.from({ length: 20 }, () => verify(proof).expect(200)));

    expect(appStore.requests).toHaveLength(1);
  });

  it('on two instances all grant Premium and leave one row', async () => {
    const system = await startTestSystem();
    system.googlePlay.setSubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
    const instances = [system, system.addInstance()];

    const responses = await Promise.all(
      instances.flatMap(({ verify }) => Array.from({ length: 10 }, () => verify(buildGoogleProof()))),
    );

    expect(responses).toMatchObject(Array(20).fill({ status: 200, body: { premium: true } }));
    expect(await system.readRows()).toHaveLength(1);
  });

  it('cannot undo a refund that was recorded while the store query was in progress', async () => {
    const { googlePlay, verify, advanceClock, addInstance, readRows } = await startTestSystem();
    googlePlay.setSubscription();
    const heldResponse = googlePlay.holdNextResponse('/subscriptionsv2/');
    const slowCheck = verify(buildGoogleProof()).then();
    await heldResponse.calculated;

    advanceClock(1);
    googlePlay.setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    await addInstance().notifyGoogle(pushBody);
    heldResponse.release();
    await slowCheck;

    expect(await readRows()).toMatchObject([{ premium: false }]);
  });
});

describe('during a database outage', () => {
  it('a check is answered from the store', async () => {
    const { googlePlay, verify, startDatabaseOutage, logLines } = await startTestSystem();
    googlePlay.setSubscription();
    await startDatabaseOutage();

    expect((await verify(buildGoogleProof())).body).toMatchObject({ premium: true });
    expect(logLines.join()).toContain('The entitlement cache is unavailable');
  });

  it('a notification fails, so that the store delivers it again', async () => {
    const { googlePlay, notifyGoogle, startDatabaseOutage } = await startTestSystem();
    googlePlay.setSubscription();
    await startDatabaseOutage();

    expect(describeError(await notifyGoogle(pushBody))).toBe('503 database_unavailable');
  });

  it('the health check fails, and passes again afterwards', async () => {
    const { http, startDatabaseOutage, endDatabaseOutage } = await startTestSystem();
    await startDatabaseOutage();
    expect(describeError(await http.get('/health'))).toBe('503 database_unavailable');

    await endDatabaseOutage();

    expect((await http.get('/health').expect(200)).body).toEqual({ status: 'ok' });
  });
});
