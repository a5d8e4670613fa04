import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { findRecord } from '@/lib/domain/collection';
import { getMonth, toLocalDateTime } from '@/lib/domain/dates';
import {
  createEntryFields,
  createEntryFormSchema,
  type EntryDraft,
  type EntryFields,
} from '@/lib/domain/earning-form';
import { getEntryDefaults } from '@/lib/domain/entry-defaults';
import type { Occurrence } from '@/lib/domain/occurrences';
import { deleteEntry, saveEntry } from '@/lib/store/earning-actions';

import { EntryFormFields } from './entry-form-fields';
import { useMonthNavigation } from './use-month-navigation';

interface EntryFormProps {
  entryId?: string;
  initialValues: EntryDraft;
  /** The overnight occurrence that supplied `initialValues`. */
  occurrence?: Occurrence;
}

function EntryForm({ entryId, initialValues, occurrence }: EntryFormProps): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const form = useForm({
    resolver: zodResolver(createEntryFormSchema(deviceLocale.decimalSeparator)),
    defaultValues: createEntryFields(initialValues, deviceLocale.decimalSeparator),
  });
  const showMonth = useMonthNavigation();
  const isNew = entryId === undefined;

  /** Resolves whether the entry was stored, and then shows its month on Earnings. */
  async function submitEntry(fields: EntryFields, { canUndo }: { canUndo: boolean }): Promise<boolean> {
    const result = await saveEntry(store, fields, entryId);
    if (!reportResult(result, { message: t('earnings.entry.saved'), canUndo })) return false;
    showMonth(getMonth(fields.date));
    return true;
  }

  async function submitAndClose(fields: EntryFields): Promise<void> {
    if (await submitEntry(fields, { canUndo: true })) close();
  }

  async function submitAndContinue(fields: EntryFields): Promise<void> {
    // A toast with Undo would take the taps meant for the fields below it.
    if (!(await submitEntry(fields, { canUndo: false }))) return;
    form.setFocus('amount');
    form.reset({ ...fields, amount: '', note: '', payoutStatus: 'pending' }, { keepFieldsRef: true });
  }

  async function removeEntry(id: string): Promise<void> {
    if (reportResult(await deleteEntry(store, id), { message: t('earnings.entry.deleted'), canUndo: true }))
      close();
  }

  return (
    <Sheet
      title={t(isNew ? 'earnings.entry.newTitle' : 'earnings.entry.editTitle')}
      hasUnsavedChanges={form.formState.isDirty}
      actions={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            label={t('earnings.entry.delete')}
            onPress={() => removeEntry(entryId)}
          />
        )
      }
      footer={
        <View className="flex-row gap-2">
          {isNew && (
            <Button
              variant="secondary"
              label={t('earnings.entry.saveAndAdd')}
              onPress={() => form.handleSubmit(submitAndContinue)()}
              className="shrink"
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => form.handleSubmit(submitAndClose)()}
            className="grow"
          />
        </View>
      }
    >
      <EntryFormFields form={form} isNew={isNew} occurrence={occurrence} />
    </Sheet>
  );
}

export function EntryEditorSheet({ entryId }: SheetParams['EntryEditor']): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  // Read once, so that the form keeps its values while the clock runs and while it closes after a delete.
  const [formProps] = useState((): EntryFormProps | undefined => {
    const { dataset, now } = store.state.getState();
    if (entryId !== undefined) {
      const entry = findRecord(dataset.earnings, entryId);
      return entry && { entryId, initialValues: entry };
    }
    const { occurrence, ...initialValues } = getEntryDefaults(dataset, toLocalDateTime(now));
    return { initialValues, occurrence };
  });

  if (formProps) return <EntryForm {...formProps} />;
  return (
    <Sheet title={t('earnings.entry.editTitle')}>
      <EmptyState icon="wallet-outline" message={t('earnings.entry.missing')} />
    </Sheet>
  );
}
