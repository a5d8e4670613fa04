import type { ReactElement } from 'react';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

interface DateRowProps {
  date: string;
  onChange: (date: string) => void;
}

/** A form row, for a `ListCard`, that opens the date picker. */
export function DateRow({ date, onChange }: DateRowProps): ReactElement {
  const { t, formatDay } = useFormatter();
  const { openPicker } = useOverlays();
  return (
    <ListRow
      variant="field"
      icon="calendar-outline"
      title={t('common.date')}
      value={formatDay(date)}
      onPress={() => openPicker(<DatePickerSheet title={t('common.date')} date={date} onSelect={onChange} />)}
    />
  );
}
