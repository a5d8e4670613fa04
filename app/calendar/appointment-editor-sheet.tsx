import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ClientField } from '@/components/client-field';
import { ClientSummary } from '@/components/client-summary';
import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { VenueField } from '@/components/venue-field';
import { APPOINTMENT_STATUSES } from '@/constants/record-kinds';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { createNewDraft } from '@/lib/domain/appointment-defaults';
import { type AppointmentDraft, createDraft } from '@/lib/domain/appointment-draft';
import { findRecord } from '@/lib/domain/collection';
import { getOccurrenceKey, type Occurrence } from '@/lib/domain/occurrences';

import { DateTimeFields } from './date-time-fields';
import { MissingAppointmentSheet } from './missing-appointment-sheet';
import { OverlapNotice } from './overlap-notice';
import { ReminderField } from './reminder-field';
import { RepeatFields } from './repeat-fields';
import { TypeField } from './type-field';
import { useAppointmentActions } from './use-appointment-actions';
import { useAppointmentForm } from './use-appointment-form';
import { useOpenedOccurrence } from './use-opened-occurrence';

type EditorParams = SheetParams['AppointmentEditor'];

export function AppointmentEditorSheet(params: EditorParams): ReactElement {
  const occurrence = useOpenedOccurrence(params);
  if (params.appointmentId !== undefined && !occurrence) return <MissingAppointmentSheet />;
  return <AppointmentEditor {...params} occurrence={occurrence} />;
}

function AppointmentEditor({
  occurrence,
  date,
  clientId,
  revealsSavedDate,
}: EditorParams & { occurrence?: Occurrence }): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const close = useCloseLayer();
  const today = useToday();
  const { addDraft, saveEdit, confirmDelete } = useAppointmentActions();
  const [original] = useState(() => {
    const { dataset } = store.state.getState();
    if (!occurrence) return createNewDraft(dataset, date ?? today, clientId);
    return createDraft(occurrence, findRecord(dataset.repeatRules, occurrence.appointment.repeatRuleId));
  });
  const { form, ...fieldProps } = useAppointmentForm(original, !occurrence);
  const { draft, onChange } = fieldProps;
  const { isDirty } = form.formState;
  // The summary may be scrolled out of view when a client is chosen, so the field then shows the warning.
  const isClientChanged = draft.clientId !== original.clientId;

  async function saveDraft(values: AppointmentDraft): Promise<void> {
    if (occurrence && !isDirty) return close();
    const isSaved = await (occurrence ? saveEdit(occurrence, original, values) : addDraft(values));
    if (!isSaved) return;
    close();
    if (revealsSavedDate && values.date !== original.date) {
      navigation.navigate('Tabs', { screen: 'Calendar', params: { date: values.date } }, { pop: true });
    }
  }

  async function deleteAndClose(deleted: Occurrence): Promise<void> {
    if (await confirmDelete(deleted)) close();
  }

  function startCopy(source: Occurrence): void {
    close();
    openSheet('CopyAppointment', getOccurrenceKey(source));
  }

  // A copy is made of what is stored, so Copy is disabled while there are unsaved edits.
  const footer = (
    <View className="flex-row gap-2">
      {occurrence && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('calendar.copy.button')}
          accessibilityLabel={t('calendar.copy.title')}
          isDisabled={isDirty}
          onPress={() => startCopy(occurrence)}
        />
      )}
      <Button label={t('common.save')} className="flex-1" onPress={() => form.handleSubmit(saveDraft)()} />
    </View>
  );

  return (
    <Sheet
      title={t(occurrence ? 'calendar.editor.editTitle' : 'calendar.editor.newTitle')}
      hasUnsavedChanges={isDirty}
      actions={
        occurrence && (
          <IconButton
            icon="trash-can-outline"
            label={t('calendar.editor.delete')}
            onPress={() => deleteAndClose(occurrence)}
          />
        )
      }
      footer={footer}
    >
      {draft.clientId !== null && (
        <ClientSummary clientId={draft.clientId} isWarningHidden={isClientChanged} />
      )}
      <TypeField {...fieldProps} />
      <DateTimeFields {...fieldProps} />
      <OverlapNotice draft={draft} editedOccurrence={occurrence} />
      <ListCard>
        <ClientField
          clientId={draft.clientId ?? undefined}
          onChange={(id) => onChange({ clientId: id ?? null })}
          isWarningHidden={!isClientChanged}
        />
        <VenueField
          venueId={draft.venueId ?? undefined}
          onChange={(id) => onChange({ venueId: id ?? null })}
        />
        <ReminderField {...fieldProps} />
        <RepeatFields {...fieldProps} control={form.control} />
      </ListCard>
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('calendar.editor.notePlaceholder')}
        isLabelHidden
        multiline
      />
      {occurrence && (
        <ChipGroup
          label={t('calendar.editor.status')}
          options={APPOINTMENT_STATUSES.map((value) => ({ value, label: t(`calendar.statuses.${value}`) }))}
          value={draft.status}
          onChange={(status) => onChange({ status })}
        />
      )}
    </Sheet>
  );
}
