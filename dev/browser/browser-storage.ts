import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecureStorage } from '@/lib/services/storage';

export interface BrowserKeyValueStorage extends KeyValueStorage {
  faults: { failsReads: boolean; failsWrites: boolean };
}

/** IndexedDB, because localStorage holds only 5 MB. */
export function createBrowserKeyValueStorage(): BrowserKeyValueStorage {
  const faults = { failsReads: false, failsWrites: false };
  return {
    faults,
    async readValues(valueKeys) {
      if (faults.failsReads) throw new Error('Simulated read failure');
      return (await getMany<string | undefined>(valueKeys)).map((value) => value ?? null);
    },
    async writeEntries(entries) {
      if (faults.failsWrites) throw new Error('Simulated write failure');
      await setMany(entries);
    },
    removeKeys: (removedKeys) => delMany(removedKeys),
    listKeys: () => keys<string>(),
  };
}

export const browserSecureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
