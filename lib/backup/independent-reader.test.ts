import { createDecipheriv } from 'node:crypto';

import { argon2id } from '@noble/hashes/argon2.js';

import { createBackup } from '@/lib/store/backup-actions';
import { ignoreProgress } from '@/tests/support/backups';
import { buildClient, LIFETIME_ENTITLEMENT } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/test-store';

/** This reader follows docs/backup-format.md and shares no code with the app's. Node 20 has no Argon2. */

function readEntries(file: Buffer): Record<string, Buffer> {
  const entries: Record<string, Buffer> = {};
  let offset = 0;
  while (file.readUInt32LE(offset) === 0x04034b50) {
    const nameEnd = offset + 30 + file.readUInt16LE(offset + 26);
    const dataStart = nameEnd + file.readUInt16LE(offset + 28);
    const dataEnd = dataStart + file.readUInt32LE(offset + 18);
    entries[file.toString('ascii', offset + 30, nameEnd)] = file.subarray(dataStart, dataEnd);
    offset = dataEnd;
  }
  return entries;
}

function decryptPayload(entries: Record<string, Buffer>, password: string): unknown {
  const { kdf, cipher } = JSON.parse(entries['header.json'].toString('utf8'));
  const key = argon2id(Buffer.from(password.normalize('NFKC'), 'utf8'), Buffer.from(kdf.salt, 'hex'), {
    m: kdf.memoryKiB,
    t: kdf.iterations,
    p: kdf.parallelism,
    version: 0x13,
    dkLen: 32,
  });
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(cipher.nonce, 'hex'));
  decipher.setAAD(entries['header.json']);
  decipher.setAuthTag(entries['data.bin'].subarray(-16));
  const plaintext = Buffer.concat([decipher.update(entries['data.bin'].subarray(0, -16)), decipher.final()]);
  return JSON.parse(plaintext.toString('utf8'));
}

it('writes the documented format, with every preference and no device state', async () => {
  const client = buildClient({ name: '森 健太' });
  const { store } = await createTestStore({
    clients: [client],
    device: { biometricEnabled: true, entitlement: LIFETIME_ENTITLEMENT },
  });

  const exported = await createBackup(store, 'ｓｅｃｒｅｔ123', ignoreProgress);
  if (!exported.ok) throw new Error(`createBackup failed: ${exported.reason}`);
  const entries = readEntries(Buffer.from(exported.file.bytes));

  expect(exported.file.name).toBe('mitsuba-2027-02-05.zip');
  expect(Object.keys(entries)).toEqual(['header.json', 'data.bin']);
  expect(JSON.parse(entries['header.json'].toString('utf8'))).toEqual({
    format: 'mitsuba-backup',
    formatVersion: 1,
    kdf: {
      algorithm: 'argon2id',
      memoryKiB: 19456,
      iterations: 2,
      parallelism: 1,
      salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    },
    cipher: { algorithm: 'aes-256-gcm', nonce: expect.stringMatching(/^[0-9a-f]{24}$/) },
  });
  expect(decryptPayload(entries, 'secret123')).toEqual({
    schemaVersion: 1,
    createdAt: '2027-02-05T14:00:00.000Z',
    snapshot: {
      venues: [],
      clients: [client],
      repeatRules: [],
      appointments: [],
      memos: [],
      visits: [],
      earnings: [],
      deductions: [],
      goals: [],
      settings: store.state.getState().dataset.settings,
    },
  });
});
