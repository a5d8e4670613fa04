import { supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fake-services';

import { createDeviceBiometrics } from './biometrics';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStore = jest.mocked(SecureStore);
const biometrics = createDeviceBiometrics(createFakeServices(new Date(0)));
const PROMPTING_CALL = Platform.OS === 'ios' ? secureStore.getItemAsync : secureStore.setItemAsync;

beforeEach(() => {
  jest.resetAllMocks();
  secureStore.canUseBiometricAuthentication.mockReturnValue(true);
  secureStore.getItemAsync.mockResolvedValue('token');
});

it.each([
  { types: [2], iosKind: 'faceId' },
  { types: [1], iosKind: 'touchId' },
])('names the sensor $iosKind on iOS only', async ({ types, iosKind }) => {
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);

  expect(await biometrics.getKind()).toBe(Platform.select({ ios: iosKind, android: 'biometrics' }));
});

it('reports no kind when nothing strong enough is enrolled', async () => {
  secureStore.canUseBiometricAuthentication.mockReturnValue(false);

  expect(await biometrics.getKind()).toBeNull();
});

it('protects the token with biometrics, in a service of its own', async () => {
  expect(await biometrics.enable('Unlock')).toBe(true);
  expect(secureStore.setItemAsync).toHaveBeenCalledWith('biometricToken', expect.any(String), {
    keychainAccessible: 6,
    keychainService: 'biometrics',
    requireAuthentication: true,
    authenticationPrompt: 'Unlock',
  });
});

it('deletes the previous token before it writes a new one', async () => {
  await biometrics.enable('Unlock');

  expect(secureStore.deleteItemAsync.mock.invocationCallOrder[0]).toBeLessThan(
    secureStore.setItemAsync.mock.invocationCallOrder[0],
  );
});

it('reads the new token back only on iOS, where a write does not prompt', async () => {
  await biometrics.enable('Unlock');

  expect(secureStore.getItemAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('is not enabled when the user cancels the prompt', async () => {
  PROMPTING_CALL.mockRejectedValue(new Error('User canceled the authentication'));

  expect(await biometrics.enable('Unlock')).toBe(false);
});

it('succeeds when the system releases the token', async () => {
  expect(await biometrics.authenticate('Unlock')).toBe('success');
});

it('reports a changed enrolment when the token is gone', async () => {
  secureStore.getItemAsync.mockResolvedValue(null);

  expect(await biometrics.authenticate('Unlock')).toBe('invalidated');
});

it('fails when the prompt is cancelled or locked out', async () => {
  secureStore.getItemAsync.mockRejectedValue(new Error('Lockout'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});
