import { z } from 'zod';

import { createDataset, type Dataset, mapCollections } from '@/lib/domain/dataset';
import { settingsSchema, deviceStateSchema } from '@/lib/domain/settings';
import type { KeyValueStorage } from '@/lib/services/storage';
import type { Random } from '@/lib/services/system';

import {
  getShardKey,
  isShardKey,
  listShardKeys,
  type Manifest,
  MANIFEST_KEY,
  serializeManifest,
} from './manifest';
import { SCHEMA_VERSION } from './migrations';
import { readDataset, readManifest } from './read-dataset';

/** Android writes a value above about 2 MB without complaint and then cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;
const COMMIT_ID_LENGTH = 8;

const preferencesSchema = z.object({ settings: settingsSchema, device: deviceStateSchema });
export type Preferences = z.infer<typeof preferencesSchema>;

/** Stores a dataset copy-on-write. Calls must not overlap. */
export interface Repository {
  /**
   * Resolves null on a fresh install. Rejects when any part of the stored data cannot be read.
   * `onPreferences` receives the settings and device state, if they are valid, before any record is read.
   */
  load(onPreferences?: (preferences: Preferences) => void): Promise<Dataset | null>;
  /** Stores all of `dataset` or none of it, writing only the shards that differ from the stored ones. */
  save(dataset: Dataset): Promise<void>;
  /** Deletes the shards that the last successful `save` made obsolete or that an interrupted one left. */
  removeUnusedShards(): Promise<void>;
  /** Returns storage to the state of a fresh install. An interruption leaves all records or none. */
  clear(current: Dataset): Promise<void>;
}

function serializeShard(key: string, records: readonly unknown[]): [string, string] {
  const text = JSON.stringify(records);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new RangeError(
      `The value of ${key} must be at most ${MAX_VALUE_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
  return [key, text];
}

export function createRepository(storage: KeyValueStorage, random: Random): Repository {
  let stored: { dataset: Dataset; manifest: Manifest } | undefined;

  async function load(onPreferences?: (preferences: Preferences) => void): Promise<Dataset | null> {
    stored = undefined;
    const manifest = await readManifest(storage);
    if (!manifest) return null;
    const preferences = preferencesSchema.safeParse(manifest).data;
    if (preferences) onPreferences?.(preferences);
    const dataset = await readDataset(storage, manifest);
    // The shards of an older schema cannot be reused, so the next save writes all of them.
    if (manifest.schemaVersion === SCHEMA_VERSION) stored = { dataset, manifest };
    return dataset;
  }

  async function writeShards(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await storage.writeEntries(entries);
    } catch (error) {
      // No manifest names these keys yet, and on a full disk they would occupy the last free space.
      await storage.removeKeys(entries.map(([key]) => key));
      throw error;
    }
  }

  async function save(dataset: Dataset): Promise<void> {
    const commitId = random.createId().slice(-COMMIT_ID_LENGTH);
    const entries: [string, string][] = [];
    const commitIds = mapCollections((name) =>
      dataset[name].map((shard, index) => {
        if (shard.length === 0) return null;
        if (shard === stored?.dataset[name][index]) return stored.manifest.commitIds[name][index];
        entries.push(serializeShard(getShardKey(name, index, commitId), shard));
        return commitId;
      }),
    );
    const manifest = {
      schemaVersion: SCHEMA_VERSION,
      settings: dataset.settings,
      device: dataset.device,
      commitIds,
    };

    await writeShards(entries);
    await storage.writeEntries([[MANIFEST_KEY, serializeManifest(manifest)]]);
    stored = { dataset, manifest };
  }

  async function removeUnusedShards(): Promise<void> {
    if (!stored) return;
    const usedKeys = new Set(listShardKeys(stored.manifest));
    const unusedKeys = (await storage.listKeys()).filter((key) => isShardKey(key) && !usedKeys.has(key));
    if (unusedKeys.length > 0) await storage.removeKeys(unusedKeys);
  }

  async function clear({ settings, device }: Dataset): Promise<void> {
    await save(createDataset({ settings }, device));
    await removeUnusedShards();
    await storage.removeKeys([MANIFEST_KEY]);
    stored = undefined;
  }

  return { load, save, removeUnusedShards, clear };
}
