import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { deviceKeyValueStorage, deviceSecureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe('key-value storage', () => {
  it('lists the keys that were written and not removed', async () => {
    await deviceKeyValueStorage.writeEntries([
      ['a', '1'],
      ['b', '2'],
    ]);
    await deviceKeyValueStorage.removeKeys(['a']);

    expect(await deviceKeyValueStorage.listKeys()).toEqual(['b']);
  });

  it('reads null for a key that the native module leaves out of its answer', async () => {
    jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([
      ['a', undefined as never],
      ['b', '2'],
    ]);

    expect(await deviceKeyValueStorage.readValues(['a', 'b'])).toEqual([null, '2']);
  });

  it('does not pass an empty list to multiSet', async () => {
    await deviceKeyValueStorage.writeEntries([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('rejects when a row is too large to read', async () => {
    jest
      .mocked(AsyncStorage.multiGet)
      .mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    await expect(deviceKeyValueStorage.readValues(['a'])).rejects.toThrow('Row too big');
  });
});

describe('secure storage', () => {
  it('writes a value that stays on this device and needs no biometrics', async () => {
    await deviceSecureStorage.write('passcodeHash', 'hash');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('passcodeHash', 'hash', { keychainAccessible: 6 });
  });

  it('rejects while the Keychain is locked, instead of reporting an absent value', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(deviceSecureStorage.read('passcodeHash')).rejects.toThrow('not allowed');
  });
});
