import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { AmountField } from '@/components/amount-field';
import { ClientField } from '@/components/client-field';
import { DateRow } from '@/components/date-row';
import { OvernightNotice } from '@/components/overnight-notice';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { SwitchRow } from '@/components/ui/list-row';
import { VenueField } from '@/components/venue-field';
import { EARNING_KINDS, type EarningKind } from '@/constants/record-kinds';
import { useFormatter } from '@/hooks/use-app-store';
import type { EntryFields } from '@/lib/domain/earning-form';
import type { Occurrence } from '@/lib/domain/occurrences';

interface EntryFormFieldsProps {
  form: UseFormReturn<EntryFields>;
  isNew: boolean;
  occurrence: Occurrence | undefined;
}

export function EntryFormFields({ form, isNew, occurrence }: EntryFormFieldsProps): ReactElement {
  const { t } = useFormatter();
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const date = useController({ control, name: 'date' }).field;
  const venueId = useController({ control, name: 'venueId' }).field;
  const clientId = useController({ control, name: 'clientId' }).field;
  const payoutStatus = useController({ control, name: 'payoutStatus' }).field;

  function selectKind(value: EarningKind): void {
    kind.onChange(value);
    if (form.getValues('amount') === '') form.setFocus('amount');
  }

  return (
    <>
      <ChipGroup
        label={t('earnings.entry.kind')}
        options={EARNING_KINDS.map((value) => ({ value, label: t(`earnings.kinds.${value}`) }))}
        value={kind.value}
        onChange={selectKind}
      />
      <AmountField control={control} name="amount" label={t('amount.label')} autoFocus={isNew} />
      {occurrence?.date === date.value && <OvernightNotice occurrence={occurrence} />}
      <ListCard>
        {kind.value === 'commission' && (
          <SwitchRow
            variant="field"
            icon="cash-check"
            title={t('earnings.payoutStatuses.paid')}
            subtitle={t('earnings.entry.paidHint')}
            isSelected={payoutStatus.value === 'paid'}
            onPress={() => payoutStatus.onChange(payoutStatus.value === 'paid' ? 'pending' : 'paid')}
          />
        )}
        <DateRow date={date.value} onChange={date.onChange} />
        <VenueField venueId={venueId.value ?? undefined} onChange={(id) => venueId.onChange(id ?? null)} />
        <ClientField
          clientId={clientId.value ?? undefined}
          onChange={(id) => clientId.onChange(id ?? null)}
        />
      </ListCard>
      <FormTextField control={control} name="note" label={t('common.note')} multiline />
    </>
  );
}
