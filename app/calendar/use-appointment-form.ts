import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useAppStore } from '@/hooks/use-app-store';
import { getTypeDefaults } from '@/lib/domain/appointment-defaults';
import {
  type AppointmentDraft,
  createDraftSchema,
  getEndTimeAfterMove,
  getWeekdaysAfterMove,
} from '@/lib/domain/appointment-draft';

type DraftPatch = Partial<AppointmentDraft>;

export interface DraftFieldProps {
  /** The current values with an empty note, so that typing re-renders the note field alone. */
  draft: AppointmentDraft;
  onChange: (patch: DraftPatch) => void;
}

interface AppointmentForm extends DraftFieldProps {
  form: UseFormReturn<AppointmentDraft>;
}

export function useAppointmentForm(original: AppointmentDraft, isNew: boolean): AppointmentForm {
  const store = useAppStore();
  const [resolver] = useState(() => zodResolver(createDraftSchema(original)));
  const form = useForm({ defaultValues: original, resolver });
  const draft = useWatch({
    control: form.control,
    compute: (values: AppointmentDraft) => ({ ...values, note: '' }),
  });
  const chosenValuesRef = useRef<DraftPatch>({});

  /** Returns the values that follow from `patch`. A default never replaces a value that the user chose. */
  function getDependentValues({ type, date, startTime }: DraftPatch): DraftPatch {
    const current = form.getValues();
    const chosen = chosenValuesRef.current;
    if (date) return { weekdays: getWeekdaysAfterMove(current, date) };
    if (startTime && !chosen.endTime) return { endTime: getEndTimeAfterMove(current, startTime) };
    if (!type || !isNew) return {};

    const defaults = getTypeDefaults(store.state.getState().dataset, type);
    const times = chosen.startTime || chosen.endTime ? current : defaults;
    const { venueId, reminderMinutes } = { ...defaults, ...chosen };
    return { startTime: times.startTime, endTime: times.endTime, venueId, reminderMinutes };
  }

  function changeDraft(patch: DraftPatch): void {
    form.setValues({ ...getDependentValues(patch), ...patch }, { shouldDirty: true });
    Object.assign(chosenValuesRef.current, patch);
    void form.trigger('untilDate');
  }

  return { form, draft, onChange: changeDraft };
}
