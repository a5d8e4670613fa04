import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AmountField } from '@/components/amount-field';
import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { toAmountInput } from '@/lib/domain/amount-input';
import { createGoalFormSchema, type GoalFields } from '@/lib/domain/earning-form';
import { findGoal } from '@/lib/domain/goals';
import { deleteGoal, saveGoal } from '@/lib/store/earning-actions';

export function GoalEditorSheet({ month }: SheetParams['GoalEditor']): ReactElement {
  const store = useAppStore();
  const { t, deviceLocale, formatMonth } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [goal] = useState(() => findGoal(store.state.getState().dataset, month));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createGoalFormSchema(deviceLocale.decimalSeparator)),
    defaultValues: { amount: toAmountInput(goal?.amount, deviceLocale.decimalSeparator) },
  });

  async function submitGoal({ amount }: GoalFields): Promise<void> {
    if (reportResult(await saveGoal(store, month, amount), { message: t('earnings.goal.saved') })) close();
  }

  async function removeGoal(): Promise<void> {
    if (reportResult(await deleteGoal(store, month), { message: t('earnings.goal.removed'), canUndo: true }))
      close();
  }

  return (
    <Sheet
      title={t('earnings.goal.title', { month: formatMonth(month) })}
      hasUnsavedChanges={formState.isDirty}
      actions={
        goal?.month === month && (
          <IconButton icon="trash-can-outline" label={t('earnings.goal.remove')} onPress={removeGoal} />
        )
      }
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(submitGoal)()} />}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('earnings.goal.label')}
        hint={t('earnings.goal.hint')}
        autoFocus
      />
    </Sheet>
  );
}
