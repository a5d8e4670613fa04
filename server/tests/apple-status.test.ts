import { describe, expect, it } from 'vitest';
import { createCertificateChain, signPayload } from './support/certificates.js';
import { buildAppleProof, buildTransaction } from './support/fake-app-store.js';
import { describeError } from './support/responses.js';
import { START_TIME, startTestSystem } from './support/test-system.js';

const lifetimeTransaction = buildTransaction({ productId: 'premium_lifetime', expiresDate: undefined });

describe('an App Store subscription', () => {
  it.each([
    ['premium_monthly', 'monthly'],
    ['premium_annual', 'annual'],
  ])('grants Premium for an active %s', async (productId, productType) => {
    const { appStore, verify } = await startTestSystem();
    const transaction = buildTransaction({ productId });
    appStore.setPurchase({ transaction });

    const response = await verify(await buildAppleProof(transaction)).expect(200);

    expect(response.body).toEqual({
      premium: true,
      productType,
      expiresAt: '2027-03-01T00:00:00.000Z',
      checkedAt: START_TIME,
    });
  });

  it.each([
    ['expired', 2],
    ['in billing retry', 3],
    ['revoked', 5],
  ])('refuses Premium when %s, although the proof has not expired', async (_name, status) => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction: buildTransaction(), status });

    const response = await verify(await buildAppleProof()).expect(200);

    expect(response.body).toEqual({ premium: false, checkedAt: START_TIME });
  });

  it('grants Premium until the end of the grace period', async () => {
    const { appStore, verify } = await startTestSystem();
    const transaction = buildTransaction({ expiresDate: Date.parse('2027-02-01') });
    appStore.setPurchase({ transaction, status: 4, gracePeriodExpiresDate: Date.parse('2027-02-17') });

    const response = await verify(await buildAppleProof(transaction));

    expect(response.body).toMatchObject({ premium: true, expiresAt: '2027-02-17T00:00:00.000Z' });
  });

  it('reports the latest renewal for an old proof', async () => {
    const { appStore, verify } = await startTestSystem();
    const renewal = {
      transactionId: '2',
      productId: 'premium_annual',
      expiresDate: Date.parse('2028-01-01'),
    };
    appStore.setPurchase({ transaction: buildTransaction(renewal) });

    const response = await verify(
      await buildAppleProof(buildTransaction({ expiresDate: Date.parse('2027-01-01') })),
    );

    expect(response.body).toMatchObject({
      premium: true,
      productType: 'annual',
      expiresAt: '2028-01-01T00:00:00.000Z',
    });
  });

  it('queries the sandbox for a sandbox transaction', async () => {
    const { appStore, verify } = await startTestSystem();
    const transaction = buildTransaction({ environment: 'Sandbox' });
    appStore.setPurchase({ transaction });

    await verify(await buildAppleProof(transaction)).expect(200);

    expect(appStore.requests).toEqual(['GET /Sandbox/inApps/v1/subscriptions/2000000111111111']);
  });
});

describe('an App Store lifetime purchase', () => {
  it('grants Premium without an expiry', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction: lifetimeTransaction });

    const response = await verify(await buildAppleProof(lifetimeTransaction));

    expect(response.body).toEqual({ premium: true, productType: 'lifetime', checkedAt: START_TIME });
  });

  it('refuses Premium after a refund', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({
      transaction: { ...lifetimeTransaction, revocationDate: Date.parse('2027-02-03') },
    });

    const response = await verify(await buildAppleProof(lifetimeTransaction));

    expect(response.body).toEqual({ premium: false, checkedAt: START_TIME });
  });
});

describe('an App Store failure', () => {
  it.each([401, 429, 500, 503])('reports status %i as unknown and writes nothing', async (status) => {
    const { appStore, verify, readRows } = await startTestSystem();
    appStore.overrideNextResponse('/subscriptions/', status);

    expect(describeError(await verify(await buildAppleProof()))).toBe('503 store_unavailable');
    expect(await readRows()).toEqual([]);
  });

  it('reports a signed transaction that the API cannot find yet as unknown', async () => {
    const { verify } = await startTestSystem();

    expect(describeError(await verify(await buildAppleProof()))).toBe('503 store_unavailable');
  });

  it('reports a timeout as unknown', async () => {
    const { appStore, verify } = await startTestSystem({ STORE_TIMEOUT_MS: '50' });
    appStore.setPurchase({ transaction: buildTransaction() });
    appStore.holdNextResponse('/subscriptions/');

    expect(describeError(await verify(await buildAppleProof()))).toBe('503 store_unavailable');
  });

  it('reports an undocumented subscription status as unknown', async () => {
    const { appStore, verify } = await startTestSystem();
    appStore.setPurchase({ transaction: buildTransaction(), status: 6 });

    expect(describeError(await verify(await buildAppleProof()))).toBe('503 store_unavailable');
  });

  it.each([
    ['is not JSON', '<html>Maintenance</html>'],
    ['omits the subscription', { data: [] }],
  ])('reports a response that %s as unknown', async (_name, body) => {
    const { appStore, verify } = await startTestSystem();
    appStore.overrideNextResponse('/subscriptions/', 200, body);

    expect(describeError(await verify(await buildAppleProof()))).toBe('503 store_unavailable');
  });

  it('reports a response signed under an untrusted root as unknown', async () => {
    const { appStore, verify } = await startTestSystem();
    const signedTransactionInfo = await signPayload(await createCertificateChain(), lifetimeTransaction);
    appStore.overrideNextResponse('/transactions/', 200, { signedTransactionInfo });

    expect(describeError(await verify(await buildAppleProof(lifetimeTransaction)))).toBe(
      '503 store_unavailable',
    );
  });
});
