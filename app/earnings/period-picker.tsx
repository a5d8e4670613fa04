import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodSwitcher } from '@/components/pickers/period-switcher';
import { ChipGroup } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-app-store';
import type { AnalyticsPeriod } from '@/lib/domain/analytics';
import { addMonths } from '@/lib/domain/dates';

const MONTH_COUNT_OPTIONS = [3, 6, 12];

interface PeriodPickerProps {
  period: AnalyticsPeriod;
  onChange: (period: AnalyticsPeriod) => void;
}

/** The period moves one month at a time, so that it can match any quarter or tax year. */
export function PeriodPicker({
  period: { endMonth, monthCount },
  onChange,
}: PeriodPickerProps): ReactElement {
  const { t, formatShortMonth } = useFormatter();
  const formatMonthAndYear = (month: string): string =>
    t('analytics.monthAndYear', { month: formatShortMonth(month), year: month.slice(2, 4) });
  return (
    <View className="-mb-2">
      <ChipGroup
        label={t('analytics.period')}
        options={MONTH_COUNT_OPTIONS.map((count) => ({
          value: count,
          label: t('analytics.monthCount', { count }),
        }))}
        value={monthCount}
        onChange={(count) => onChange({ endMonth, monthCount: count })}
      />
      <PeriodSwitcher
        title={t('analytics.range', {
          start: formatMonthAndYear(addMonths(endMonth, 1 - monthCount)),
          end: formatMonthAndYear(endMonth),
        })}
        previousLabel={t('picker.previousMonth')}
        nextLabel={t('picker.nextMonth')}
        onStep={(step) => onChange({ endMonth: addMonths(endMonth, step), monthCount })}
      />
    </View>
  );
}
