import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/pickers/option-sheet';
import { ListRow } from '@/components/ui/list-row';
import { REMINDER_MINUTE_OPTIONS } from '@/constants/limits';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

import type { DraftFieldProps } from './use-appointment-form';

export function ReminderField({ draft, onChange }: DraftFieldProps): ReactElement {
  const { t } = useFormatter();
  const { openPicker } = useOverlays();
  const title = t('calendar.reminder.label');
  const formatOffset = (minutes: typeof draft.reminderMinutes): string =>
    minutes === null ? t('common.none') : t(`calendar.reminder.before${minutes}`);

  function pickOffset(): void {
    openPicker(
      <OptionSheet
        title={title}
        options={[null, ...REMINDER_MINUTE_OPTIONS].map((value) => ({ value, title: formatOffset(value) }))}
        value={draft.reminderMinutes}
        onSelect={(reminderMinutes) => onChange({ reminderMinutes })}
      />,
    );
  }

  return (
    <ListRow
      variant="field"
      icon="bell-outline"
      title={title}
      value={formatOffset(draft.reminderMinutes)}
      onPress={pickOffset}
    />
  );
}
