import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { MonthGrid } from '@/components/pickers/month-grid';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { getMonth } from '@/lib/domain/dates';

import { useMarksGetter } from './use-agenda';

interface CalendarHeaderProps {
  selectedDate: string;
  appointmentCount: number;
  /** Undefined selects today, whichever date that becomes. */
  onSelectDate: (date: string | undefined) => void;
}

/** The month grid and the heading of the day list. It owns the visible month, so a switch leaves the list alone. */
export const CalendarHeader = memo(function CalendarHeader({
  selectedDate,
  appointmentCount,
  onSelectDate,
}: CalendarHeaderProps): ReactElement {
  const { t, formatDay } = useFormatter();
  const today = useToday();
  const [view, setView] = useState({ selectedDate, month: getMonth(selectedDate) });
  if (view.selectedDate !== selectedDate) setView({ selectedDate, month: getMonth(selectedDate) });
  const getMarks = useMarksGetter();
  const selectedDates = useMemo(() => [selectedDate], [selectedDate]);
  const isToday = selectedDate === today;

  function selectToday(): void {
    setView({ selectedDate, month: getMonth(today) });
    onSelectDate(undefined);
  }

  return (
    <View>
      <View className="rounded-card border border-border bg-surface px-1 pb-1.5">
        <MonthGrid
          month={view.month}
          onChangeMonth={(month) => setView({ selectedDate, month })}
          selectedDates={selectedDates}
          onSelectDate={onSelectDate}
          onSelectToday={selectToday}
          getMarks={getMarks}
        />
      </View>
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2">
        <Text role="heading" variant="title" className="grow">
          {isToday ? t('calendar.todayHeading', { date: formatDay(today) }) : formatDay(selectedDate)}
        </Text>
        {isToday && view.month === getMonth(today) ? (
          appointmentCount > 0 && (
            <Text variant="detail" color="muted">
              {t('calendar.count', { count: appointmentCount })}
            </Text>
          )
        ) : (
          <Chip
            icon="calendar-today"
            label={t('common.today')}
            accessibilityLabel={t('calendar.goToToday')}
            onPress={selectToday}
          />
        )}
      </View>
    </View>
  );
});
