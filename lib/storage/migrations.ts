import type { Snapshot } from '@/lib/domain/dataset';

/**
 * Shared by device storage and backup import. The entry at index N upgrades a snapshot from schema version
 * N + 1 to N + 2. Append only, and commit a fixture of each released version.
 */
const MIGRATIONS: readonly ((snapshot: unknown) => unknown)[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Upgrades `snapshot` to `SCHEMA_VERSION`. The result is not validated. */
export function migrateSnapshot(snapshot: unknown, schemaVersion: number): Snapshot {
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1 || schemaVersion > SCHEMA_VERSION) {
    throw new RangeError(`schemaVersion must be between 1 and ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
  return MIGRATIONS.slice(schemaVersion - 1).reduce(
    (current, migrate) => migrate(current),
    snapshot,
  ) as Snapshot;
}
