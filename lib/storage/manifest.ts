import type { CollectionName } from '@/lib/domain/records';
import type { DeviceState, Settings } from '@/lib/domain/settings';

export const MANIFEST_KEY = 'mitsuba/manifest';
const SHARD_KEY_PREFIX = 'mitsuba/shard/';

/**
 * iOS keeps a value above 1,024 characters in its own file, and can lose a value that shrinks below that size
 * during a crash. Padding keeps the manifest above it.
 */
const MIN_MANIFEST_LENGTH = 1025;

/** The single value whose write commits a change. */
export interface Manifest {
  schemaVersion: number;
  settings: Settings;
  device: DeviceState;
  /** For each shard, the id of the commit that wrote it, or null when it is empty. */
  commitIds: Record<CollectionName, (string | null)[]>;
}

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify(manifest).padEnd(MIN_MANIFEST_LENGTH);
}

export function getShardKey(collectionName: string, shardIndex: number, commitId: string): string {
  return `${SHARD_KEY_PREFIX}${collectionName}/${shardIndex}/${commitId}`;
}

export function isShardKey(key: string): boolean {
  return key.startsWith(SHARD_KEY_PREFIX);
}

export function listShardKeys(manifest: Manifest): string[] {
  return Object.entries(manifest.commitIds).flatMap(([name, commitIds]) =>
    commitIds.flatMap((commitId, index) => (commitId === null ? [] : [getShardKey(name, index, commitId)])),
  );
}
