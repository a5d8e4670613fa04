import type { BiometricKind, BiometricResult, Biometrics } from '@/lib/services/biometrics';

export interface FakeBiometrics extends Biometrics {
  kind: BiometricKind | null;
  nextResult: BiometricResult;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    kind: 'faceId',
    nextResult: 'success',
    promptCount: 0,
    getKind: async () => biometrics.kind,
    enable: async () => biometrics.nextResult !== 'failed',
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.nextResult;
    },
    disable: async () => undefined,
  };
  return biometrics;
}
