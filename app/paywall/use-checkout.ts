import { useEffect, useEffectEvent, useState } from 'react';

import type { ProductId } from '@/constants/products';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { type Plan, usePlan } from '@/hooks/use-plan';
import { type BillingOutcome, purchasePremium, restorePremium } from '@/lib/store/purchase-actions';

type SuccessfulOutcome = 'purchased' | 'restored';
export type UnsuccessfulOutcome = Exclude<BillingOutcome, SuccessfulOutcome>;

export interface Checkout {
  /** Stays undefined for a user who was free at mount, so that the Paywall does not change as it closes. */
  plan: Plan | undefined;
  activeTask: 'purchase' | 'restore' | undefined;
  outcome: UnsuccessfulOutcome | undefined;
  buyProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

/** Gaining Premium closes the Paywall, which uncovers the screen or the draft that opened it. */
export function useCheckout(): Checkout {
  const store = useAppStore();
  const { t } = useFormatter();
  const { showToast } = useOverlays();
  const close = useCloseLayer();
  const plan = usePlan();
  const [initialPlanType] = useState(plan?.type);
  const [activeTask, setActiveTask] = useState<Checkout['activeTask']>();
  const [outcome, setOutcome] = useState<UnsuccessfulOutcome>();

  function finishCheckout(result: SuccessfulOutcome): void {
    store.services.haptics.play('success');
    close();
    showToast({ message: t(`paywall.outcomes.${result}`) });
  }

  /** After a success the task stays active, which keeps the buttons disabled while the Paywall closes. */
  async function runTask(
    task: Checkout['activeTask'],
    getOutcome: () => Promise<BillingOutcome>,
  ): Promise<void> {
    setActiveTask(task);
    setOutcome(undefined);
    const result = await getOutcome();
    if (result === 'purchased' || result === 'restored') return finishCheckout(result);
    setActiveTask(undefined);
    setOutcome(result);
  }

  // A pending purchase is approved, or a background check finds one.
  const hasGainedPlan = !activeTask && plan !== undefined && plan.type !== initialPlanType;
  const handleGainedPlan = useEffectEvent(() => finishCheckout('purchased'));
  useEffect(() => {
    if (hasGainedPlan) handleGainedPlan();
  }, [hasGainedPlan]);

  return {
    plan: initialPlanType && plan,
    activeTask,
    outcome,
    buyProduct: (productId) => runTask('purchase', () => purchasePremium(store, productId)),
    restorePurchases: () => runTask('restore', () => restorePremium(store)),
  };
}
