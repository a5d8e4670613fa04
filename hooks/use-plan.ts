import type { ProductType } from '@/constants/record-kinds';
import { toLocalDate } from '@/lib/domain/dates';

import { useAppState, useFormatter, useIsPremium, useServices, useToday } from './use-app-store';
import { useOverlays } from './use-overlays';

export interface Plan {
  type: ProductType;
  /** The plan's name and, where the server supplied it, the end of the current period. */
  description: string;
}

/** Returns the user's Premium plan, or undefined on the free tier. */
export function usePlan(): Plan | undefined {
  const { t, formatDateWithYear } = useFormatter();
  const entitlement = useAppState((state) => state.dataset.device.entitlement);
  const isPremium = useIsPremium();
  const today = useToday();
  if (!isPremium || !entitlement?.productType) return undefined;

  const { productType: type, expiresAt, isProvisional } = entitlement;
  const plan = t(`paywall.plans.${type}`);
  const endDate = expiresAt && !isProvisional ? toLocalDate(new Date(expiresAt)) : undefined;
  const description =
    endDate && endDate >= today
      ? t('paywall.planStatus.until', { plan, date: formatDateWithYear(endDate) })
      : t('paywall.planStatus.undated', { plan });
  return { type, description };
}

/** Returns the function that opens the store's subscriptions page. */
export function useSubscriptionsLink(): () => Promise<void> {
  const { t } = useFormatter();
  const { billing, errorLog, links } = useServices();
  const { showToast } = useOverlays();
  return () =>
    links.openUrl(billing.subscriptionsUrl).catch((error: unknown) => {
      errorLog.record(error);
      showToast({ message: t('paywall.manageFailed'), isError: true });
    });
}
