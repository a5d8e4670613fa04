import { type ReactElement, useMemo } from 'react';

import { OptionGrid } from '@/components/pickers/option-grid';
import { WEEK_COUNT_OPTIONS } from '@/constants/appointment-types';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { createRebookingDraft, getRebookingDate } from '@/lib/domain/appointment-copies';
import type { Occurrence } from '@/lib/domain/occurrences';

import { OverlapNotice } from './overlap-notice';

interface RebookingPickerProps {
  occurrence: Occurrence;
  weekCount: number;
  onChange: (weekCount: number) => void;
}

/** Picks the week in which `occurrence` is booked again, and warns when that time is taken. */
export function RebookingPicker({ occurrence, weekCount, onChange }: RebookingPickerProps): ReactElement {
  const { t, formatMonthAndDay } = useFormatter();
  const today = useToday();
  const options = WEEK_COUNT_OPTIONS.map((value) => {
    const weeks = t('calendar.rebooking.weeks', { count: value });
    const date = formatMonthAndDay(getRebookingDate(occurrence.date, value, today));
    return { value, text: `${weeks}\n${date}`, label: `${weeks}, ${date}` };
  });
  const draft = useMemo(
    () => createRebookingDraft(occurrence, weekCount, today),
    [occurrence, weekCount, today],
  );
  return (
    <>
      <OptionGrid options={options} columnCount={4} value={weekCount} onChange={onChange} />
      <OverlapNotice draft={draft} />
    </>
  );
}
