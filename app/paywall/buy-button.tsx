import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import type { Product } from '@/lib/domain/products';

import type { Checkout } from './use-checkout';

function describeOffer(
  t: TFunction,
  { type, displayPrice, trialDayCount }: Product,
): { label: string; terms: string } {
  if (type === 'lifetime')
    return { label: t('paywall.buyLifetime'), terms: t('paywall.renewal.lifetime', { price: displayPrice }) };
  const price = t(`paywall.prices.${type}`, { price: displayPrice });
  return trialDayCount
    ? { label: t('paywall.startTrial'), terms: t('paywall.renewal.trial', { price, count: trialDayCount }) }
    : { label: t('paywall.subscribe'), terms: t('paywall.renewal.subscription', { price }) };
}

/** The button, with the terms of what it buys. */
export function BuyButton({ product, checkout }: { product: Product; checkout: Checkout }): ReactElement {
  const { t } = useFormatter();
  const { label, terms } = describeOffer(t, product);
  const isPurchasing = checkout.activeTask === 'purchase';
  return (
    <View className="gap-2.5">
      <Button
        label={isPurchasing ? t('paywall.purchasing') : label}
        isLoading={isPurchasing}
        isDisabled={checkout.activeTask !== undefined}
        onPress={() => checkout.buyProduct(product.id)}
      />
      <Text variant="caption" color="muted" className="text-center">
        {terms}
      </Text>
    </View>
  );
}
