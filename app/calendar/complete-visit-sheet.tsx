import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from '@/components/amount-field';
import { Sheet } from '@/components/overlays/sheet';
import { OvernightNotice } from '@/components/overnight-notice';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { SwitchRow } from '@/components/ui/list-row';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { findPreviousDayShift } from '@/lib/domain/entry-defaults';
import { getOccurrenceKey, type Occurrence } from '@/lib/domain/occurrences';
import {
  createCompletionInput,
  createVisitCompletionSchema,
  type VisitCompletion,
} from '@/lib/domain/visit-completion';
import { completeVisit } from '@/lib/store/appointment-actions';

import { MissingAppointmentSheet } from './missing-appointment-sheet';
import { OccurrenceSummary } from './occurrence-summary';
import { RebookingPicker } from './rebooking-picker';
import { ShiftSummary } from './shift-summary';
import { useOpenedOccurrence } from './use-opened-occurrence';

export function CompleteVisitSheet(key: SheetParams['CompleteVisit']): ReactElement {
  const occurrence = useOpenedOccurrence(key);
  return occurrence ? <CompletionForm occurrence={occurrence} /> : <MissingAppointmentSheet />;
}

function CompletionForm({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [formOptions] = useState(() => ({
    defaultValues: createCompletionInput(
      store.state.getState().dataset,
      occurrence,
      deviceLocale.decimalSeparator,
    ),
    resolver: zodResolver(createVisitCompletionSchema(deviceLocale.decimalSeparator)),
  }));
  const { control, handleSubmit, formState } = useForm(formOptions);
  const [previousDayShift] = useState(() =>
    findPreviousDayShift(store.state.getState().dataset, {
      ...occurrence.appointment,
      startAt: occurrence.startAt,
    }),
  );

  const { type, clientId, status } = occurrence.appointment;
  const isShift = type === 'shift';
  const hasClient = clientId !== undefined;
  const isDone = status === 'done';
  const titleKey = hasClient ? 'visitTitle' : 'otherTitle';
  const amountProps = { control, inputMode: 'decimal', placeholder: '0' } as const;

  async function saveCompletion(completion: VisitCompletion): Promise<void> {
    const result = await completeVisit(store, getOccurrenceKey(occurrence), completion);
    const message = t(isDone ? 'calendar.completion.updated' : 'calendar.completion.saved');
    if (reportResult(result, { message, canUndo: true })) close();
  }

  return (
    <Sheet
      title={t(`calendar.completion.${isShift ? 'shiftTitle' : titleKey}`)}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={t(isDone ? 'common.save' : 'calendar.completion.submit')}
          onPress={() => handleSubmit(saveCompletion)()}
        />
      }
    >
      <OccurrenceSummary occurrence={occurrence} />
      {previousDayShift && <OvernightNotice occurrence={previousDayShift} />}
      {isShift && (
        <Controller
          control={control}
          name="endTime"
          render={({ field }) => (
            <ShiftSummary shift={occurrence} endTime={field.value} onChangeEndTime={field.onChange} />
          )}
        />
      )}
      <AmountField
        control={control}
        name="sales"
        label={t(hasClient ? 'calendar.completion.spent' : 'earnings.kinds.sales')}
        autoFocus={hasClient && !isShift && !isDone}
      />
      <View className="flex-row gap-2">
        <FormTextField {...amountProps} name="tip" label={t('earnings.kinds.tip')} className="flex-1" />
        <FormTextField
          {...amountProps}
          name="commission"
          label={t('earnings.kinds.commission')}
          className="flex-1"
        />
      </View>
      {hasClient && (
        <FormTextField
          control={control}
          name="memo"
          label={t('calendar.completion.memo')}
          placeholder={t('calendar.completion.memoPlaceholder')}
          multiline
        />
      )}
      {!isShift && (
        <Controller
          control={control}
          name="rebookingWeeks"
          render={({ field: { value, onChange } }) => (
            <View className="gap-2">
              <SwitchRow
                variant="field"
                icon="calendar-refresh-outline"
                title={t('calendar.rebooking.title')}
                isSelected={value !== null}
                onPress={() => onChange(value === null ? 1 : null)}
              />
              {value !== null && (
                <RebookingPicker occurrence={occurrence} weekCount={value} onChange={onChange} />
              )}
            </View>
          )}
        />
      )}
    </Sheet>
  );
}
