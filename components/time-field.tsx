import type { ReactElement } from 'react';

import { TimePickerSheet } from '@/components/pickers/time-picker-sheet';
import { FieldButton } from '@/components/ui/field-button';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

interface TimeFieldProps {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatter();
  const { openPicker } = useOverlays();
  return (
    <FieldButton
      label={label}
      value={formatTime(time)}
      className="grow"
      onPress={() => openPicker(<TimePickerSheet title={label} time={time} onSelect={onChange} />)}
    />
  );
}
