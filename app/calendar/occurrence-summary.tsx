import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { useFormatter } from '@/hooks/use-app-store';
import type { Occurrence } from '@/lib/domain/occurrences';

import { DETAIL_SEPARATOR, formatTimeRange, useAppointmentText } from './appointment-text';

/** Tells which occurrence a sheet is about. */
export function OccurrenceSummary({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const formatter = useFormatter();
  const { title, details } = useAppointmentText(occurrence.appointment);
  const { icon, hue } = APPOINTMENT_TYPE_STYLES[occurrence.appointment.type];
  const dateAndTimes = [formatter.formatDay(occurrence.date), formatTimeRange(formatter, occurrence)];
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile name={icon} color={hue} size={44} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {[...dateAndTimes, ...details].join(DETAIL_SEPARATOR)}
        </Text>
      </View>
    </View>
  );
}
