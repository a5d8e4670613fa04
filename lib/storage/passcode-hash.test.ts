import { pbkdf2Sync } from 'node:crypto';

import { createFakeServices } from '@/dev/fakes/fake-services';

import { matchesPasscodeHash, type PasscodeHash, readPasscodeHash, writePasscode } from './passcode-hash';

async function createHash(passcode: string): Promise<PasscodeHash> {
  const services = createFakeServices(new Date(0));
  await writePasscode(services, passcode);
  return (await readPasscodeHash(services.secureStorage))!;
}

it('matches only the passcode that was written', async () => {
  const hash = await createHash('0123');

  expect(['0123', '123', '01230', '0124'].filter((text) => matchesPasscodeHash(text, hash))).toEqual([
    '0123',
  ]);
});

it('stores the digest that Node derives from the stored parameters', async () => {
  const { salt, digest } = await createHash('135790');

  expect(digest).toBe(pbkdf2Sync('135790', Buffer.from(salt, 'hex'), 5000, 32, 'sha256').toString('hex'));
});

it('salts each hash', async () => {
  expect((await createHash('1234')).digest).not.toBe((await createHash('1234')).digest);
});

it.each(['123', '1234567', '12a4', '１２３４'])('refuses the passcode %s', async (passcode) => {
  await expect(createHash(passcode)).rejects.toThrow('passcode must be 4 to 6 ASCII digits');
});

it('rejects a malformed value instead of reporting that no passcode exists', async () => {
  const { secureStorage } = createFakeServices(new Date(0));
  secureStorage.values.set('passcodeHash', '{}');

  await expect(readPasscodeHash(secureStorage)).rejects.toThrow();
});
