import { createDeferred } from '@/tests/support/deferred';
import { createTestStore, launchStore } from '@/tests/support/test-store';

import { selectIsPremium } from './app-state';
import type { AppStore } from './app-store';
import { refreshEntitlement } from './entitlement-sync';
import { purchasePremium, restorePremium } from './purchase-actions';

const isPremium = (store: AppStore): boolean => selectIsPremium(store.state.getState());

describe('purchasePremium', () => {
  it("caches the server's entitlement for a trial", async () => {
    const { store } = await createTestStore();
    expect(await purchasePremium(store, 'premium_monthly')).toBe('purchased');
    expect(store.state.getState().dataset.device.entitlement).toEqual({
      premium: true,
      productType: 'monthly',
      expiresAt: '2027-02-12T14:00:00.000Z',
      checkedAt: '2027-02-05T14:00:00.000Z',
    });
  });

  it('acknowledges the purchase once', async () => {
    const { store, services } = await createTestStore();
    await purchasePremium(store, 'premium_lifetime');
    await refreshEntitlement(store);
    expect(services.billing.store.acknowledgedTokens).toEqual(['dev.premium_lifetime.active']);
  });

  it.each(['cancelled', 'refused', 'pending'] as const)(
    'stays free and contacts no server when the dialog ends as %s',
    async (dialogResult) => {
      const { store, services } = await createTestStore();
      services.billing.store.dialogResult = dialogResult;
      expect(await purchasePremium(store, 'premium_annual')).toBe(dialogResult);
      await refreshEntitlement(store);
      expect([isPremium(store), services.billing.api.receivedProofs]).toEqual([false, []]);
    },
  );

  it('reports an unreachable store, and succeeds on the next attempt', async () => {
    const { store, services } = await createTestStore();
    services.billing.store.isReachable = false;
    expect(await purchasePremium(store, 'premium_annual')).toBe('unreachable');
    services.billing.store.isReachable = true;
    expect(await purchasePremium(store, 'premium_annual')).toBe('purchased');
  });

  it('opens one dialog for two overlapping calls', async () => {
    const { store, services } = await createTestStore();
    await Promise.all([purchasePremium(store, 'premium_annual'), purchasePremium(store, 'premium_annual')]);
    expect(services.billing.store.dialogCount).toBe(1);
  });

  it('unlocks a product that the store account already owns', async () => {
    const { store, services } = await createTestStore();
    services.billing.seedPurchase({ premium: true, productType: 'lifetime' });
    expect(await purchasePremium(store, 'premium_lifetime')).toBe('purchased');
  });

  it('unlocks a purchase that the store does not list yet', async () => {
    const { store, services } = await createTestStore();
    services.billing.store.listPurchases = async () => [];
    expect(await purchasePremium(store, 'premium_annual')).toBe('purchased');
  });

  it('grants 24 hours provisionally and acknowledges while the server is down', async () => {
    const { store, services } = await createTestStore();
    services.billing.api.isReachable = false;
    expect(await purchasePremium(store, 'premium_lifetime')).toBe('purchased');
    expect(store.state.getState().dataset.device.entitlement?.expiresAt).toBe('2027-02-06T14:00:00.000Z');
    expect(services.billing.store.acknowledgedTokens).toEqual(['dev.premium_lifetime.active']);
  });

  it('leaves a rejected purchase unacknowledged, so that Play refunds it', async () => {
    const { store, services } = await createTestStore();
    services.billing.api.rejectsProofs = true;
    expect(await purchasePremium(store, 'premium_annual')).toBe('notConfirmed');
    expect([isPremium(store), services.billing.store.acknowledgedTokens]).toEqual([false, []]);
  });

  it('recovers a purchase at the next launch after the dataset write failed', async () => {
    const { store, services } = await createTestStore();
    services.keyValueStorage.faults.failsWrites = true;
    expect(await purchasePremium(store, 'premium_annual')).toBe('notSaved');

    services.keyValueStorage.clearFaults();
    services.billing.store.isCacheFilled = false;
    const relaunchedStore = await launchStore(services);
    await refreshEntitlement(relaunchedStore);
    expect(isPremium(relaunchedStore)).toBe(true);
  });

  it('unlocks Premium when secure storage refuses the proof', async () => {
    const { store, services } = await createTestStore();
    services.secureStorage.faults.failsWrites = true;
    expect(await purchasePremium(store, 'premium_annual')).toBe('purchased');
  });

  it('is not overwritten by a slower check that started before it', async () => {
    const { store, services } = await createTestStore();
    const staleList = createDeferred();
    jest.spyOn(services.billing.store, 'listPurchases').mockReturnValueOnce(staleList.promise.then(() => []));
    const staleRefresh = refreshEntitlement(store);
    const purchase = purchasePremium(store, 'premium_annual');
    await new Promise(setImmediate);
    staleList.resolve();
    await Promise.all([staleRefresh, purchase]);
    expect(isPremium(store)).toBe(true);
  });
});

describe('restorePremium', () => {
  it('unlocks a purchase made on another phone', async () => {
    const { store, services } = await createTestStore();
    services.billing.seedPurchase({ premium: true, productType: 'lifetime' });
    services.billing.store.isCacheFilled = false;
    expect([await restorePremium(store), isPremium(store)]).toEqual(['restored', true]);
  });

  it('finds nothing, without a request, for an account that bought nothing', async () => {
    const { store, services } = await createTestStore();
    expect(await restorePremium(store)).toBe('nothingToRestore');
    expect(services.billing.api.receivedProofs).toEqual([]);
  });

  it('finds nothing in an expired subscription', async () => {
    const { store, services } = await createTestStore();
    services.billing.seedPurchase({
      premium: true,
      productType: 'monthly',
      expiresAt: '2027-01-01T00:00:00Z',
    });
    expect(await restorePremium(store)).toBe('nothingToRestore');
  });

  it('does not claim that there is nothing when the store is unreachable', async () => {
    const { store, services } = await createTestStore();
    services.billing.store.isReachable = false;
    expect(await restorePremium(store)).toBe('unreachable');
  });

  it('stops when the user cancels the sign-in', async () => {
    const { store, services } = await createTestStore();
    services.billing.store.syncPurchases = async () => 'cancelled';
    expect(await restorePremium(store)).toBe('restoreCancelled');
  });
});
