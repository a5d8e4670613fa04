import { type RouteProp, useNavigation, useRoute, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { LIST_CONTENT_STYLE, Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/icon-button';
import { List, type ListRef, SHORT_DRAW_DISTANCE } from '@/components/ui/list';
import type { TabParams } from '@/constants/routes';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { type AgendaItem, countAppointments } from '@/lib/domain/agenda';

import { AppointmentRow } from './appointment-row';
import { CalendarHeader } from './calendar-header';
import { ContinuationRow } from './continuation-row';
import { EmptyDay } from './empty-day';
import { useAgenda } from './use-agenda';

const NO_ITEMS: AgendaItem[] = [];

function renderItem({ item: { occurrence, isContinuation } }: { item: AgendaItem }): ReactElement {
  const Row = isContinuation ? ContinuationRow : AppointmentRow;
  // Spread, so that the memoized row compares values and not the occurrence, which each save recalculates.
  return <Row {...occurrence} />;
}

function getItemKey({ occurrence }: AgendaItem): string {
  return `${occurrence.appointment.id}/${occurrence.date}`;
}

function getItemType({ isContinuation }: AgendaItem): string {
  return isContinuation ? 'continuation' : 'appointment';
}

export function CalendarScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Calendar'>>();
  const { openSheet } = useOverlays();
  const today = useToday();
  const listRef = useRef<ListRef<AgendaItem>>(null);
  useScrollToTop(listRef);

  // Without a date the selection follows today. New route parameters replace the user's selection.
  const [selection, setSelection] = useState({ params, date: params?.date });
  if (selection.params !== params) setSelection({ params, date: params?.date });
  const selectDate = useCallback((date?: string) => setSelection((current) => ({ ...current, date })), []);
  const selectedDate = selection.date ?? today;
  const items = useAgenda({ startDate: selectedDate, endDate: selectedDate }).get(selectedDate) ?? NO_ITEMS;

  useEffect(() => {
    if (params?.appointmentId) openSheet('AppointmentEditor', { ...params, revealsSavedDate: true });
  }, [params, openSheet]);

  const actions = (
    <>
      <IconButton
        icon="bell-outline"
        label={t('calendar.reminders')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <IconButton
        icon="plus"
        variant="filled"
        label={t('calendar.add')}
        onPress={() => openSheet('AppointmentEditor', { date: selectedDate, revealsSavedDate: true })}
      />
    </>
  );

  return (
    <Screen isTab hasOwnList title={t('tabs.Calendar')} actions={actions}>
      <List
        ref={listRef}
        data={items}
        drawDistance={SHORT_DRAW_DISTANCE}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <CalendarHeader
            selectedDate={selectedDate}
            appointmentCount={countAppointments(items)}
            onSelectDate={selectDate}
          />
        }
        ListEmptyComponent={EmptyDay}
      />
    </Screen>
  );
}
