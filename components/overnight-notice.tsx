import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-app-store';
import { getTimePart } from '@/lib/domain/dates';
import type { Occurrence } from '@/lib/domain/occurrences';

/** Says that a form's amounts take the start date of the overnight `occurrence`. */
export function OvernightNotice({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t, formatDay, formatTime } = useFormatter();
  return (
    <Notice
      icon="weather-night"
      title={t('earnings.entry.overnightTitle', { day: formatDay(occurrence.date) })}
      message={t('earnings.entry.overnightMessage', {
        type: t(`calendar.types.${occurrence.appointment.type}`),
        startTime: formatTime(getTimePart(occurrence.startAt)),
        endTime: formatTime(getTimePart(occurrence.endAt)),
      })}
    />
  );
}
