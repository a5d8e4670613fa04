import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { type AppointmentDraft, isRepeating } from '@/lib/domain/appointment-draft';
import { changesPastOccurrences } from '@/lib/domain/appointment-edits';
import { listEditScopes } from '@/lib/domain/edit-scopes';
import { getOccurrenceKey, type Occurrence } from '@/lib/domain/occurrences';
import { SERIES_SCOPES, type SeriesScope } from '@/lib/domain/series';
import { addAppointment, deleteOccurrence, editOccurrence } from '@/lib/store/appointment-actions';

/** Each action resolves to true when it was stored, and to false when it failed or the user backed out. */
interface AppointmentActions {
  addDraft(draft: AppointmentDraft): Promise<boolean>;
  saveEdit(occurrence: Occurrence, original: AppointmentDraft, draft: AppointmentDraft): Promise<boolean>;
  confirmDelete(occurrence: Occurrence): Promise<boolean>;
}

export function useAppointmentActions(): AppointmentActions {
  const store = useAppStore();
  const { t } = useFormatter();
  const { askChoice } = useOverlays();
  const reportResult = useResultReport();
  const today = useToday();

  async function askScope(
    action: 'edit' | 'delete',
    occurrence: Occurrence,
    scopes: readonly SeriesScope[],
    draft?: AppointmentDraft,
  ): Promise<SeriesScope | undefined> {
    if (occurrence.appointment.repeatRuleId === undefined || scopes.every((scope) => scope === 'this'))
      return 'this';
    const changesPast =
      scopes.includes('all') &&
      changesPastOccurrences(store.state.getState().dataset, occurrence, today, draft);
    return askChoice({
      title: t(`calendar.scope.${action}Title`),
      message: changesPast ? t(`calendar.scope.${action}Past`) : undefined,
      choices: scopes.map((value) => ({
        value,
        label: t(`calendar.scope.${value}`),
        isDestructive: action === 'delete',
      })),
    });
  }

  return {
    async addDraft(draft) {
      return reportResult(await addAppointment(store, draft), {
        message: t('calendar.editor.saved'),
        canUndo: true,
      });
    },
    async saveEdit(occurrence, original, draft) {
      const scope = await askScope('edit', occurrence, listEditScopes(original, draft), draft);
      if (!scope) return false;
      const result = await editOccurrence(store, getOccurrenceKey(occurrence), draft, scope);
      const leavesSeries = isRepeating(original) && scope === 'this';
      return reportResult(result, {
        message: t(leavesSeries ? 'calendar.editor.savedThisOne' : 'calendar.editor.saved'),
        canUndo: true,
      });
    },
    async confirmDelete(occurrence) {
      const scope = await askScope('delete', occurrence, SERIES_SCOPES);
      if (!scope) return false;
      const result = await deleteOccurrence(store, getOccurrenceKey(occurrence), scope);
      return reportResult(result, { message: t('calendar.editor.deleted'), canUndo: true });
    },
  };
}
