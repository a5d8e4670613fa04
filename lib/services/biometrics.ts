export type BiometricKind = 'faceId' | 'touchId' | 'biometrics';

/** `invalidated` means that the enrolled fingers or faces changed after `enable`. */
export type BiometricResult = 'success' | 'failed' | 'invalidated';

export interface Biometrics {
  /** Resolves null when the phone has no enrolled biometrics strong enough to protect a secret. */
  getKind(): Promise<BiometricKind | null>;
  /** Binds unlocking to the current enrolment. Resolves false when the user or the phone refuses. */
  enable(prompt: string): Promise<boolean>;
  authenticate(prompt: string): Promise<BiometricResult>;
  disable(): Promise<void>;
}
