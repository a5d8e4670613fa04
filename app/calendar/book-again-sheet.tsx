import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { createRebookingDraft } from '@/lib/domain/appointment-copies';
import { findLatestClientOccurrence } from '@/lib/domain/client-history';
import { addAppointment } from '@/lib/store/appointment-actions';

import { AppointmentEditorSheet } from './appointment-editor-sheet';
import { OccurrenceSummary } from './occurrence-summary';
import { RebookingPicker } from './rebooking-picker';

/** Repeats the client's latest appointment. A client without one gets the editor. */
export function BookAgainSheet({ clientId }: SheetParams['BookAgain']): ReactElement {
  const store = useAppStore();
  const { t, formatDay } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const today = useToday();
  const [latest] = useState(() =>
    findLatestClientOccurrence(store.state.getState().dataset, clientId, today),
  );
  const [weekCount, setWeekCount] = useState(1);
  if (!latest) return <AppointmentEditorSheet clientId={clientId} />;

  const draft = createRebookingDraft(latest, weekCount, today);
  const date = formatDay(draft.date);

  async function saveBooking(): Promise<void> {
    const result = await addAppointment(store, draft);
    if (reportResult(result, { message: t('calendar.rebooking.booked', { date }), canUndo: true })) close();
  }

  return (
    <Sheet
      title={t('calendar.rebooking.title')}
      footer={<Button label={t('calendar.rebooking.submit', { date })} onPress={saveBooking} />}
    >
      <OccurrenceSummary occurrence={latest} />
      <RebookingPicker occurrence={latest} weekCount={weekCount} onChange={setWeekCount} />
    </Sheet>
  );
}
