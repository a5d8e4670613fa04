import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { usePlan, useSubscriptionsLink } from '@/hooks/use-plan';
import { useTheme } from '@/hooks/use-theme';
import { restorePremium } from '@/lib/store/purchase-actions';

export function PremiumSection(): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { openSheet, showToast } = useOverlays();
  const openSubscriptions = useSubscriptionsLink();
  const plan = usePlan();
  // Any buyer may have a subscription to cancel or repair: beside lifetime, or after a failed payment.
  const hasPurchased = useAppState((state) => state.dataset.device.entitlement !== undefined);
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    const outcome = await restorePremium(store);
    setIsRestoring(false);
    showToast({ message: t(`paywall.outcomes.${outcome}`), isError: outcome !== 'restored' });
  }

  return (
    <Section title={t('common.premium')}>
      <ListCard>
        <ListRow
          icon="crown-outline"
          iconColor="warning"
          title={t('paywall.plan')}
          value={t(`paywall.plans.${plan?.type ?? 'free'}`)}
          onPress={() => openSheet('Paywall', { reason: 'settings' })}
        />
        {hasPurchased && (
          <ListRow icon="open-in-new" title={t('paywall.manageSubscription')} onPress={openSubscriptions} />
        )}
        <ListRow
          icon="restore"
          title={t('paywall.restorePurchases')}
          trailing={
            isRestoring && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          }
          onPress={restorePurchases}
        />
        <ListRow
          icon="file-document-outline"
          iconColor="muted"
          title={t('legal.terms.title')}
          onPress={() => openSheet('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="shield-check-outline"
          iconColor="muted"
          title={t('legal.privacy.title')}
          onPress={() => openSheet('Legal', { document: 'privacy' })}
        />
      </ListCard>
    </Section>
  );
}
