import fc from 'fast-check';

import { createSnapshot, type Snapshot } from '@/lib/domain/dataset';
import { snapshotArbitrary } from '@/tests/support/arbitraries';
import {
  BACKUP_CREATED_AT,
  BACKUP_PASSWORD,
  buildHeader,
  ignoreProgress,
  readBackupFile,
} from '@/tests/support/backups';
import { buildClient, buildDataset, buildMemo } from '@/tests/support/builders';

import type { BackupStep, ProgressListener } from './progress';
import { writeBackup } from './write-backup';

function writeSnapshot(
  snapshot: Snapshot,
  password = BACKUP_PASSWORD,
  onProgress: ProgressListener = ignoreProgress,
): ReturnType<typeof writeBackup> {
  return writeBackup(
    { createdAt: BACKUP_CREATED_AT, snapshot },
    { password, header: buildHeader(), onProgress },
  );
}

it('round-trips arbitrary records under an arbitrary password', async () => {
  const passwordArbitrary = fc.string({ unit: 'grapheme', minLength: 8 });

  await fc.assert(
    fc.asyncProperty(snapshotArbitrary, passwordArbitrary, async (snapshot, password) => {
      const written = await writeSnapshot(snapshot, password);

      expect(written.ok && (await readBackupFile(written.bytes, password))).toEqual({
        ok: true,
        contents: { createdAt: BACKUP_CREATED_AT, snapshot },
      });
    }),
    { seed: 27, numRuns: 40 },
  );
});

it('reports each step in order', async () => {
  const steps = new Set<BackupStep>();

  await writeSnapshot(createSnapshot(buildDataset()), BACKUP_PASSWORD, ({ step }) => steps.add(step));

  expect([...steps]).toEqual(['records', 'key', 'cipher']);
});

it('refuses records that would exceed the size limit of import', async () => {
  const text = '森'.repeat(2000);
  const memos = Array.from({ length: 8400 }, (_, index) => buildMemo({ id: `memo-${index}`, text }));

  expect(await writeSnapshot(createSnapshot(buildDataset({ clients: [buildClient()], memos })))).toEqual({
    ok: false,
    reason: 'tooLarge',
  });
});

it('rejects records that import would refuse', async () => {
  await expect(writeSnapshot(createSnapshot(buildDataset({ memos: [buildMemo()] })))).rejects.toThrow(
    'clientId of memos/memo-1 names no record in clients',
  );
});
