import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecureStorage } from '@/lib/services/storage';

export const deviceKeyValueStorage: KeyValueStorage = {
  readValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  async writeEntries(entries) {
    // `multiSet` throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeKeys: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};

/** Keeps a Keychain item out of backups. Overwriting an item cannot change this later. */
export const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const deviceSecureStorage: SecureStorage = {
  read: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
