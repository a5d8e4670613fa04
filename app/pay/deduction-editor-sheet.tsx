import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AmountField } from '@/components/amount-field';
import { DateRow } from '@/components/date-row';
import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { VenueField } from '@/components/venue-field';
import { DEDUCTION_KINDS } from '@/constants/record-kinds';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { toAmountInput } from '@/lib/domain/amount-input';
import { findRecord } from '@/lib/domain/collection';
import { createDeductionFormSchema, type DeductionValues } from '@/lib/domain/deductions';
import { deleteDeduction, saveDeduction } from '@/lib/store/pay-actions';

import { DEDUCTION_ICONS } from './deduction-icons';

export function DeductionEditorSheet({
  deductionId,
  venueId,
  date,
}: SheetParams['DeductionEditor']): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const today = useToday();
  const [deduction] = useState(() => findRecord(store.state.getState().dataset.deductions, deductionId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDeductionFormSchema(deviceLocale.decimalSeparator)),
    defaultValues: {
      kind: deduction?.kind ?? DEDUCTION_KINDS[0],
      amount: toAmountInput(deduction?.amount, deviceLocale.decimalSeparator),
      date: deduction?.date ?? date ?? today,
      // A form treats an undefined value as unset and falls back to the default, so no venue is null.
      venueId: (deduction ? deduction.venueId : venueId) ?? null,
      note: deduction?.note ?? '',
    },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: venueField } = useController({ control, name: 'venueId' });

  async function saveValues(values: DeductionValues): Promise<void> {
    if (
      reportResult(await saveDeduction(store, deduction?.id, values), { message: t('pay.deductions.saved') })
    )
      close();
  }

  async function removeDeduction(id: string): Promise<void> {
    const result = await deleteDeduction(store, id);
    if (reportResult(result, { message: t('pay.deductions.deleted'), canUndo: true })) close();
  }

  return (
    <Sheet
      title={t(deduction ? 'pay.deductions.edit' : 'pay.deductions.new')}
      hasUnsavedChanges={formState.isDirty}
      actions={
        deduction && (
          <IconButton
            icon="trash-can-outline"
            label={t('pay.deductions.delete')}
            onPress={() => removeDeduction(deduction.id)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveValues)()} />}
    >
      <ChipGroup
        label={t('pay.deductions.kind')}
        options={DEDUCTION_KINDS.map((kind) => ({
          value: kind,
          label: t(`pay.deductions.kinds.${kind}`),
          icon: DEDUCTION_ICONS[kind],
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <AmountField control={control} name="amount" label={t('amount.label')} autoFocus={!deduction} />
      <ListCard>
        <DateRow date={dateField.value} onChange={dateField.onChange} />
        <VenueField
          venueId={venueField.value ?? undefined}
          onChange={(id) => venueField.onChange(id ?? null)}
        />
      </ListCard>
      <FormTextField control={control} name="note" label={t('common.note')} multiline />
    </Sheet>
  );
}
