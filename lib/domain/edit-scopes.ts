import { type AppointmentDraft, hasDates, isRepeatChanged, isRepeating } from './appointment-draft';
import { SERIES_SCOPES, type SeriesScope } from './series';

/** Lists the scopes in which saving `draft` over an occurrence of a series loses none of its edits. Never empty. */
export function listEditScopes(original: AppointmentDraft, draft: AppointmentDraft): SeriesScope[] {
  // With several weekdays, a new date says where this occurrence goes and nothing about the others.
  const isAmbiguousMove = draft.date !== original.date && original.weekdays.length > 1 && isRepeating(draft);
  if (isRepeatChanged(original, draft)) return isAmbiguousMove ? ['following'] : ['following', 'all'];

  const concernsOneOccurrence = isAmbiguousMove || draft.status !== 'planned' || !hasDates(draft);
  return concernsOneOccurrence ? ['this'] : [...SERIES_SCOPES];
}
