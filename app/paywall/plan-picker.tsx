import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ProductId } from '@/constants/products';
import { useFormatter } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import { getAnnualSavingPercent, listPurchasableProducts } from '@/lib/domain/products';

import { BuyButton } from './buy-button';
import { PlanOption } from './plan-option';
import type { Checkout } from './use-checkout';
import { useProducts } from './use-products';

interface PlanPickerProps {
  checkout: Checkout;
  /** Drawn directly above the button, where the user is looking. */
  notice: ReactNode;
}

export function PlanPicker({ checkout, notice }: PlanPickerProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { result, retry } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();

  const isSubscriber = checkout.plan !== undefined;
  const products = result.status === 'loaded' ? listPurchasableProducts(result.products, isSubscriber) : [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products.at(0);

  return (
    <>
      {isSubscriber && <SectionLabel title={t('paywall.switchToLifetime')} />}
      {result.status === 'loading' && (
        <Card className="min-h-[208px] items-center justify-center gap-3">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="muted">{t('paywall.loadingPrices')}</Text>
        </Card>
      )}
      {result.status === 'unreachable' && (
        <Card>
          <EmptyState
            icon="cloud-off-outline"
            iconColor="warning"
            title={t('paywall.unreachable.title')}
            message={t('paywall.unreachable.message')}
          >
            <Button
              label={t('common.retry')}
              size="inline"
              icon="refresh"
              className="min-w-32"
              onPress={retry}
            />
          </EmptyState>
        </Card>
      )}
      {selectedProduct && (
        <View role="radiogroup" aria-label={t('paywall.choosePlan')} className="gap-2">
          {products.map((product) => (
            <PlanOption
              key={product.id}
              product={product}
              savingPercent={product.type === 'annual' ? getAnnualSavingPercent(products) : 0}
              isSelected={product === selectedProduct}
              isDisabled={checkout.activeTask !== undefined && product !== selectedProduct}
              onPress={() => setSelectedId(product.id)}
            />
          ))}
        </View>
      )}
      {selectedProduct && isSubscriber && <Notice tone="warning" message={t('paywall.lifetimeWarning')} />}
      {notice}
      {selectedProduct && <BuyButton product={selectedProduct} checkout={checkout} />}
    </>
  );
}
