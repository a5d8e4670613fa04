import type { TFunction } from 'i18next';
import { useCallback, useMemo } from 'react';

import type { DayMarks } from '@/components/pickers/day-cell';
import type { MarksGetter } from '@/components/pickers/month-page';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import {
  type Agenda,
  type AgendaItem,
  countAppointments,
  createAgenda,
  omitCancelled,
} from '@/lib/domain/agenda';
import { memoizeByIdentity } from '@/lib/domain/collection';
import { type DateRange, getMonthRange } from '@/lib/domain/dates';

const getMarksCache = memoizeByIdentity((_t: TFunction) => new Map<string, DayMarks>());

/** Equal marks are one object, so that a save re-renders only the day cells that it changes. */
function getDayMarks(t: TFunction, items: AgendaItem[]): DayMarks {
  const dots = items.map(({ occurrence, isContinuation }) => ({
    hue: APPOINTMENT_TYPE_STYLES[occurrence.appointment.type].hue,
    isHollow: isContinuation,
  }));
  const cache = getMarksCache(t);
  const cacheKey = JSON.stringify(dots);
  const cachedMarks = cache.get(cacheKey);
  if (cachedMarks) return cachedMarks;

  const count = countAppointments(items);
  const phrases = [
    count > 0 && t('calendar.count', { count }),
    count < items.length && t('calendar.continuesFromDayBefore'),
  ];
  const marks = { dots, description: phrases.filter(Boolean).join(', ') };
  cache.set(cacheKey, marks);
  return marks;
}

export function useAgenda({ startDate, endDate }: DateRange): Agenda {
  const appointments = useAppState((state) => state.dataset.appointments);
  const repeatRules = useAppState((state) => state.dataset.repeatRules);
  return useMemo(
    () => createAgenda({ appointments, repeatRules }, { startDate, endDate }),
    [appointments, repeatRules, startDate, endDate],
  );
}

/** A cancelled appointment has no dot. */
export function useMarksGetter(): MarksGetter {
  const { t } = useFormatter();
  const appointments = useAppState((state) => state.dataset.appointments);
  const repeatRules = useAppState((state) => state.dataset.repeatRules);
  return useCallback(
    (month) => {
      const marksByDate = new Map<string, DayMarks>();
      for (const [date, items] of createAgenda({ appointments, repeatRules }, getMonthRange(month))) {
        const activeItems = omitCancelled(items);
        if (activeItems.length > 0) marksByDate.set(date, getDayMarks(t, activeItems));
      }
      return marksByDate;
    },
    [appointments, repeatRules, t],
  );
}
