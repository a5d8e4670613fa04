import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-app-store';
import { listWeekdays } from '@/lib/domain/month-weeks';

interface WeekdayPickerProps {
  weekdays: number[];
  /** Never receives an empty list: the last selected weekday stays selected. */
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t, deviceLocale, formatWeekday } = useFormatter();

  function toggleWeekday(weekday: number): void {
    if (!weekdays.includes(weekday)) onChange([...weekdays, weekday].sort());
    else if (weekdays.length > 1) onChange(weekdays.filter((other) => other !== weekday));
  }

  return (
    <View role="group" aria-label={t('calendar.repeat.weekdays')} className="-mx-2 flex-row">
      {listWeekdays(deviceLocale.firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            label={formatWeekday(weekday, 'long')}
            onPress={() => toggleWeekday(weekday)}
            className="h-11 flex-1 items-center justify-center"
          >
            <View
              className={clsx(
                'h-[34px] w-[34px] items-center justify-center rounded-full border',
                isSelected ? 'border-primary bg-primary' : 'border-border',
              )}
            >
              <Text
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'foreground'}
                maxFontSizeMultiplier={1.5}
              >
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
