import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { getMonth } from '@/lib/domain/dates';

import { MonthGrid } from './month-grid';

interface DatePickerSheetProps {
  title: string;
  date: string | undefined;
  onSelect: (date: string) => void;
  /** For an optional date: a button that removes it. */
  clearButton?: { label: string; onPress: () => void };
}

export function DatePickerSheet({ title, date, onSelect, clearButton }: DatePickerSheetProps): ReactElement {
  const today = useToday();
  const close = useCloseLayer();
  const [month, setMonth] = useState(getMonth(date ?? today));

  function selectDate(selectedDate: string): void {
    onSelect(selectedDate);
    close();
  }

  function clearDate(): void {
    clearButton?.onPress();
    close();
  }

  return (
    <Sheet
      title={title}
      footer={clearButton && <Button variant="secondary" label={clearButton.label} onPress={clearDate} />}
    >
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        selectedDates={date ? [date] : []}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}
