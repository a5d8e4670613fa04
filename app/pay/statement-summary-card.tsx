import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { PeriodSwitcher } from '@/components/pickers/period-switcher';
import { Badge } from '@/components/ui/badge';
import { Divider } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { addDays, type DateRange, isDateInRange } from '@/lib/domain/dates';
import type { PayStatement } from '@/lib/domain/pay-statement';
import { formatDateRange } from '@/lib/format/pay-text';

interface StatementSummaryCardProps {
  statement: PayStatement;
  range: DateRange;
  /** Any date in `range`. */
  date: string;
  onChangeDate: (date: string) => void;
}

export function StatementSummaryCard({
  statement,
  range,
  date,
  onChangeDate,
}: StatementSummaryCardProps): ReactElement {
  const formatter = useFormatter();
  const { t, formatAmount, formatDuration } = formatter;
  const { openPicker } = useOverlays();
  const isCurrentPeriod = isDateInRange(useToday(), range);
  const { takeHome, takeHomePerHour, workedMinuteCount } = statement;
  const period = formatDateRange(formatter, range);
  return (
    <View className="gap-3 rounded-chart border border-border bg-surface px-2 pb-3.5 pt-1">
      <PeriodSwitcher
        title={period}
        previousLabel={t('pay.previousPeriod')}
        nextLabel={t('pay.nextPeriod')}
        onStep={(step) => onChangeDate(addDays(step < 0 ? range.startDate : range.endDate, step))}
        titleButton={{
          label: t('pay.periodButton', { period }),
          onPress: () =>
            openPicker(<DatePickerSheet title={t('pay.goToDate')} date={date} onSelect={onChangeDate} />),
        }}
      />
      <View accessible className="items-center gap-0.5">
        <Text variant="sectionLabel" color="muted">
          {t('pay.takeHome')}
        </Text>
        <Text variant="hero" isTabular className="max-w-full text-center">
          {formatAmount(takeHome)}
        </Text>
        {isCurrentPeriod && <Badge label={t('pay.inProgress')} />}
      </View>
      <View className="gap-3 px-1.5">
        <Divider />
        <StatRow
          stats={[
            { label: t('pay.hoursWorked'), value: formatDuration(workedMinuteCount) },
            {
              label: t('pay.perHour'),
              value: takeHomePerHour === undefined ? '–' : formatAmount(takeHomePerHour),
            },
          ]}
        />
      </View>
    </View>
  );
}
