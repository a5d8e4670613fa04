import fc from 'fast-check';
import JSZip from 'jszip';

import { createSnapshot } from '@/lib/domain/dataset';
import { SCHEMA_VERSION } from '@/lib/storage/migrations';
import { BACKUP_PASSWORD, buildBackupFile, buildHeader, readBackupFile } from '@/tests/support/backups';
import { buildClient, buildClients, buildDataset, buildMemo } from '@/tests/support/builders';

import { writeContainer } from './container';
import { MAX_BACKUP_BYTE_COUNT } from './format';
import { openBackup } from './read-backup';
import { encodeJson } from './write-backup';

const RECORDS = { clients: buildClients(3), memos: [buildMemo()] };

/** Returns an intact zip that differs from a valid backup by `edit`. */
async function repackBackup(
  edit: (zip: JSZip) => void,
  compression: 'STORE' | 'DEFLATE' = 'STORE',
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(await buildBackupFile(RECORDS));
  edit(zip);
  return zip.generateAsync({ type: 'uint8array', compression });
}

function replaceHeader(patch: Record<string, unknown>): Promise<Uint8Array> {
  return repackBackup((zip) => zip.file('header.json', JSON.stringify({ ...buildHeader(), ...patch })));
}

describe('before the password', () => {
  it.each([
    ['an empty file', async () => new Uint8Array()],
    ['a text file', async () => new TextEncoder().encode('name,birthday\n'.repeat(10))],
    ['another zip', () => new JSZip().file('photo.jpg', 'x').generateAsync({ type: 'uint8array' })],
    ["another app's zip with the same entries", () => replaceHeader({ format: 'other' })],
  ])('reports %s as no backup', async (_description, createFile) => {
    expect(await openBackup(await createFile())).toEqual({ ok: false, reason: 'notBackup' });
  });

  it('reports a truncated file as damaged', async () => {
    const bytes = await buildBackupFile(RECORDS);

    expect(await openBackup(bytes.slice(0, -200))).toEqual({ ok: false, reason: 'damaged' });
  });

  it('reports one changed bit of ciphertext as damaged', async () => {
    const bytes = await buildBackupFile(RECORDS);
    bytes[600] ^= 1;

    expect(await openBackup(bytes)).toEqual({ ok: false, reason: 'damaged' });
  });

  it('reports data shorter than the authentication tag as damaged', async () => {
    const bytes = await writeContainer({
      headerBytes: encodeJson(buildHeader()),
      dataBytes: new Uint8Array(15),
    });

    expect(await openBackup(bytes)).toEqual({ ok: false, reason: 'damaged' });
  });

  it('reports a newer format version, whatever else its header holds', async () => {
    const bytes = await replaceHeader({ formatVersion: 2, kdf: 'unknown' });

    expect(await openBackup(bytes)).toEqual({ ok: false, reason: 'newerVersion' });
  });

  it.each([{ memoryKiB: 65_537 }, { iterations: 5 }, { parallelism: 5 }, { iterations: 0 }, { salt: '00' }])(
    'refuses the key derivation parameter %j',
    async (patch) => {
      const bytes = await replaceHeader({ kdf: { ...buildHeader().kdf, ...patch } });

      expect(await openBackup(bytes)).toEqual({ ok: false, reason: 'unsupported' });
    },
  );

  it.each([
    ['a compressed entry', () => repackBackup(() => undefined, 'DEFLATE')],
    ['an extra entry', () => repackBackup((zip) => zip.file('notes.txt', 'x'))],
    ['a header above 4096 bytes', () => replaceHeader({ padding: ' '.repeat(4096) })],
  ])('refuses %s', async (_description, createFile) => {
    expect(await openBackup(await createFile())).toEqual({ ok: false, reason: 'unsupported' });
  });

  it('refuses a file above the size limit', async () => {
    expect(await openBackup(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1))).toEqual({
      ok: false,
      reason: 'tooLarge',
    });
  });
});

describe('with the password', () => {
  it('reports a wrong password', async () => {
    expect(await readBackupFile(await buildBackupFile(RECORDS), 'secret124')).toEqual({
      ok: false,
      reason: 'wrongPassword',
    });
  });

  it('accepts the password typed in decomposed form', async () => {
    const password = 'ぎんざ\\&Night 27';
    const bytes = await buildBackupFile(RECORDS, {}, password);

    expect(await readBackupFile(bytes, password.normalize('NFD'))).toMatchObject({ ok: true });
  });

  it('authenticates the header', async () => {
    const bytes = await replaceHeader({ comment: 'added later' });

    expect(await readBackupFile(bytes, BACKUP_PASSWORD)).toEqual({ ok: false, reason: 'wrongPassword' });
  });

  it('reports a newer schema version, whatever else its payload holds', async () => {
    const bytes = await buildBackupFile({}, { schemaVersion: SCHEMA_VERSION + 1, snapshot: null });

    expect(await readBackupFile(bytes)).toEqual({ ok: false, reason: 'newerVersion' });
  });

  it.each([
    ['an invalid record', { clients: [buildClient({ birthday: { month: 2, day: 30 } })] }],
    ['a duplicate id', { clients: [buildClient(), buildClient({ name: 'Mia' })] }],
    ['a dangling reference', { memos: [buildMemo({ clientId: 'absent' })] }],
    ['an invalid setting', { settings: { currency: 'dollars' } }],
  ])('reports %s as damaged', async (_description, overrides) => {
    expect(await readBackupFile(await buildBackupFile(overrides))).toEqual({ ok: false, reason: 'damaged' });
  });

  it('reports a missing collection as damaged', async () => {
    const snapshot = { ...createSnapshot(buildDataset()), earnings: undefined };

    expect(await readBackupFile(await buildBackupFile({}, { snapshot }))).toEqual({
      ok: false,
      reason: 'damaged',
    });
  });
});

it('gives a truncated or altered file an error that blames the file, or the original records', async () => {
  const original = await buildBackupFile(RECORDS);
  const expectedSnapshot = createSnapshot(buildDataset(RECORDS));
  const lastOffset = original.length - 1;
  // The zip records at both ends are a small part of the file, and the part that parsing depends on.
  const offsetArbitrary = fc.oneof(
    fc.nat(lastOffset),
    fc.nat(340),
    fc.integer({ min: lastOffset - 140, max: lastOffset }),
  );
  const editsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(editsArbitrary, fc.option(offsetArbitrary, { freq: 2 }), async (edits, length) => {
      const bytes = original.slice();
      for (const [offset, value] of edits) bytes[offset] = value;

      const result = await readBackupFile(bytes.slice(0, length ?? undefined));

      if (result.ok) expect(result.contents.snapshot).toEqual(expectedSnapshot);
      else expect(['damaged', 'notBackup', 'unsupported']).toContain(result.reason);
    }),
    { seed: 27, numRuns: 400 },
  );
});
