import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { MonthSwitcher } from '@/components/pickers/month-switcher';
import { Divider } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { EARNING_KINDS } from '@/constants/record-kinds';
import { useAppState, useFormatter, useLocalNow } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { sumByKind } from '@/lib/domain/earnings';
import { findGoal, getGoalPace, getRemainingTime } from '@/lib/domain/goals';
import { sumAmounts, toHundredths } from '@/lib/domain/money';
import type { EarningEntry } from '@/lib/domain/records';

import { GoalGauge } from './goal-gauge';

interface PaceTextProps {
  month: string;
  total: number;
  goalAmount: number;
}

function PaceText({ month, total, goalAmount }: PaceTextProps): ReactElement {
  const { t, formatAmount } = useFormatter();
  const appointments = useAppState((state) => state.dataset.appointments);
  const repeatRules = useAppState((state) => state.dataset.repeatRules);
  const now = useLocalNow();
  const remainingTime = useMemo(
    () => getRemainingTime({ appointments, repeatRules }, month, now),
    [appointments, repeatRules, month, now],
  );
  const pace = getGoalPace(total, goalAmount, remainingTime);
  return (
    <Text variant="detail" color={pace.kind === 'reached' ? 'success' : 'muted'} className="pb-3 text-center">
      {pace.kind === 'reached'
        ? t('earnings.pace.reached')
        : t(`earnings.pace.${pace.kind}`, { ...pace, amount: formatAmount(pace.amount) })}
    </Text>
  );
}

interface MonthSummaryCardProps {
  month: string;
  entries: EarningEntry[];
  onChangeMonth: (month: string) => void;
}

export function MonthSummaryCard({ month, entries, onChangeMonth }: MonthSummaryCardProps): ReactElement {
  const { t, formatAmount } = useFormatter();
  const { openSheet } = useOverlays();
  const goals = useAppState((state) => state.dataset.goals);
  const goal = findGoal({ goals }, month);
  const goalAmount = goal && toHundredths(goal.amount);
  const total = sumAmounts(entries);
  const totalsByKind = sumByKind(entries);

  return (
    <View className="rounded-chart border border-border bg-surface px-1 pb-3.5 pt-1">
      <MonthSwitcher month={month} onChangeMonth={onChangeMonth} />
      <View className="px-2.5 pt-2">
        <GoalGauge
          total={total}
          goalAmount={goalAmount}
          onEditGoal={() => openSheet('GoalEditor', { month })}
        />
        <View className="pt-2">
          {goalAmount !== undefined && <PaceText month={month} total={total} goalAmount={goalAmount} />}
          <Divider />
        </View>
        <View className="-mx-2.5 pt-3">
          <StatRow
            stats={EARNING_KINDS.map((kind) => ({
              label: t(`earnings.kindTotals.${kind}`),
              value: formatAmount(totalsByKind[kind]),
            }))}
          />
        </View>
      </View>
    </View>
  );
}
