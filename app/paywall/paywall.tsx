import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenLayer } from '@/components/overlays/full-screen-layer';
import { Button } from '@/components/ui/button';
import { FREE_CLIENT_LIMIT, FREE_VENUE_LIMIT } from '@/constants/limits';
import type { SheetParams } from '@/constants/routes';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useSubscriptionsLink } from '@/hooks/use-plan';
import { countFreeSlots } from '@/lib/domain/free-limits';

import { BenefitList } from './benefit-list';
import { OutcomeNotice } from './outcome-notice';
import { PaywallHeader } from './paywall-header';
import { PaywallLinks } from './paywall-links';
import { PlanPicker } from './plan-picker';
import { useCheckout } from './use-checkout';

export function Paywall({ reason }: SheetParams['Paywall']): ReactElement {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const close = useCloseLayer();
  const openSubscriptions = useSubscriptionsLink();
  const checkout = useCheckout();
  const { plan } = checkout;
  const hasFreeClientSlot = useAppState((state) => countFreeSlots(state.dataset, 'clientLimit') > 0);
  const scrollRef = useRef<ScrollView>(null);

  const title = plan ? t('paywall.ownedTitle') : t(`paywall.reasons.${reason}.title`);
  const limits = { clientLimit: FREE_CLIENT_LIMIT, venueLimit: FREE_VENUE_LIMIT };
  // An import can exceed the limit while some free clients remain.
  const messageKey =
    reason === 'clientLimit' && hasFreeClientSlot
      ? 'tooFewFreeSlots'
      : (`reasons.${reason}.message` as const);
  const message = plan?.description ?? t(`paywall.${messageKey}`, limits);
  const notice = checkout.outcome && <OutcomeNotice outcome={checkout.outcome} />;

  function revealNotice(): void {
    if (notice) scrollRef.current?.scrollToEnd();
  }

  return (
    <FullScreenLayer title={t('paywall.name')}>
      {(titleRef) => (
        <>
          <PaywallHeader title={title} message={message} titleRef={titleRef} />
          <ScrollView
            ref={scrollRef}
            onContentSizeChange={revealNotice}
            contentContainerStyle={{ paddingBottom: insets.bottom + 4 }}
          >
            <View className="w-full max-w-content gap-3 self-center px-gutter pt-4">
              <BenefitList />
              {plan?.type === 'lifetime' && <Button label={t('common.done')} onPress={close} />}
              {plan && plan.type !== 'lifetime' && (
                <Button
                  label={t('paywall.manageSubscription')}
                  variant="secondary"
                  icon="open-in-new"
                  onPress={openSubscriptions}
                />
              )}
              {plan?.type === 'lifetime' ? notice : <PlanPicker checkout={checkout} notice={notice} />}
              <PaywallLinks checkout={checkout} />
            </View>
          </ScrollView>
        </>
      )}
    </FullScreenLayer>
  );
}
