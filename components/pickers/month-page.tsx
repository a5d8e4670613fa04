import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter, useToday } from '@/hooks/use-app-store';
import { listMonthWeeks } from '@/lib/domain/month-weeks';

import { DayCell, type DayMarks } from './day-cell';

const styles = StyleSheet.create({ hidden: { display: 'none' } });

/** Returns the marks of each marked date in `month`. */
export type MarksGetter = (month: string) => ReadonlyMap<string, DayMarks>;

export interface MonthPageProps {
  month: string;
  isVisible: boolean;
  selectedDates: readonly string[];
  /** Keep the identity of both functions stable, so that a selection re-renders two cells only. */
  onSelectDate: (date: string) => void;
  getMarks?: MarksGetter;
  isMultiSelect?: boolean;
}

/** The weeks of one month. */
export function MonthPage({
  month,
  isVisible,
  selectedDates,
  onSelectDate,
  getMarks,
  isMultiSelect,
}: MonthPageProps): ReactElement {
  const { deviceLocale, formatFullDate } = useFormatter();
  const today = useToday();
  const marksByDate = useMemo(() => getMarks?.(month), [getMarks, month]);

  const weekRows = useMemo(
    () =>
      listMonthWeeks(month, deviceLocale.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} className="flex-1 border-2 border-transparent" />
            ) : (
              <DayCell
                key={dayIndex}
                date={date}
                dateLabel={formatFullDate(date)}
                marks={marksByDate?.get(date)}
                role={isMultiSelect ? 'checkbox' : 'radio'}
                isSelected={selectedDates.includes(date)}
                isToday={date === today}
                onSelect={onSelectDate}
              />
            ),
          )}
        </View>
      )),
    [month, deviceLocale, formatFullDate, marksByDate, isMultiSelect, selectedDates, today, onSelectDate],
  );

  return (
    <View aria-hidden={!isVisible} collapsable={false} style={!isVisible && styles.hidden}>
      {weekRows}
    </View>
  );
}
