import type { SecureKey, SecureStorage } from '@/lib/services/storage';

export interface FakeSecureStorage extends SecureStorage {
  values: Map<SecureKey, string>;
  faults: { failsReads: boolean; failsWrites: boolean };
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const values = new Map<SecureKey, string>();
  const faults = { failsReads: false, failsWrites: false };
  return {
    values,
    faults,
    async read(key) {
      if (faults.failsReads) throw new Error(`Simulated secure storage read failure for ${key}`);
      return values.get(key) ?? null;
    },
    async write(key, value) {
      if (faults.failsWrites) throw new Error(`Simulated secure storage write failure for ${key}`);
      values.set(key, value);
    },
    remove: async (key) => void values.delete(key),
  };
}
