import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricKind, BiometricResult, Biometrics } from '@/lib/services/biometrics';
import type { Services } from '@/lib/services/services';

import { KEYCHAIN_OPTIONS } from './storage';

const TOKEN_KEY = 'biometricToken';
const TOKEN_OPTIONS: SecureStore.SecureStoreOptions = {
  ...KEYCHAIN_OPTIONS,
  // Android deletes every entry of a service whose key was invalidated, so the passcode hash is in another.
  keychainService: 'biometrics',
  requireAuthentication: true,
};

async function getKind(): Promise<BiometricKind | null> {
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  if (Platform.OS === 'android') return 'biometrics';
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

function removeToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS);
}

/**
 * Authenticates by reading a token that the system releases only to the biometrics enrolled when it was written.
 * Unlike `authenticateAsync`, this refuses a newly added finger and the phone's own PIN.
 */
export function createDeviceBiometrics({
  random,
  errorLog,
}: Pick<Services, 'random' | 'errorLog'>): Biometrics {
  async function authenticate(authenticationPrompt: string): Promise<BiometricResult> {
    try {
      const token = await SecureStore.getItemAsync(TOKEN_KEY, { ...TOKEN_OPTIONS, authenticationPrompt });
      return token === null ? 'invalidated' : 'success';
    } catch (error) {
      // A cancelled prompt and a system failure reject with the same error type.
      errorLog.record(error);
      return 'failed';
    }
  }

  async function enable(authenticationPrompt: string): Promise<boolean> {
    try {
      // Overwriting would keep the binding to the previous enrolment.
      await removeToken();
      await SecureStore.setItemAsync(TOKEN_KEY, random.createId(), {
        ...TOKEN_OPTIONS,
        authenticationPrompt,
      });
    } catch (error) {
      errorLog.record(error);
      return false;
    }
    // Android prompts on a write. iOS prompts, and asks for the Face ID permission, only on a read.
    return Platform.OS === 'android' || (await authenticate(authenticationPrompt)) === 'success';
  }

  return { getKind, enable, authenticate, disable: removeToken };
}
