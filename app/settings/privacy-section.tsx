export function PrivacySection(): null {
  return null;
}
