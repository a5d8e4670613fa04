import { type Change, putRecord, type RecordOperation, removeRecord } from './change';
import { findRecord, replaceRecord } from './collection';
import type { Dataset } from './dataset';
import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from './records';
import { isDangling, listByReference, type Reference, REFERENCES } from './references';
import { deviceStateSchema, settingsSchema } from './settings';

type AnyRecord = RecordOf<CollectionName>;

/** One record before and after a change. Undefined means that it does not exist. */
export interface Revision {
  collection: CollectionName;
  id: string;
  before: AnyRecord | undefined;
  after: AnyRecord | undefined;
}

export interface AppliedChange {
  dataset: Dataset;
  revisions: Revision[];
}

function applyOperation(dataset: Dataset, operation: Change[number]): Dataset {
  switch (operation.kind) {
    case 'settings':
      return { ...dataset, settings: settingsSchema.parse({ ...dataset.settings, ...operation.patch }) };
    case 'device':
      return { ...dataset, device: deviceStateSchema.parse({ ...dataset.device, ...operation.patch }) };
    case 'record': {
      const { collection, id, record } = operation;
      const validRecord = record && RECORD_SCHEMAS[collection].parse(record);
      return { ...dataset, [collection]: replaceRecord<AnyRecord>(dataset[collection], id, validRecord) };
    }
  }
}

function createRepair(record: AnyRecord, { source, field, onMissingTarget }: Reference): RecordOperation {
  return onMissingTarget === 'remove'
    ? removeRecord(source, record.id)
    : putRecord(source, { ...record, [field]: undefined });
}

/** Lists the operations that repair the references which an operation left dangling. */
function listRepairs(dataset: Dataset, { collection, id }: RecordOperation): RecordOperation[] {
  const record = findRecord<AnyRecord>(dataset[collection], id);
  if (record) {
    const reference = REFERENCES.find(
      (other) => other.source === collection && isDangling(dataset, record, other),
    );
    return reference ? [createRepair(record, reference)] : [];
  }
  return REFERENCES.filter((reference) => reference.target === collection).flatMap((reference) =>
    listByReference<AnyRecord>(dataset[reference.source], reference.field, id).map((referrer) =>
      createRepair(referrer, reference),
    ),
  );
}

/**
 * Applies `change` and repairs every reference that it leaves dangling.
 * Throws a `ZodError` when a changed record or setting is invalid.
 */
export function applyChange(original: Dataset, change: Change): AppliedChange {
  let dataset = change.reduce(applyOperation, original);
  const operations = change.filter((operation) => operation.kind === 'record');
  // Each repair is appended to `operations`, so the loop checks the repaired record in turn.
  for (let index = 0; index < operations.length; index++) {
    const repairs = listRepairs(dataset, operations[index]);
    dataset = repairs.reduce(applyOperation, dataset);
    operations.push(...repairs);
  }

  const revisions = new Map<string, Revision>();
  for (const { collection, id } of operations) {
    const before = findRecord<AnyRecord>(original[collection], id);
    const after = findRecord<AnyRecord>(dataset[collection], id);
    revisions.set(`${collection}/${id}`, { collection, id, before, after });
  }
  return { dataset, revisions: [...revisions.values()] };
}
