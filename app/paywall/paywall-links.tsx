import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

import type { Checkout } from './use-checkout';

export function PaywallLinks({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <View className="-mt-2 flex-row flex-wrap justify-center">
      <Button
        label={t('paywall.restore')}
        variant="link"
        size="inline"
        isLoading={checkout.activeTask === 'restore'}
        isDisabled={checkout.activeTask !== undefined}
        onPress={checkout.restorePurchases}
      />
      {(['terms', 'privacy'] as const).map((document) => (
        <Button
          key={document}
          label={t(`legal.${document}.link`)}
          variant="quiet"
          size="inline"
          onPress={() => openSheet('Legal', { document })}
        />
      ))}
    </View>
  );
}
