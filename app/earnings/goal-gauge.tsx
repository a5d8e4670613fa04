import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text, type TextProps } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-app-store';
import { getGoalPercent } from '@/lib/domain/goals';

import { GaugeArc } from './gauge-arc';

/** Amounts are in hundredths. */
interface GoalGaugeProps {
  total: number;
  goalAmount: number | undefined;
  onEditGoal: () => void;
}

/** Returns the largest type in which `totalText` fits inside the arc. */
function getTotalVariant(totalText: string): TextProps['variant'] {
  if (totalText.length <= 8) return 'hero';
  return totalText.length <= 12 ? 'figure' : 'title';
}

export function GoalGauge({ total, goalAmount, onEditGoal }: GoalGaugeProps): ReactElement {
  const { t, formatAmount } = useFormatter();
  const totalText = formatAmount(total);
  const goal =
    goalAmount === undefined
      ? undefined
      : { text: formatAmount(goalAmount), percent: getGoalPercent(total, goalAmount) };
  const editLabel = t(goal ? 'earnings.goal.edit' : 'earnings.goal.create');

  return (
    <View className="items-center pt-10">
      <View aria-hidden className="absolute top-0">
        <GaugeArc fraction={(goal?.percent ?? 0) / 100} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={
          goal
            ? t('earnings.totalOfGoal', { total: totalText, goal: goal.text })
            : t('earnings.total', { total: totalText })
        }
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={goal?.percent}
        className="min-h-[62px] max-w-[200px] items-center justify-end"
      >
        {goal && (
          <Badge
            label={t('earnings.percent', { percent: goal.percent })}
            icon={goal.percent === 100 ? 'check-bold' : undefined}
          />
        )}
        <View className="min-h-10 justify-center">
          <Text variant={getTotalVariant(totalText)} isTabular numberOfLines={1} adjustsFontSizeToFit>
            {totalText}
          </Text>
        </View>
      </View>
      <Touchable
        label={editLabel}
        onPress={onEditGoal}
        className="-mt-2 min-h-11 max-w-[204px] flex-row flex-wrap content-center justify-center gap-x-2 px-1 pt-0.5"
      >
        {goal && (
          <Text variant="detail" color="muted" isTabular>
            {t('earnings.goal.of', { goal: goal.text })}
          </Text>
        )}
        <Text variant="detailStrong" color="primary">
          {editLabel}
        </Text>
      </Touchable>
    </View>
  );
}
