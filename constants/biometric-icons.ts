export const BIOMETRIC_ICONS = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  biometrics: 'fingerprint',
} as const;
