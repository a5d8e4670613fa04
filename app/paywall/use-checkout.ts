import { useState } from 'react';

import type { ProductId } from '@/constants/products';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { usePlan } from '@/hooks/use-plan';
import { type BillingOutcome, purchasePremium, restorePremium } from '@/lib/store/purchase-actions';

export type UnsuccessfulOutcome = Exclude<BillingOutcome, 'purchased' | 'restored'>;

export interface Checkout {
  activeTask: 'purchase' | 'restore' | undefined;
  /** How the last task ended. It clears when the plan changes, as it does after an approval. */
  outcome: UnsuccessfulOutcome | undefined;
  buyProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

/** Success closes the Paywall, which uncovers the screen or the draft that opened it. */
export function useCheckout(): Checkout {
  const store = useAppStore();
  const { t } = useFormatter();
  const { showToast } = useOverlays();
  const close = useCloseLayer();
  const planType = usePlan()?.type;
  const [activeTask, setActiveTask] = useState<Checkout['activeTask']>();
  const [lastResult, setLastResult] = useState<{ outcome: UnsuccessfulOutcome; planType: typeof planType }>();

  async function runTask(
    task: Checkout['activeTask'],
    getOutcome: () => Promise<BillingOutcome>,
  ): Promise<void> {
    setActiveTask(task);
    setLastResult(undefined);
    const outcome = await getOutcome();
    setActiveTask(undefined);
    if (outcome !== 'purchased' && outcome !== 'restored') return setLastResult({ outcome, planType });
    store.services.haptics.play('success');
    close();
    showToast({ message: t(`paywall.outcomes.${outcome}`) });
  }

  return {
    activeTask,
    outcome: lastResult?.planType === planType ? lastResult?.outcome : undefined,
    buyProduct: (productId) => runTask('purchase', () => purchasePremium(store, productId)),
    restorePurchases: () => runTask('restore', () => restorePremium(store)),
  };
}
