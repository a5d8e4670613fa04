import type { CollectionName, RecordOf } from './records';
import type { DeviceState, Settings } from './settings';

export interface RecordOperation {
  kind: 'record';
  collection: CollectionName;
  id: string;
  /** Undefined removes the record. */
  record: RecordOf<CollectionName> | undefined;
}

type Operation =
  | RecordOperation
  | { kind: 'settings'; patch: Partial<Settings> }
  | { kind: 'device'; patch: Partial<DeviceState> };

/** Operations that are stored together or not at all. */
export type Change = Operation[];

/** What a pure function needs from the outside in order to describe a change. */
export interface ChangeContext {
  now: Date;
  createId: () => string;
}

/** Creates `record`, or replaces the record with its id. */
export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): RecordOperation {
  return { kind: 'record', collection, id: record.id, record };
}

/** Records that refer to the removed one are unlinked or removed with it, as `REFERENCES` lists. */
export function removeRecord(collection: CollectionName, id: string): RecordOperation {
  return { kind: 'record', collection, id, record: undefined };
}

export function patchSettings(patch: Partial<Settings>): Operation {
  return { kind: 'settings', patch };
}

export function patchDeviceState(patch: Partial<DeviceState>): Operation {
  return { kind: 'device', patch };
}
