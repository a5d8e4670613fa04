import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { addMonths } from '@/lib/domain/dates';

import { MonthPickerSheet } from './month-picker-sheet';
import { PeriodSwitcher } from './period-switcher';

interface MonthSwitcherProps {
  month: string;
  onChangeMonth: (month: string) => void;
  onSelectToday?: () => void;
}

/** Steps through months. Tapping the title jumps to any month or to today. */
export function MonthSwitcher({ month, onChangeMonth, onSelectToday }: MonthSwitcherProps): ReactElement {
  const { t, formatMonth } = useFormatter();
  const { openPicker } = useOverlays();
  const title = formatMonth(month);
  return (
    <PeriodSwitcher
      title={title}
      previousLabel={t('picker.previousMonth')}
      nextLabel={t('picker.nextMonth')}
      onStep={(step) => onChangeMonth(addMonths(month, step))}
      titleButton={{
        label: t('picker.monthButton', { month: title }),
        onPress: () =>
          openPicker(
            <MonthPickerSheet month={month} onSelect={onChangeMonth} onSelectToday={onSelectToday} />,
          ),
      }}
    />
  );
}
