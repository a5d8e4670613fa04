import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { addMonths } from '@/lib/domain/dates';
import { listMonthWeeks, listWeekdays } from '@/lib/domain/month-weeks';

import { DayCell, type DayMarks } from './day-cell';
import { MonthSwitcher } from './month-switcher';

const SWIPE_DISTANCE = 48;

interface MonthGridProps {
  month: string;
  onChangeMonth: (month: string) => void;
  selectedDates: readonly string[];
  /** Keep its identity stable, so that a selection re-renders two cells only. */
  onSelectDate: (date: string) => void;
  onSelectToday?: () => void;
  marksByDate?: ReadonlyMap<string, DayMarks>;
  isMultiSelect?: boolean;
}

export function MonthGrid({
  month,
  onChangeMonth,
  selectedDates,
  onSelectDate,
  onSelectToday,
  marksByDate,
  isMultiSelect,
}: MonthGridProps): ReactElement {
  const { deviceLocale, formatFullDate, formatWeekday } = useFormatter();
  const today = useToday();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onChangeMonth(addMonths(month, translationX < 0 ? 1 : -1));
    });

  return (
    <View>
      <MonthSwitcher month={month} onChangeMonth={onChangeMonth} onSelectToday={onSelectToday} />
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(deviceLocale.firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="badge"
            color="muted"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        {/* Cells are keyed by position, so that a month switch updates them and mounts almost none. */}
        <View collapsable={false}>
          {listMonthWeeks(month, deviceLocale.firstWeekday).map((week, weekIndex) => (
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
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
