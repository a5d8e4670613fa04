import type { ProductId } from '@/constants/products';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { DAY_MS } from '@/lib/domain/dates';
import { LIFETIME_ENTITLEMENT } from '@/tests/support/builders';
import { createTestStore, launchStore } from '@/tests/support/test-store';

import { selectIsPremium } from './app-state';
import type { AppStore } from './app-store';
import { refreshEntitlement, startEntitlementSync } from './entitlement-sync';
import { purchasePremium } from './purchase-actions';
import { updateSettings } from './settings-actions';

const isPremium = (store: AppStore): boolean => selectIsPremium(store.state.getState());
const flushPromises = (): Promise<void> => new Promise(setImmediate);

/** Buys at 2027-02-05T14:00Z. A subscription's trial ends 7 days later. */
async function createBuyer(productId: ProductId): Promise<{ store: AppStore; services: FakeServices }> {
  const { store, services } = await createTestStore();
  await purchasePremium(store, productId);
  services.billing.api.receivedProofs.length = 0;
  return { store, services };
}

async function launchAndSync(services: FakeServices): Promise<AppStore> {
  const store = await launchStore(services);
  startEntitlementSync(store);
  await flushPromises();
  return store;
}

function goOffline({ billing }: FakeServices): void {
  billing.api.isReachable = false;
  billing.store.isCacheFilled = false;
}

describe('at launch', () => {
  it('makes no request and no write for a user who bought nothing', async () => {
    const { services } = await createTestStore();
    services.keyValueStorage.writtenByteCount = 0;
    await launchAndSync(services);
    expect([services.billing.api.receivedProofs, services.keyValueStorage.writtenByteCount]).toEqual([[], 0]);
  });

  it.each([
    ['2027-02-19T14:00:00.000Z', true],
    ['2027-02-19T14:00:00.001Z', false],
  ])('holds an offline entitlement for exactly 7 days past its expiry: %s', async (now, expected) => {
    const { services } = await createBuyer('premium_monthly');
    goOffline(services);
    services.clock.setNow(new Date(now));
    expect(isPremium(await launchAndSync(services))).toBe(expected);
  });

  it.each([true, false])('never expires lifetime offline (listed by the store: %s)', async (isListed) => {
    const { services } = await createBuyer('premium_lifetime');
    goOffline(services);
    services.billing.store.isCacheFilled = isListed;
    services.clock.advance(3650 * DAY_MS);
    const store = await launchAndSync(services);
    expect(store.state.getState().dataset.device.entitlement).toEqual({
      premium: true,
      productType: 'lifetime',
      checkedAt: '2027-02-05T14:00:00.000Z',
    });
  });

  it('keeps a subscription that the store lists through a server outage of any length', async () => {
    const { services } = await createBuyer('premium_monthly');
    services.billing.api.isReachable = false;
    services.clock.advance(90 * DAY_MS);
    expect(isPremium(await launchAndSync(services))).toBe(true);
  });

  it('extends a renewed subscription from the stored proof when the store lists nothing', async () => {
    const { services } = await createBuyer('premium_monthly');
    services.billing.store.isCacheFilled = false;
    services.clock.advance(20 * DAY_MS);
    const store = await launchAndSync(services);
    expect(store.state.getState().dataset.device.entitlement?.expiresAt).toBe('2027-03-14T14:00:00.000Z');
  });

  it.each([
    ['premium_monthly', 'expired'],
    ['premium_annual', 'refunded'],
    ['premium_lifetime', 'refunded'],
  ] as const)('ends %s at once when it is %s', async (productId, state) => {
    const { services } = await createBuyer(productId);
    await services.billing.store.changePurchases('active', state);
    services.billing.store.isCacheFilled = false;
    expect(isPremium(await launchAndSync(services))).toBe(false);
  });

  it('ends Premium when the server rejects the proof', async () => {
    const { services } = await createBuyer('premium_lifetime');
    services.billing.api.rejectsProofs = true;
    expect(isPremium(await launchAndSync(services))).toBe(false);
  });

  it('stops sending a proof after the server ended its purchase', async () => {
    const { services } = await createBuyer('premium_monthly');
    await services.billing.store.changePurchases('active', 'expired');
    services.billing.store.isCacheFilled = false;
    await launchAndSync(services);
    await launchAndSync(services);
    expect(services.billing.api.receivedProofs).toHaveLength(1);
  });

  it('ends a cached entitlement that has no proof', async () => {
    const { services } = await createTestStore({ device: { entitlement: LIFETIME_ENTITLEMENT } });
    await services.billing.account.write([]);
    expect(isPremium(await launchAndSync(services))).toBe(false);
  });

  it('keeps Premium when the store lists nothing and secure storage cannot be read', async () => {
    const { services } = await createBuyer('premium_lifetime');
    services.billing.store.isCacheFilled = false;
    services.secureStorage.faults.failsReads = true;
    expect(isPremium(await launchAndSync(services))).toBe(true);
  });

  it('falls back to a subscription when the lifetime purchase beside it is refunded', async () => {
    const { store, services } = await createBuyer('premium_lifetime');
    await services.billing.store.changePurchases('active', 'refunded');
    await purchasePremium(store, 'premium_monthly');
    expect(store.state.getState().dataset.device.entitlement?.productType).toBe('monthly');
  });
});

describe('while the app runs', () => {
  it('unlocks Premium when a pending purchase is approved', async () => {
    const { services } = await createTestStore();
    const store = await launchAndSync(services);
    services.billing.store.dialogResult = 'pending';
    await purchasePremium(store, 'premium_annual');
    await services.billing.store.changePurchases('pending', 'active');
    await flushPromises();
    expect(isPremium(store)).toBe(true);
  });

  it.each([
    [DAY_MS / 2 - 1, 1],
    [DAY_MS / 2, 2],
  ])('on return to the foreground after %d ms has made %d requests', async (elapsedMs, expectedCount) => {
    const { services } = await createBuyer('premium_annual');
    await launchAndSync(services);
    services.clock.advance(elapsedMs);
    services.lifecycle.setState('active');
    await flushPromises();
    expect(services.billing.api.receivedProofs).toHaveLength(expectedCount);
  });

  it('retries an unanswered check at the next return to the foreground', async () => {
    const { services } = await createBuyer('premium_annual');
    services.billing.api.isReachable = false;
    await launchAndSync(services);
    services.lifecycle.setState('active');
    await flushPromises();
    expect(services.billing.api.receivedProofs).toHaveLength(2);
  });

  it('writes nothing when an erase finishes during a check', async () => {
    const { store, services } = await createBuyer('premium_annual');
    const refresh = refreshEntitlement(store);
    await store.clear();
    await refresh;
    expect([store.state.getState().loadStatus, services.keyValueStorage.values.size]).toEqual(['new', 0]);
  });

  it('recovers Premium from the store after an erase and a new onboarding', async () => {
    const { services } = await createBuyer('premium_annual');
    const store = await launchAndSync(services);
    await store.clear();
    await updateSettings(store, {});
    await flushPromises();
    expect(isPremium(store)).toBe(true);
  });
});
