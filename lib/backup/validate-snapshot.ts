import { z } from 'zod';

import type { Identified } from '@/lib/domain/collection';
import { COLLECTION_NAMES, mapCollections, type RecordLists, type Snapshot } from '@/lib/domain/dataset';
import { type CollectionName, RECORD_SCHEMAS } from '@/lib/domain/records';
import { REFERENCES, type ReferringRecord } from '@/lib/domain/references';
import { settingsSchema } from '@/lib/domain/settings';

import { type ProgressListener, reportProgress, TIME_SLICE_MS } from './progress';

/** `description` names the first violation. It contains ids and field names, but no text of the user's. */
type SnapshotValidation = { ok: true; snapshot: Snapshot } | { ok: false; description: string };

const topLevelSchema = z.object({
  ...mapCollections(() => z.custom<unknown[]>(Array.isArray)),
  settings: settingsSchema,
});

function describeIntegrityViolation(lists: Record<CollectionName, ReferringRecord[]>): string | undefined {
  const ids = mapCollections((name) => new Set(lists[name].map((record) => record.id)));
  const nameWithDuplicate = COLLECTION_NAMES.find((name) => ids[name].size < lists[name].length);
  if (nameWithDuplicate) return `${nameWithDuplicate} contains a duplicate id`;

  for (const { source, field, target } of REFERENCES) {
    const referrer = lists[source].find(({ [field]: id }) => id !== undefined && !ids[target].has(id));
    if (referrer) return `${field} of ${source}/${referrer.id} names no record in ${target}`;
  }
  return undefined;
}

/** Checks the settings, every record, the uniqueness of ids and every reference. Unknown fields are removed. */
export async function validateSnapshot(
  candidate: unknown,
  onProgress: ProgressListener,
): Promise<SnapshotValidation> {
  const topLevel = topLevelSchema.safeParse(candidate);
  if (!topLevel.success) return { ok: false, description: z.prettifyError(topLevel.error) };

  const totalCount = COLLECTION_NAMES.reduce((count, name) => count + topLevel.data[name].length, 0);
  const lists = mapCollections((): Identified[] => []);
  let validCount = 0;
  let sliceStart = performance.now();
  for (const name of COLLECTION_NAMES) {
    for (const record of topLevel.data[name]) {
      const result = RECORD_SCHEMAS[name].safeParse(record);
      if (!result.success) {
        return { ok: false, description: `${name}[${lists[name].length}]: ${z.prettifyError(result.error)}` };
      }
      lists[name].push(result.data);
      validCount += 1;
      if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
      await reportProgress(onProgress, { step: 'records', fraction: validCount / totalCount });
      sliceStart = performance.now();
    }
  }

  const description = describeIntegrityViolation(lists);
  if (description) return { ok: false, description };
  return { ok: true, snapshot: { ...(lists as RecordLists), settings: topLevel.data.settings } };
}
