import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { getMonth, listMonths } from '@/lib/domain/dates';

import { OptionGrid } from './option-grid';
import { PeriodSwitcher } from './period-switcher';

interface MonthPickerSheetProps {
  month: string;
  onSelect: (month: string) => void;
  /** Called after `onSelect` when the user chose Today. */
  onSelectToday?: () => void;
}

export function MonthPickerSheet({ month, onSelect, onSelectToday }: MonthPickerSheetProps): ReactElement {
  const { t, formatMonth, formatShortMonth } = useFormatter();
  const today = useToday();
  const close = useCloseLayer();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const options = listMonths({ startDate: `${year}-01-01`, endDate: `${year}-12-31` }).map((value) => ({
    value,
    text: formatShortMonth(value),
    label: formatMonth(value),
  }));

  function selectMonth(selectedMonth: string): void {
    onSelect(selectedMonth);
    close();
  }

  function selectToday(): void {
    selectMonth(getMonth(today));
    onSelectToday?.();
  }

  return (
    <Sheet
      title={t('picker.chooseMonth')}
      footer={
        <Button variant="secondary" icon="calendar-today" label={t('common.today')} onPress={selectToday} />
      }
    >
      <PeriodSwitcher
        title={String(year)}
        previousLabel={t('picker.previousYear')}
        nextLabel={t('picker.nextYear')}
        onStep={(step) => setYear(year + step)}
      />
      <OptionGrid options={options} columnCount={4} value={month} onChange={selectMonth} />
    </Sheet>
  );
}
