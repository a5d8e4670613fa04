import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DateField } from '@/components/date-field';
import { TimeField } from '@/components/time-field';
import { useFormatter } from '@/hooks/use-app-store';
import { createTimeSpan } from '@/lib/domain/occurrences';

import { SpanDuration } from './span-duration';
import type { DraftFieldProps } from './use-appointment-form';

/** The width of the two time fields at the default text size. */
const TIME_FIELDS_WIDTHS = { clock24: 152, clock12: 200 };

export function DateTimeFields({ draft, onChange }: DraftFieldProps): ReactElement {
  const { t, deviceLocale } = useFormatter();
  // Without a basis, Yoga measures a row of growing children at the full width, so it would always wrap.
  const { fontScale } = useWindowDimensions();
  const flexBasis = TIME_FIELDS_WIDTHS[deviceLocale.uses24HourClock ? 'clock24' : 'clock12'] * fontScale;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <DateField label={t('common.date')} date={draft.date} onChange={(date) => onChange({ date })} />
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
