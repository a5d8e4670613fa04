import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { addMonths } from '@/lib/domain/dates';
import { listWeekdays } from '@/lib/domain/month-weeks';

import { MonthPage, type MonthPageProps } from './month-page';
import { MonthSwitcher } from './month-switcher';

const SWIPE_DISTANCE = 48;

interface MonthGridProps extends Omit<MonthPageProps, 'isVisible'> {
  onChangeMonth: (month: string) => void;
  onSelectToday?: () => void;
}

export function MonthGrid({
  month,
  onChangeMonth,
  onSelectToday,
  getMarks,
  ...pageProps
}: MonthGridProps): ReactElement {
  const { deviceLocale, formatWeekday } = useFormatter();
  // The neighbouring months render hidden and at low priority, so that a switch only has to reveal one.
  const deferredMonth = useDeferredValue<string | null>(month, null);
  const deferredGetMarks = useDeferredValue(getMarks);
  const preparedMonths =
    deferredMonth === null ? [] : [-1, 0, 1].map((step) => addMonths(deferredMonth, step));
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
        <View collapsable={false}>
          {[...new Set([month, ...preparedMonths])].sort().map((pageMonth) => (
            <MonthPage
              key={pageMonth}
              month={pageMonth}
              isVisible={pageMonth === month}
              getMarks={pageMonth === month ? getMarks : deferredGetMarks}
              {...pageProps}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
