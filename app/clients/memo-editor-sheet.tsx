import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { findRecord } from '@/lib/domain/collection';
import { toLocalDate } from '@/lib/domain/dates';
import { memoFormSchema, type MemoFormValues } from '@/lib/domain/memos';
import { deleteMemo, saveMemo } from '@/lib/store/client-actions';

export function MemoEditorSheet({ clientId, memoId }: SheetParams['MemoEditor']): ReactElement {
  const store = useAppStore();
  const { t, formatDay } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [memo] = useState(() => findRecord(store.state.getState().dataset.memos, memoId));
  const [id] = useState(() => memo?.id ?? store.services.random.createId());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(memoFormSchema),
    defaultValues: { text: memo?.text ?? '' },
  });

  async function saveText({ text }: MemoFormValues): Promise<void> {
    const result = await saveMemo(store, { id, clientId, text });
    if (reportResult(result, { message: t('clients.memos.saved') })) close();
  }

  async function removeMemo(): Promise<void> {
    if (reportResult(await deleteMemo(store, id), { message: t('clients.memos.deleted'), canUndo: true }))
      close();
  }

  return (
    <Sheet
      title={t(memo ? 'clients.memos.edit' : 'clients.memos.new')}
      hasUnsavedChanges={formState.isDirty}
      actions={
        memo && <IconButton icon="trash-can-outline" label={t('clients.memos.delete')} onPress={removeMemo} />
      }
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveText)()} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('clients.memos.text')}
        placeholder={t('clients.memos.placeholder')}
        hint={memo && t('clients.memos.writtenOn', { date: formatDay(toLocalDate(new Date(memo.at))) })}
        multiline
        numberOfLines={6}
        autoFocus={!memo}
      />
    </Sheet>
  );
}
