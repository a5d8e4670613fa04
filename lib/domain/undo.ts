import type { Revision } from './apply-change';
import { type Change, putRecord, removeRecord } from './change';
import { findRecord } from './collection';
import type { Dataset } from './dataset';
import type { CollectionName, RecordOf } from './records';

type Fields = Record<string, unknown>;

/** Fields that the app maintains itself: a later value in one of them is not an edit by the user. */
const APP_MANAGED_FIELDS = ['nextNoContactReminderAt'];

function listEditedFields(first: Fields, second: Fields): string[] {
  return Object.keys({ ...first, ...second }).filter(
    (field) =>
      !APP_MANAGED_FIELDS.includes(field) && JSON.stringify(first[field]) !== JSON.stringify(second[field]),
  );
}

export function isUserEdit({ before, after }: Revision): boolean {
  return listEditedFields(before ?? {}, after ?? {}).length > 0;
}

function reverseRevision(dataset: Dataset, { collection, id, before, after }: Revision): Change {
  const current = findRecord<RecordOf<CollectionName>>(dataset[collection], id);
  if (!after) return before && !current ? [putRecord(collection, before)] : [];
  if (!current) return [];

  const laterFields = listEditedFields(after, current);
  if (!before) return laterFields.length === 0 ? [removeRecord(collection, id)] : [];

  const laterValues = Object.fromEntries(laterFields.map((field) => [field, (current as Fields)[field]]));
  return [putRecord(collection, { ...before, ...laterValues })];
}

/**
 * Returns the change that reverses `revisions` and keeps every later edit: a field edited since keeps its
 * value, a record edited since is not removed, and a record removed since stays removed.
 */
export function createUndoChange(dataset: Dataset, revisions: Revision[]): Change {
  return revisions.flatMap((revision) => reverseRevision(dataset, revision));
}
