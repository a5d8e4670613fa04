import { describe, expect, it } from 'vitest';
import { createCertificateChain, signPayload } from './support/certificates.js';
import { trustedChain } from './support/credentials.js';
import { buildAppleNotification, buildAppleProof, buildTransaction } from './support/fake-app-store.js';
import { describeError } from './support/responses.js';
import { startTestSystem } from './support/test-system.js';

const transaction = buildTransaction();

describe('an App Store notification', () => {
  it('ends a cached subscription after a refund of its latest renewal', async () => {
    const { appStore, verify, notifyApple } = await startTestSystem();
    appStore.setPurchase({ transaction });
    await verify(await buildAppleProof());
    const renewal = buildTransaction({ transactionId: '2' });
    appStore.setPurchase({ transaction: renewal, status: 5 });

    await notifyApple(await buildAppleNotification('REFUND', renewal)).expect(204);

    expect((await verify(await buildAppleProof())).body).toMatchObject({ premium: false });
  });

  it('ends a cached lifetime purchase after a refund', async () => {
    const { appStore, verify, notifyApple } = await startTestSystem();
    const lifetime = buildTransaction({ productId: 'premium_lifetime', expiresDate: undefined });
    appStore.setPurchase({ transaction: lifetime });
    await verify(await buildAppleProof(lifetime));
    const refunded = { ...lifetime, revocationDate: Date.parse('2027-02-05') };
    appStore.setPurchase({ transaction: refunded });

    await notifyApple(await buildAppleNotification('REFUND', refunded)).expect(204);

    expect((await verify(await buildAppleProof(lifetime))).body).toMatchObject({ premium: false });
  });

  it.each([
    ['repeated', ['DID_RENEW', 'DID_RENEW', 'DID_RENEW'], 1, true],
    ['delivered after a later refund', ['REFUND', 'SUBSCRIBED'], 5, false],
    ['delivered after a later resubscription', ['SUBSCRIBED', 'EXPIRED'], 1, true],
    ['of an unknown type', ['FUTURE_TYPE'], 1, true],
  ])("leaves the store's current state when %s", async (_name, notificationTypes, status, premium) => {
    const { appStore, notifyApple, advanceClock, readRows } = await startTestSystem();
    appStore.setPurchase({ transaction, status });

    for (const notificationType of notificationTypes) {
      advanceClock(1);
      await notifyApple(await buildAppleNotification(notificationType)).expect(204);
    }

    expect(await readRows()).toMatchObject([{ premium }]);
  });

  it.each([
    { notificationType: 'TEST', data: { bundleId: 'app.mitsuba' } },
    { notificationType: 'RENEWAL_EXTENSION', summary: { bundleId: 'app.mitsuba' } },
  ])('of type $notificationType is accepted without a store query', async (payload) => {
    const { appStore, notifyApple } = await startTestSystem();

    await notifyApple({ signedPayload: await signPayload(trustedChain, payload) }).expect(204);

    expect(appStore.requests).toEqual([]);
  });

  it('is refused under a wrong root', async () => {
    const { appStore, notifyApple } = await startTestSystem();
    const notification = await buildAppleNotification('REFUND', transaction, await createCertificateChain());

    expect(describeError(await notifyApple(notification))).toBe('401 unauthenticated');
    expect(appStore.requests).toEqual([]);
  });

  it('is refused when its transaction is signed under a wrong root', async () => {
    const { notifyApple } = await startTestSystem();
    const signedTransactionInfo = await signPayload(await createCertificateChain(), transaction);
    const payload = { notificationType: 'REFUND', data: { bundleId: 'app.mitsuba', signedTransactionInfo } };

    const response = await notifyApple({ signedPayload: await signPayload(trustedChain, payload) });

    expect(describeError(response)).toBe('401 unauthenticated');
  });

  it('is refused when it is for another app', async () => {
    const { notifyApple } = await startTestSystem();
    const notification = await buildAppleNotification(
      'REFUND',
      buildTransaction({ bundleId: 'com.example.other' }),
    );

    expect(describeError(await notifyApple(notification))).toBe('401 unauthenticated');
  });

  it('fails and keeps the cached entitlement when the store is unavailable', async () => {
    const { appStore, verify, notifyApple, readRows } = await startTestSystem();
    appStore.setPurchase({ transaction });
    await verify(await buildAppleProof());
    appStore.overrideNextResponse('/subscriptions/', 500);

    expect(describeError(await notifyApple(await buildAppleNotification('EXPIRED')))).toBe(
      '503 store_unavailable',
    );
    expect(await readRows()).toMatchObject([{ premium: true }]);
  });
});
