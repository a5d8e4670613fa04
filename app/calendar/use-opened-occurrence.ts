import { useState } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { findRecord } from '@/lib/domain/collection';
import { getDatePart } from '@/lib/domain/dates';
import { findOccurrence, type Occurrence, type OccurrenceKey } from '@/lib/domain/occurrences';

/**
 * Returns the occurrence as it was when the sheet opened, so that the sheet stays intact while it closes after
 * its own save or delete. Without `date`, it is the one on the appointment's start date.
 */
export function useOpenedOccurrence({ appointmentId, date }: Partial<OccurrenceKey>): Occurrence | undefined {
  const store = useAppStore();
  const [occurrence] = useState(() => {
    const { dataset } = store.state.getState();
    const appointment = findRecord(dataset.appointments, appointmentId);
    return (
      appointment &&
      findOccurrence(dataset, {
        appointmentId: appointment.id,
        date: date ?? getDatePart(appointment.startAt),
      })
    );
  });
  return occurrence;
}
