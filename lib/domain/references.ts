import { type Collection, createIndex, findRecord, type Identified } from './collection';
import type { Dataset } from './dataset';
import type { CollectionName } from './records';

type ReferenceField = 'clientId' | 'venueId' | 'appointmentId' | 'repeatRuleId';
export type ReferringRecord = Identified & Partial<Record<ReferenceField, string>>;

export interface Reference {
  source: CollectionName;
  field: ReferenceField;
  target: CollectionName;
  /** What happens to a source record when its target does not exist. */
  onMissingTarget: 'unlink' | 'remove';
}

export const REFERENCES: readonly Reference[] = [
  { source: 'appointments', field: 'clientId', target: 'clients', onMissingTarget: 'unlink' },
  { source: 'appointments', field: 'venueId', target: 'venues', onMissingTarget: 'unlink' },
  { source: 'appointments', field: 'repeatRuleId', target: 'repeatRules', onMissingTarget: 'remove' },
  { source: 'memos', field: 'clientId', target: 'clients', onMissingTarget: 'remove' },
  { source: 'memos', field: 'appointmentId', target: 'appointments', onMissingTarget: 'unlink' },
  { source: 'visits', field: 'clientId', target: 'clients', onMissingTarget: 'remove' },
  { source: 'visits', field: 'venueId', target: 'venues', onMissingTarget: 'unlink' },
  { source: 'visits', field: 'appointmentId', target: 'appointments', onMissingTarget: 'unlink' },
  { source: 'earnings', field: 'clientId', target: 'clients', onMissingTarget: 'unlink' },
  { source: 'earnings', field: 'venueId', target: 'venues', onMissingTarget: 'unlink' },
  { source: 'earnings', field: 'appointmentId', target: 'appointments', onMissingTarget: 'unlink' },
  { source: 'deductions', field: 'venueId', target: 'venues', onMissingTarget: 'unlink' },
];

const INDEXES = {
  clientId: createIndex((record: ReferringRecord) => record.clientId),
  venueId: createIndex((record: ReferringRecord) => record.venueId),
  appointmentId: createIndex((record: ReferringRecord) => record.appointmentId),
  repeatRuleId: createIndex((record: ReferringRecord) => record.repeatRuleId),
};

/** Lists the records of `collection` whose `field` equals `id`, in no particular order. */
export function listByReference<Item extends ReferringRecord>(
  collection: Collection<Item>,
  field: ReferenceField,
  id: string,
): Item[] {
  return INDEXES[field](collection, id) as Item[];
}

export function isDangling(dataset: Dataset, record: ReferringRecord, reference: Reference): boolean {
  const targetId = record[reference.field];
  return targetId !== undefined && findRecord<Identified>(dataset[reference.target], targetId) === undefined;
}

export function isReferenced(dataset: Dataset, target: CollectionName, id: string): boolean {
  return REFERENCES.some(
    (reference) =>
      reference.target === target &&
      listByReference<ReferringRecord>(dataset[reference.source], reference.field, id).length > 0,
  );
}
