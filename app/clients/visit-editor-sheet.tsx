import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField } from '@/components/amount-field';
import { DateField } from '@/components/date-field';
import { Sheet } from '@/components/overlays/sheet';
import { TimeField } from '@/components/time-field';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { VenueField } from '@/components/venue-field';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { findRecord } from '@/lib/domain/collection';
import { toLocalDateTime } from '@/lib/domain/dates';
import { getDefaultVenueId } from '@/lib/domain/venues';
import { createVisitFormSchema, toVisitFormValues, type VisitDetails } from '@/lib/domain/visit-form';
import { deleteVisit, saveVisit } from '@/lib/store/client-actions';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function VisitEditorSheet({ clientId, visitId }: SheetParams['VisitEditor']): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [{ dataset, now }] = useState(store.state.getState);
  const visit = findRecord(dataset.visits, visitId);
  const [id] = useState(() => visit?.id ?? store.services.random.createId());
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createVisitFormSchema(useToday(), deviceLocale.decimalSeparator)),
    defaultValues: toVisitFormValues(
      visit ?? { at: toLocalDateTime(now), venueId: getDefaultVenueId(dataset) },
      deviceLocale.decimalSeparator,
    ),
  });
  const [date, time, venueId] = useWatch({ control, name: ['date', 'time', 'venueId'] });

  async function saveDetails(details: VisitDetails): Promise<void> {
    const result = await saveVisit(store, { id, clientId, ...details });
    if (reportResult(result, { message: t('clients.visits.saved') })) close();
  }

  async function removeVisit(): Promise<void> {
    if (reportResult(await deleteVisit(store, id), { message: t('clients.visits.deleted'), canUndo: true }))
      close();
  }

  return (
    <Sheet
      title={t(visit ? 'clients.visits.edit' : 'clients.visits.new')}
      hasUnsavedChanges={formState.isDirty}
      actions={
        visit && (
          <IconButton icon="trash-can-outline" label={t('clients.visits.delete')} onPress={removeVisit} />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveDetails)()} />}
    >
      <View className="flex-row gap-2">
        <DateField
          label={t('common.date')}
          date={date}
          onChange={(value) => setValue('date', value, SET_VALUE_OPTIONS)}
        />
        <TimeField
          label={t('clients.visits.time')}
          time={time}
          onChange={(value) => setValue('time', value, SET_VALUE_OPTIONS)}
        />
      </View>
      <FieldError issue={formState.errors.date?.message} />
      <ListCard>
        <VenueField
          venueId={venueId ?? undefined}
          onChange={(value) => setValue('venueId', value ?? null, SET_VALUE_OPTIONS)}
        />
      </ListCard>
      <AmountField
        control={control}
        name="spent"
        label={t('clients.visits.spent')}
        hint={t('clients.visits.spentHint')}
      />
    </Sheet>
  );
}
