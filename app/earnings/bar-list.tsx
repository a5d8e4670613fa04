import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-app-store';

interface Bar {
  key: string;
  label: string;
  total: number;
  color?: ColorName;
  onPress?: () => void;
}

interface BarListProps {
  bars: Bar[];
  /** The amount that fills a bar, in hundredths. */
  fullAmount: number;
}

const ROW_CLASS_NAME = 'min-h-11 justify-center gap-1.5 py-1';

function BarRow({ bar, fullAmount }: { bar: Bar; fullAmount: number }): ReactElement {
  const { formatAmount } = useFormatter();
  const { label, total, color, onPress } = bar;
  const amount = formatAmount(total);
  const accessibilityLabel = `${label}, ${amount}`;
  const content = (
    <>
      <View className="flex-row items-end gap-3">
        <Text numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <Text variant="rowTitle" isTabular className="max-w-[65%]">
          {amount}
        </Text>
      </View>
      <ProgressBar fraction={total / Math.max(fullAmount, 1)} color={color} />
    </>
  );
  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} className={ROW_CLASS_NAME}>
      {content}
    </View>
  );
}

/** Horizontal bars, each below its name and exact amount. */
export function BarList({ bars, fullAmount }: BarListProps): ReactElement {
  return (
    <View>
      {bars.map((bar) => (
        <BarRow key={bar.key} bar={bar} fullAmount={fullAmount} />
      ))}
    </View>
  );
}
