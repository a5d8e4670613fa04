import { type ReactElement, useCallback, useState } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { MonthGrid } from '@/components/pickers/month-grid';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useHasDrawnFirstFrame } from '@/hooks/use-has-drawn-first-frame';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { getMonth } from '@/lib/domain/dates';
import { copyOccurrence } from '@/lib/store/appointment-actions';

import { DETAIL_SEPARATOR } from './appointment-text';
import { MissingAppointmentSheet } from './missing-appointment-sheet';
import { OccurrenceSummary } from './occurrence-summary';
import { useMarksGetter } from './use-agenda';
import { useOpenedOccurrence } from './use-opened-occurrence';

export function CopyAppointmentSheet(key: SheetParams['CopyAppointment']): ReactElement {
  const store = useAppStore();
  const { t, formatDate } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const occurrence = useOpenedOccurrence(key);
  const [month, setMonth] = useState(getMonth(key.date));
  const [dates, setDates] = useState<string[]>([]);
  const getMarks = useMarksGetter();
  // The sheet starts sliding in before the dots have rendered.
  const hasDrawnFirstFrame = useHasDrawnFirstFrame();
  const toggleDate = useCallback((date: string) => {
    setDates((current) =>
      current.includes(date) ? current.filter((other) => other !== date) : [...current, date].sort(),
    );
  }, []);
  if (!occurrence) return <MissingAppointmentSheet />;

  const count = dates.length;
  const saveCopies = async (): Promise<void> => {
    const result = await copyOccurrence(store, occurrence, dates);
    if (reportResult(result, { message: t('calendar.copy.copied', { count }), canUndo: true })) close();
  };

  return (
    <Sheet
      title={t('calendar.copy.title')}
      hasUnsavedChanges={count > 0}
      footer={
        <Button
          label={count === 0 ? t('calendar.copy.chooseDates') : t('calendar.copy.submit', { count })}
          isDisabled={count === 0}
          onPress={saveCopies}
        />
      }
    >
      <OccurrenceSummary occurrence={occurrence} />
      <MonthGrid
        isMultiSelect
        month={month}
        onChangeMonth={setMonth}
        selectedDates={dates}
        onSelectDate={toggleDate}
        getMarks={hasDrawnFirstFrame ? getMarks : undefined}
      />
      {/* One line, so that the grid does not move under the finger as dates are added. */}
      <Text variant="detail" color="muted" numberOfLines={1} className="text-center">
        {count === 0 ? t('calendar.copy.hint') : dates.map(formatDate).join(DETAIL_SEPARATOR)}
      </Text>
    </Sheet>
  );
}
