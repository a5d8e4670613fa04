import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/amount-field';
import { Sheet } from '@/components/overlays/sheet';
import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { Button } from '@/components/ui/button';
import { FieldButton } from '@/components/ui/field-button';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { useVenue } from '@/hooks/use-venues';
import { toAmountInput } from '@/lib/domain/amount-input';
import {
  createHourlyRateFormSchema,
  type HourlyRate,
  listHourlyRates,
  listOtherHourlyRates,
  suggestEffectiveDate,
} from '@/lib/domain/hourly-rates';
import { deleteHourlyRate, saveHourlyRate } from '@/lib/store/pay-actions';

export function HourlyRateEditorSheet({
  venueId,
  effectiveDate,
  defaultDate,
}: SheetParams['HourlyRateEditor']): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale, formatDateWithYear } = useFormatter();
  const { openPicker } = useOverlays();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const today = useToday();
  const venue = useVenue(venueId);
  const storedRate = listHourlyRates(venue).find((rate) => rate.effectiveDate === effectiveDate);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createHourlyRateFormSchema(deviceLocale.decimalSeparator, listOtherHourlyRates(venue, effectiveDate)),
    ),
    defaultValues: {
      amount: toAmountInput(storedRate?.amount, deviceLocale.decimalSeparator),
      effectiveDate: effectiveDate ?? defaultDate ?? suggestEffectiveDate(venue, today),
    },
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'effectiveDate' });

  async function saveRate(rate: HourlyRate): Promise<void> {
    if (reportResult(await saveHourlyRate(store, venueId, rate, effectiveDate))) close();
  }

  async function removeRate(rateDate: string): Promise<void> {
    const result = await deleteHourlyRate(store, venueId, rateDate);
    if (reportResult(result, { message: t('pay.rates.deleted'), canUndo: true })) close();
  }

  const dateLabel = t('pay.rates.effectiveDate');
  return (
    <Sheet
      title={t(effectiveDate ? 'pay.rates.edit' : 'pay.rates.new')}
      hasUnsavedChanges={formState.isDirty}
      actions={
        effectiveDate !== undefined && (
          <IconButton
            icon="trash-can-outline"
            label={t('pay.rates.delete')}
            onPress={() => removeRate(effectiveDate)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveRate)()} />}
    >
      <AmountField control={control} name="amount" label={t('pay.rates.amount')} autoFocus={!effectiveDate} />
      <FieldButton
        label={dateLabel}
        value={formatDateWithYear(dateField.value)}
        onPress={() =>
          openPicker(
            <DatePickerSheet title={dateLabel} date={dateField.value} onSelect={dateField.onChange} />,
          )
        }
      />
      <FieldError issue={dateState.error?.message} />
      <Notice message={t(effectiveDate ? 'pay.rates.editHint' : 'pay.rates.hint')} />
    </Sheet>
  );
}
