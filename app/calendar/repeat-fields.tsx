import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { DatePickerSheet } from '@/components/pickers/date-picker-sheet';
import { OptionSheet } from '@/components/pickers/option-sheet';
import { FieldError } from '@/components/ui/field-error';
import { ListRow } from '@/components/ui/list-row';
import { WEEK_COUNT_OPTIONS } from '@/constants/appointment-types';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { type AppointmentDraft, isRepeating } from '@/lib/domain/appointment-draft';
import { getWeekday } from '@/lib/domain/dates';

import { formatInterval } from './appointment-text';
import type { DraftFieldProps } from './use-appointment-form';
import { WeekdayPicker } from './weekday-picker';

interface RepeatFieldsProps extends DraftFieldProps {
  control: Control<AppointmentDraft>;
}

export function RepeatFields({ draft, onChange, control }: RepeatFieldsProps): ReactElement {
  // Read here and not in the editor, because every submit publishes the errors and would render all of it.
  const issue = useFormState({ control }).errors.untilDate?.message;
  const { t, formatDay } = useFormatter();
  const { openPicker } = useOverlays();
  const interval = isRepeating(draft) ? draft.intervalWeeks : null;
  const formatRepeat = (weekCount: number | null): string =>
    weekCount === null ? t('calendar.repeat.never') : formatInterval(t, weekCount);

  function changeInterval(intervalWeeks: number | null): void {
    if (intervalWeeks === null) return onChange({ weekdays: [] });
    onChange({ intervalWeeks, weekdays: isRepeating(draft) ? draft.weekdays : [getWeekday(draft.date)] });
  }

  function pickInterval(): void {
    const options = [null, ...WEEK_COUNT_OPTIONS].map((value) => ({ value, title: formatRepeat(value) }));
    openPicker(
      <OptionSheet
        title={t('calendar.repeat.label')}
        options={options}
        value={interval}
        onSelect={changeInterval}
      />,
    );
  }

  function pickEndDate(): void {
    openPicker(
      <DatePickerSheet
        title={t('calendar.repeat.endDate')}
        date={draft.untilDate ?? draft.date}
        onSelect={(untilDate) => onChange({ untilDate })}
        clearButton={{ label: t('calendar.repeat.noEndDate'), onPress: () => onChange({ untilDate: null }) }}
      />,
    );
  }

  return (
    <View>
      <ListRow
        variant="field"
        icon="repeat"
        title={t('calendar.repeat.label')}
        value={formatRepeat(interval)}
        onPress={pickInterval}
      />
      {isRepeating(draft) && (
        <View className={issue ? 'pb-3' : ''}>
          <WeekdayPicker weekdays={draft.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
          <ListRow
            variant="field"
            icon="calendar-end-outline"
            title={t('calendar.repeat.endDate')}
            value={draft.untilDate === null ? t('calendar.repeat.noEndDate') : formatDay(draft.untilDate)}
            onPress={pickEndDate}
          />
          <FieldError issue={issue} />
        </View>
      )}
    </View>
  );
}
