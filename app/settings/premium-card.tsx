import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '@/components/ui/brand';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FREE_CLIENT_LIMIT } from '@/constants/limits';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { usePlan } from '@/hooks/use-plan';
import { countRecords } from '@/lib/domain/collection';

export function PremiumCard(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const plan = usePlan();
  const clientCount = useAppState((state) => countRecords(state.dataset.clients));
  const usageKey = clientCount > FREE_CLIENT_LIMIT ? 'paywall.clientsOverLimit' : 'paywall.clientsUsed';
  const detail = plan?.description ?? t(usageKey, { used: clientCount, limit: FREE_CLIENT_LIMIT });
  return (
    <Touchable
      label={`${t('paywall.name')}, ${detail}`}
      onPress={() => openSheet('Paywall', { reason: 'settings' })}
      className="overflow-hidden rounded-card"
    >
      <BrandGradient />
      <View className="min-h-[66px] flex-row items-center gap-3 p-3.5">
        <Icon name="crown" size={26} color="gold" />
        <View className="flex-1">
          <Text variant="rowTitle" color="onBrand">
            {t('paywall.name')}
          </Text>
          <Text variant="detail" color="onBrand">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-right" color="onBrand" />
      </View>
    </Touchable>
  );
}
