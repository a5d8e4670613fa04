import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BirthdayBadge } from '@/components/birthday-badge';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppState, useFormatter, useToday } from '@/hooks/use-app-store';
import { getNextBirthday } from '@/lib/domain/birthdays';
import { findRecord } from '@/lib/domain/collection';
import { getTimePart } from '@/lib/domain/dates';
import { endsOnNextDay, type Occurrence } from '@/lib/domain/occurrences';
import { formatBirthdayCountdown } from '@/lib/format/birthday-text';

import {
  DETAIL_SEPARATOR,
  formatInterval,
  formatSpanDuration,
  formatTimeRange,
  useAppointmentText,
} from './appointment-text';
import { OccurrenceCard } from './occurrence-card';

export const AppointmentRow = memo(function AppointmentRow(occurrence: Occurrence): ReactElement {
  const formatter = useFormatter();
  const { t, deviceLocale, formatTime, formatPrivateText } = formatter;
  const { appointment, startAt, endAt } = occurrence;
  const { client, title, details } = useAppointmentText(appointment);
  const today = useToday();
  const rule = useAppState(({ dataset }) => findRecord(dataset.repeatRules, appointment.repeatRuleId));

  const isOvernight = endsOnNextDay(occurrence);
  const isPlanned = appointment.status === 'planned';
  const isCancelled = appointment.status === 'cancelled';
  const hasReminder = isPlanned && appointment.reminderMinutes !== undefined;
  // The countdown runs from today, so it would mislead on a past date or on one after the birthday.
  const isBeforeBirthday =
    isPlanned &&
    client?.birthday !== undefined &&
    occurrence.date >= today &&
    occurrence.date <= getNextBirthday(client.birthday, today);
  const birthdayCountdown = isBeforeBirthday && formatBirthdayCountdown(t, client.birthday, today);
  const note = formatPrivateText(appointment.note);
  const detailParts = [
    ...details,
    (!client || isOvernight) && formatSpanDuration(formatter, occurrence),
    rule && formatInterval(t, rule.intervalWeeks),
  ].filter(Boolean);
  const labelParts = [
    title,
    formatTimeRange(formatter, occurrence),
    isOvernight && t('calendar.nextDay'),
    ...detailParts,
    !isPlanned && t(`calendar.statuses.${appointment.status}`),
    birthdayCountdown && t('clients.birthday.description', { when: birthdayCountdown }),
    hasReminder && t('calendar.hasReminder'),
    note,
  ].filter(Boolean);

  return (
    <OccurrenceCard occurrence={occurrence} title={title} label={labelParts.join(', ')}>
      <View
        className={clsx('gap-0.5 self-start', deviceLocale.uses24HourClock ? 'min-w-11' : 'min-w-[74px]')}
      >
        <Text
          variant="rowTitle"
          color={isCancelled ? 'muted' : 'foreground'}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {formatTime(getTimePart(startAt))}
        </Text>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={1.3} isTabular>
          {formatTime(getTimePart(endAt))}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text
            variant="rowTitle"
            color={isCancelled ? 'muted' : 'foreground'}
            numberOfLines={2}
            className={isCancelled ? 'shrink grow line-through' : 'shrink grow'}
          >
            {title}
          </Text>
          {hasReminder && <Icon name="bell-outline" size={16} color="muted" />}
          {isCancelled && <Badge label={t('calendar.statuses.cancelled')} color="slate" />}
          {isBeforeBirthday && <BirthdayBadge client={client} />}
          {isOvernight && <Badge label={t('calendar.nextDay')} />}
        </View>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {detailParts.join(DETAIL_SEPARATOR)}
        </Text>
        {note !== '' && (
          <Text variant="detail" color="muted" numberOfLines={1} className="italic">
            {note}
          </Text>
        )}
      </View>
    </OccurrenceCard>
  );
});
