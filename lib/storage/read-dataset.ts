import { listRecords } from '@/lib/domain/collection';
import { createDataset, type Dataset } from '@/lib/domain/dataset';
import type { KeyValueStorage } from '@/lib/services/storage';

import { getShardKey, isShardKey, listShardKeys, type Manifest, MANIFEST_KEY } from './manifest';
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

/** Records are validated when they are written, so reading only parses them. */
export async function readDataset(storage: KeyValueStorage, manifest: Manifest): Promise<Dataset> {
  const keys = listShardKeys(manifest);
  const values = await storage.readValues(keys);
  const valuesByKey = new Map(keys.map((key, index) => [key, values[index]]));

  const collections = Object.entries(manifest.commitIds).map(([name, commitIds]) => {
    const shards = commitIds.map((commitId, index) => {
      if (commitId === null) return [];
      const key = getShardKey(name, index, commitId);
      return parseShard(key, valuesByKey.get(key));
    });
    return [name, shards] as const;
  });

  const { schemaVersion, settings, device } = manifest;
  if (schemaVersion === SCHEMA_VERSION)
    return { ...Object.fromEntries(collections), settings, device } as Dataset;

  const lists = Object.fromEntries(collections.map(([name, shards]) => [name, listRecords(shards)]));
  return createDataset(migrateSnapshot({ ...lists, settings }, schemaVersion), device);
}
