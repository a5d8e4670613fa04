import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { FieldButton } from '@/components/ui/field-button';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { createTimeSpan } from '@/lib/domain/occurrences';

import { SpanDuration } from './span-duration';
import { TimeField } from './time-field';
import type { DraftFieldProps } from './use-appointment-form';

/** The width of the two time fields at the default text size. */
const TIME_FIELDS_WIDTHS = { clock24: 152, clock12: 200 };

export function DateTimeFields({ draft, onChange }: DraftFieldProps): ReactElement {
  const { t, deviceLocale, formatDay } = useFormatter();
  const { openPicker } = useOverlays();
  // Without a basis, Yoga measures a row of growing children at the full width, so it would always wrap.
  const { fontScale } = useWindowDimensions();
  const flexBasis = TIME_FIELDS_WIDTHS[deviceLocale.uses24HourClock ? 'clock24' : 'clock12'] * fontScale;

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
        <View className="shrink grow-[2] flex-row gap-2" style={{ flexBasis }}>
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
