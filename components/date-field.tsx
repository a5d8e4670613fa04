import type { ReactElement } from 'react';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { FieldButton } from '@/components/ui/field-button';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

interface DateFieldProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

export function DateField({ label, date, onChange }: DateFieldProps): ReactElement {
  const { formatDay } = useFormatter();
  const { openPicker } = useOverlays();
  return (
    <FieldButton
      label={label}
      value={formatDay(date)}
      className="grow"
      onPress={() => openPicker(<DatePickerSheet title={label} date={date} onSelect={onChange} />)}
    />
  );
}
