import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

/** Without Premium it has a crown and opens the paywall. */
export function AnalyticsButton(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (
    <View>
      <IconButton
        icon="chart-bar"
        label={t(isPremium ? 'analytics.title' : 'analytics.lockedLabel')}
        onPress={() =>
          isPremium ? navigation.navigate('Analytics') : openSheet('Paywall', { reason: 'analytics' })
        }
      />
      {!isPremium && (
        <View
          className="absolute right-0 top-0 h-[18px] w-[18px] items-center justify-center rounded-full border border-border bg-surface"
          style={{ pointerEvents: 'none' }}
        >
          <Icon name="crown" size={12} color="warning" />
        </View>
      )}
    </View>
  );
}
