import type { KeyValueStorage } from '@/lib/services/storage';

const ANDROID_MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;
const ANDROID_MAX_TOTAL_BYTE_COUNT = 256 * 1024 * 1024;

export interface StorageFaults {
  failsReads: boolean;
  failsWrites: boolean;
  /** The process dies after this many more entries are written or removed: every later call rejects. */
  remainingStepCount: number;
  capacityByteCount: number;
}

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  faults: StorageFaults;
  /** The total size of all values ever written. */
  writtenByteCount: number;
  countStoredBytes(): number;
  clearFaults(): void;
}

const NO_FAULTS: StorageFaults = {
  failsReads: false,
  failsWrites: false,
  remainingStepCount: Infinity,
  capacityByteCount: ANDROID_MAX_TOTAL_BYTE_COUNT,
};

function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

/** Has the weaknesses of both platforms: Android's size limits, and iOS's entry-by-entry writes. */
export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const byteCounts = new Map<string, number>();

  function takeStep(): void {
    if (storage.faults.remainingStepCount-- <= 0) throw new Error('Simulated process death');
  }

  function readValue(key: string): string | null {
    if (storage.faults.failsReads) throw new Error('Simulated read failure');
    if ((byteCounts.get(key) ?? 0) > ANDROID_MAX_VALUE_BYTE_COUNT) throw new Error(`Row too big: ${key}`);
    return storage.values.get(key) ?? null;
  }

  function writeEntry([key, value]: [string, string]): void {
    if (storage.faults.failsWrites) throw new Error('Simulated write failure');
    const byteCount = countBytes(value);
    const totalByteCount = storage.countStoredBytes() - (byteCounts.get(key) ?? 0) + byteCount;
    if (totalByteCount > storage.faults.capacityByteCount) throw new Error('Simulated full disk');
    takeStep();
    storage.values.set(key, value);
    byteCounts.set(key, byteCount);
    storage.writtenByteCount += byteCount;
  }

  function removeKey(key: string): void {
    takeStep();
    storage.values.delete(key);
    byteCounts.delete(key);
  }

  const storage: FakeKeyValueStorage = {
    values: new Map(),
    faults: { ...NO_FAULTS },
    writtenByteCount: 0,
    countStoredBytes: () => [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0),
    clearFaults: () => Object.assign(storage.faults, NO_FAULTS),
    readValues: async (keys) => keys.map(readValue),
    writeEntries: async (entries) => entries.forEach(writeEntry),
    removeKeys: async (keys) => keys.forEach(removeKey),
    listKeys: async () => [...storage.values.keys()],
  };
  return storage;
}
