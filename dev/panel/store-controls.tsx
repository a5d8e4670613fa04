import type { ReactElement } from 'react';

import { browserSecureStorage } from '../browser/browser-storage';
import type { DevelopmentBilling } from '../development-billing';
import { PanelButton, PanelChoice, PanelGroup } from './panel-controls';

const SLOW_RESPONSE_MS = 4000;

export function StoreControls({
  billing: { store, account },
}: {
  billing: DevelopmentBilling;
}): ReactElement {
  function setConnection(connection: 'works' | 'slow' | 'unreachable'): void {
    const delayMs = connection === 'slow' ? SLOW_RESPONSE_MS : 0;
    Object.assign(store, {
      isReachable: connection !== 'unreachable',
      waitForResponse: () => new Promise((resolve) => setTimeout(resolve, delayMs)),
    });
  }

  /** The development server trusts any token, so the stored one must go too. */
  async function resetAccount(): Promise<void> {
    await account.write([]);
    await browserSecureStorage.remove('purchaseProof');
    store.reportChange();
  }

  return (
    <>
      <PanelChoice
        title="Store connection"
        values={['works', 'slow', 'unreachable']}
        onChange={setConnection}
      />
      <PanelChoice
        title="Purchase result"
        values={['purchased', 'pending', 'cancelled', 'refused']}
        onChange={(dialogResult) => Object.assign(store, { dialogResult })}
      />
      <PanelGroup title="Store account">
        <PanelButton label="Approve pending" onPress={() => store.changePurchases('pending', 'active')} />
        <PanelButton label="Expire" onPress={() => store.changePurchases('active', 'expired')} />
        <PanelButton label="Refund" onPress={() => store.changePurchases('active', 'refunded')} />
        <PanelButton label="Reset account" onPress={resetAccount} />
      </PanelGroup>
    </>
  );
}
