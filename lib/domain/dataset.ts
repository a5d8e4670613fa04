import { DEFAULT_THEME_NAME } from '@/constants/appearance';

import { type Collection, createCollection, listRecords } from './collection';
import type { CollectionName, RecordOf } from './records';
import type { DeviceState, Settings } from './settings';

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'venues',
  'clients',
  'repeatRules',
  'appointments',
  'memos',
  'visits',
  'earnings',
  'deductions',
  'goals',
];

type Collections = { readonly [Name in CollectionName]: Collection<RecordOf<Name>> };
export type RecordLists = { [Name in CollectionName]: RecordOf<Name>[] };

/** Everything that the app stores outside secure storage. */
export interface Dataset extends Collections {
  readonly settings: Settings;
  readonly device: DeviceState;
}

/** The portable form of a dataset: plain lists and no device state. */
export interface Snapshot extends RecordLists {
  settings: Settings;
}

/** Builds an object with one property for each collection. */
export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<
    CollectionName,
    Value
  >;
}

export function createDefaultSettings(currency: string): Settings {
  return {
    lockTimeoutSec: 0,
    notificationStyle: 'generic',
    birthdayLeadDays: 3,
    noContactDays: 30,
    reminderTime: '10:00',
    currency,
    theme: DEFAULT_THEME_NAME,
    colorScheme: 'system',
    language: 'system',
    discreet: false,
  };
}

/** A collection that `snapshot` omits is empty. */
export function createDataset(
  snapshot: Partial<RecordLists> & Pick<Snapshot, 'settings'>,
  device: DeviceState = { biometricEnabled: false },
): Dataset {
  const collections = mapCollections((name) =>
    createCollection<RecordOf<CollectionName>>(snapshot[name] ?? []),
  );
  return { ...(collections as Collections), settings: snapshot.settings, device };
}

export function createSnapshot(dataset: Dataset): Snapshot {
  const lists = mapCollections((name) => listRecords<RecordOf<CollectionName>>(dataset[name]));
  return { ...(lists as RecordLists), settings: dataset.settings };
}
