import type { TFunction } from 'i18next';

import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { findRecord } from '@/lib/domain/collection';
import { countElapsedMinutes, getTimePart } from '@/lib/domain/dates';
import type { TimeSpan } from '@/lib/domain/occurrences';
import type { Appointment, Client } from '@/lib/domain/records';
import type { Formatter } from '@/lib/format/formatter';

interface AppointmentText {
  client: Client | undefined;
  /** The client's name, or the type when there is no client. */
  title: string;
  /** The type, unless it is the title, and the venue. */
  details: string[];
}

export const DETAIL_SEPARATOR = ' · ';

/** Names are already masked in discreet mode. */
export function useAppointmentText({ type, clientId, venueId }: Appointment): AppointmentText {
  const { t, formatClientName, formatPrivateText } = useFormatter();
  const client = useAppState(({ dataset }) => findRecord(dataset.clients, clientId));
  const venue = useAppState(({ dataset }) => findRecord(dataset.venues, venueId));
  const typeName = t(`calendar.types.${type}`);
  const venueDetails = venue ? [formatPrivateText(venue.name)] : [];
  return client
    ? { client, title: formatClientName(client.name), details: [typeName, ...venueDetails] }
    : { client, title: typeName, details: venueDetails };
}

export function formatTimeRange({ t, formatTime }: Formatter, { startAt, endAt }: TimeSpan): string {
  return t('calendar.timeRange', {
    start: formatTime(getTimePart(startAt)),
    end: formatTime(getTimePart(endAt)),
  });
}

export function formatSpanDuration({ formatDuration }: Formatter, { startAt, endAt }: TimeSpan): string {
  return formatDuration(countElapsedMinutes(startAt, endAt));
}

export function formatInterval(t: TFunction, weekCount = 1): string {
  return weekCount === 1 ? t('calendar.repeat.weekly') : t('calendar.repeat.everyWeeks', { weekCount });
}
