import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-app-store';
import type { Product } from '@/lib/domain/products';

interface PlanOptionProps {
  product: Product;
  /** 0 shows no badge. */
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** The billed price is the most prominent text, as both stores require. It is public, so it is never masked. */
export function PlanOption({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useFormatter();
  const { type, displayPrice, trialDayCount } = product;
  const name = t(`paywall.plans.${type}`);
  const detail = trialDayCount ? t('paywall.trial', { days: trialDayCount }) : t(`paywall.billing.${type}`);
  const saving = savingPercent > 0 ? t('paywall.saving', { percent: savingPercent }) : undefined;
  const price = t(`paywall.prices.${type}`, { price: displayPrice });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, price, detail, saving].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-card bg-surface',
        isSelected ? 'border-2 border-primary px-[13px] py-[9px]' : 'border border-border px-3.5 py-2.5',
      )}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'primary' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="rowTitle">{name}</Text>
          {saving && <Badge label={saving} />}
        </View>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </View>
      <View className="max-w-[50%] items-end">
        <Text variant="figure" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {displayPrice}
        </Text>
        <Text variant="caption" color="muted">
          {t(`paywall.periods.${type}`)}
        </Text>
      </View>
    </Touchable>
  );
}
