import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import type { AppointmentDraft } from '@/lib/domain/appointment-draft';
import { getOccurrenceKey, type Occurrence } from '@/lib/domain/occurrences';
import { findOverlap } from '@/lib/domain/overlap';

import { formatTimeRange, useAppointmentText } from './appointment-text';

interface OverlapNoticeProps {
  draft: AppointmentDraft;
  editedOccurrence?: Occurrence;
}

function OverlapMessage({ overlap }: { overlap: Occurrence }): ReactElement {
  const formatter = useFormatter();
  const { title } = useAppointmentText(overlap.appointment);
  const message = formatter.t('calendar.overlap', {
    name: title,
    date: formatter.formatDay(overlap.date),
    times: formatTimeRange(formatter, overlap),
  });
  useAnnouncement(message);
  return <Notice tone="warning" message={message} />;
}

/** Warns, without blocking, when `draft` conflicts with another appointment. */
export function OverlapNotice({ draft, editedOccurrence }: OverlapNoticeProps): ReactElement | undefined {
  const store = useAppStore();
  // The dataset is the one from before the save, in which the draft cannot overlap its own stored copy.
  const [dataset] = useState(() => store.state.getState().dataset);
  // A repeat is searched over a year ahead, which must not delay the tap that changed it.
  const deferredDraft = useDeferredValue(draft);
  const overlap = useMemo(
    () => findOverlap(dataset, deferredDraft, editedOccurrence && getOccurrenceKey(editedOccurrence)),
    [dataset, deferredDraft, editedOccurrence],
  );
  return overlap && <OverlapMessage overlap={overlap} />;
}
