import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { createDayCountFormSchema, type DayCountSetting } from '@/lib/domain/reminder-settings';
import type { CommitResult } from '@/lib/store/app-store';

const SUGGESTED_DAY_COUNTS: Record<DayCountSetting, number[]> = {
  birthdayLeadDays: [1, 3, 7, 14],
  noContactDays: [14, 30, 60, 90],
};

interface DayCountSheetProps {
  setting: DayCountSetting;
  onSave: (dayCount: number) => Promise<CommitResult>;
}

export function DayCountSheet({ setting, onSave }: DayCountSheetProps): ReactElement {
  const { t } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const storedDayCount = useAppState((state) => state.dataset.settings[setting]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDayCountFormSchema(setting)),
    defaultValues: { dayCount: String(storedDayCount) },
  });
  const { field } = useController({ control, name: 'dayCount' });

  async function saveDayCount({ dayCount }: { dayCount: number }): Promise<void> {
    if (reportResult(await onSave(dayCount))) close();
  }

  return (
    <Sheet
      title={t(`reminders.${setting}.title`)}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveDayCount)()} />}
    >
      <FormTextField
        control={control}
        name="dayCount"
        label={t(`reminders.${setting}.label`)}
        hint={t(`reminders.${setting}.hint`)}
        inputMode="numeric"
        selectTextOnFocus
        isPublic
        isLarge
      />
      <ChipGroup
        label={t('reminders.suggestions')}
        options={SUGGESTED_DAY_COUNTS[setting].map((count) => ({
          value: String(count),
          label: t('reminders.dayCount', { count }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Sheet>
  );
}
