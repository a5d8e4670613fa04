import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { FieldButton } from '@/components/ui/field-button';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { createTimeSpan } from '@/lib/domain/occurrences';

import { SpanDuration } from './span-duration';
import { TimeField } from './time-field';
import type { DraftFieldProps } from './use-appointment-form';

export function DateTimeFields({ draft, onChange }: DraftFieldProps): ReactElement {
  const { t, formatDay } = useFormatter();
  const { openPicker } = useOverlays();

  function pickDate(): void {
    openPicker(
      <DatePickerSheet title={t('common.date')} date={draft.date} onSelect={(date) => onChange({ date })} />,
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <FieldButton
          label={t('common.date')}
          value={formatDay(draft.date)}
          className="grow"
          onPress={pickDate}
        />
        <View className="grow-[2] flex-row gap-2">
          <TimeField
            label={t('calendar.editor.start')}
            time={draft.startTime}
            onChange={(startTime) => onChange({ startTime })}
          />
          <TimeField
            label={t('calendar.editor.end')}
            time={draft.endTime}
            onChange={(endTime) => onChange({ endTime })}
          />
        </View>
      </View>
      <SpanDuration span={createTimeSpan(draft.date, draft.startTime, draft.endTime)} />
    </View>
  );
}
