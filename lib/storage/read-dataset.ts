import { listRecords } from '@/lib/domain/collection';
import { createDataset, type Dataset } from '@/lib/domain/dataset';
import type { KeyValueStorage } from '@/lib/services/storage';

import { getShardKey, isShardKey, type Manifest, MANIFEST_KEY } from './manifest';
import { migrateSnapshot, SCHEMA_VERSION } from './migrations';

/** Resolves null on a fresh install. Rejects when shards exist without a manifest. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const [text] = await storage.readValues([MANIFEST_KEY]);
  if (text !== null) return JSON.parse(text) as Manifest;
  if ((await storage.listKeys()).some(isShardKey)) {
    throw new Error(`Storage has shards but no value for ${MANIFEST_KEY}`);
  }
  return null;
}

function parseShard(key: string, text: string | null | undefined): unknown[] {
  const records: unknown = JSON.parse(text ?? 'null');
  if (!Array.isArray(records))
    throw new Error(`The manifest names ${key}, but its value is not a list of records`);
  return records;
}

async function readShards(
  storage: KeyValueStorage,
  name: string,
  commitIds: (string | null)[],
): Promise<unknown[][]> {
  const keys = commitIds.map((commitId, index) => commitId && getShardKey(name, index, commitId));
  const storedKeys = keys.filter((key) => key !== null);
  const values = storedKeys.length > 0 ? await storage.readValues(storedKeys) : [];
  return keys.map((key) => (key === null ? [] : parseShard(key, values[storedKeys.indexOf(key)])));
}

/** Records are validated when they are written, so reading only parses them. */
export async function readDataset(storage: KeyValueStorage, manifest: Manifest): Promise<Dataset> {
  const collections: [name: string, shards: unknown[][]][] = [];
  // One collection at a time, so that the lock screen takes input between them.
  for (const [name, commitIds] of Object.entries(manifest.commitIds))
    collections.push([name, await readShards(storage, name, commitIds)]);

  const { schemaVersion, settings, device } = manifest;
  if (schemaVersion === SCHEMA_VERSION)
    return { ...Object.fromEntries(collections), settings, device } as Dataset;

  const lists = Object.fromEntries(collections.map(([name, shards]) => [name, listRecords(shards)]));
  return createDataset(migrateSnapshot({ ...lists, settings }, schemaVersion), device);
}
