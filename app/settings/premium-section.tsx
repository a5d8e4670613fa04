export function PremiumSection(): null {
  return null;
}
