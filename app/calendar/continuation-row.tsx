import { memo, type ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { getTimePart, getWeekday } from '@/lib/domain/dates';
import type { Occurrence } from '@/lib/domain/occurrences';

import { useAppointmentText } from './appointment-text';
import { OccurrenceCard } from './occurrence-card';

/** An overnight occurrence on its second day. */
export const ContinuationRow = memo(function ContinuationRow(occurrence: Occurrence): ReactElement {
  const { t, formatTime, formatWeekday } = useFormatter();
  const { title } = useAppointmentText(occurrence.appointment);
  const isCancelled = occurrence.appointment.status === 'cancelled';
  // A no-break space keeps `2:00 AM` on one line.
  const formatUnbrokenTime = (at: string): string => formatTime(getTimePart(at)).replace(' ', '\u00a0');
  const times = t('calendar.continuation', {
    weekday: formatWeekday(getWeekday(occurrence.date), 'short'),
    start: formatUnbrokenTime(occurrence.startAt),
    end: formatUnbrokenTime(occurrence.endAt),
  });
  const statusSuffix = isCancelled ? `, ${t('calendar.statuses.cancelled')}` : '';

  return (
    <OccurrenceCard
      occurrence={occurrence}
      title={`${title} ${times}`}
      label={`${title} ${times}${statusSuffix}`}
    >
      <Icon name="weather-night" size={16} color="muted" />
      <Text variant="detail" color="muted" className={isCancelled ? 'flex-1 line-through' : 'flex-1'}>
        <Text variant="detailStrong" color="muted">
          {title}
        </Text>{' '}
        {times}
      </Text>
    </OccurrenceCard>
  );
});
