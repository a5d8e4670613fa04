import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import type { SheetParams } from '@/constants/routes';
import { useAppState, useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { type ClientProfile, createClientFormSchema, toClientFormValues } from '@/lib/domain/client-form';
import { isDuplicateName } from '@/lib/domain/client-suggestions';
import { findRecord } from '@/lib/domain/collection';
import { saveClient } from '@/lib/store/client-actions';

import { BirthdayField } from './birthday-field';
import type { ClientFormFieldProps } from './client-form-control';
import { DrinksField, TopicsField } from './tag-fields';

function DuplicateNameNotice({
  control,
  ownId,
}: ClientFormFieldProps & { ownId: string }): ReactElement | null {
  const { t } = useFormatter();
  const name = useWatch({ control, name: 'name' });
  const clients = useAppState((state) => state.dataset.clients);
  if (!isDuplicateName(clients, name, ownId)) return null;
  return <Notice tone="warning" message={t('clients.fields.duplicateName')} />;
}

export function ClientEditorSheet({ clientId }: SheetParams['ClientEditor']): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const today = useToday();
  const [client] = useState(() => findRecord(store.state.getState().dataset.clients, clientId));
  const [id] = useState(() => client?.id ?? store.services.random.createId());
  const resolver = useMemo(() => zodResolver(createClientFormSchema(today)), [today]);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: toClientFormValues(client),
  });

  async function saveProfile(profile: ClientProfile): Promise<void> {
    if (reportResult(await saveClient(store, id, profile), { message: t('clients.saved') })) close();
  }

  return (
    <Sheet
      title={t(client ? 'clients.edit' : 'clients.new')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveProfile)()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('clients.fields.name')}
        autoCapitalize="words"
        autoFocus={!client}
      />
      <DuplicateNameNotice control={control} ownId={id} />
      <FormTextField
        control={control}
        name="phoneticName"
        label={t('clients.fields.phoneticName')}
        placeholder={t('clients.fields.phoneticNameHint')}
        autoCapitalize="none"
      />
      <BirthdayField control={control} />
      <DrinksField control={control} />
      <TopicsField control={control} />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('clients.fields.phoneNumber')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="warningNote"
        label={t('clients.fields.warningNote')}
        placeholder={t('clients.fields.warningNotePlaceholder')}
        multiline
      />
    </Sheet>
  );
}
