export interface KeyValueStorage {
  /** Resolves one value for each key, in order, with null for a missing key. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  /** Each entry is written atomically, but the list is not: a failure can leave some entries written. */
  writeEntries(entries: [key: string, value: string][]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}

export const SECURE_KEYS = ['passcodeHash', 'passcodeAttempts', 'purchaseProof'] as const;
export type SecureKey = (typeof SECURE_KEYS)[number];

/** The Keychain or Keystore. On iOS its values outlive an uninstall. */
export interface SecureStorage {
  /** Resolves null only when the key is absent. A rejection says nothing about whether it exists. */
  read(key: SecureKey): Promise<string | null>;
  write(key: SecureKey, value: string): Promise<void>;
  remove(key: SecureKey): Promise<void>;
}
